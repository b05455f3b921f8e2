import { t } from 'i18next';
import { useState, type ReactNode } from 'react';

import { RestoreRow } from '@/components/settings/RestoreRow';
import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { ConfirmDeletionDialog } from '@/components/ui/Dialog';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { MAX_BACKUP_SIZE_MB } from '@/domain/backup';
import { navigateBack, navigateHome } from '@/hooks/navigation';
import { useEraseUserData, useExportBackup } from '@/hooks/userData';
import { showSnackbar } from '@/stores/snackbar';

export default function YourDataScreen(): ReactNode {
  const exportBackup = useExportBackup();
  const eraseUserData = useEraseUserData();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  function startExport(): void {
    exportBackup(undefined, (outcome) => {
      if (outcome === 'tooLarge')
        showSnackbar({ text: t('data.exportTooLarge', { maxSizeMb: MAX_BACKUP_SIZE_MB }), isError: true });
    });
  }

  function finishErase(): void {
    setIsConfirmingErase(false);
    navigateHome();
    showSnackbar({ text: t('data.erased') });
  }

  return (
    <Screen>
      <ScreenHeader title={t('data.title')} onBack={navigateBack} />
      <ScreenScrollView>
        <HeroCard style={layout.tightStack}>
          <Icon name="lock-closed" size={28} color="heroAccent" />
          <AppText variant="title" color="onHero">
            {t('data.summary')}
          </AppText>
          <AppText variant="small" color="onHeroSecondary">
            {t('data.explanation')}
          </AppText>
        </HeroCard>
        <Section title={t('data.backup')}>
          <RowCard>
            <ListRow
              icon="share-outline"
              title={t('data.export')}
              details={t('data.exportDetails')}
              onPress={startExport}
            />
            <RestoreRow />
          </RowCard>
        </Section>
        <RowCard>
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t('data.erase')}
            details={t('data.eraseDetails')}
            onPress={() => setIsConfirmingErase(true)}
          />
        </RowCard>
      </ScreenScrollView>
      {isConfirmingErase && (
        <ConfirmDeletionDialog
          title={t('data.confirmErase.title')}
          message={t('data.confirmErase.message')}
          confirmLabel={t('data.confirmErase.action')}
          onConfirm={() => eraseUserData(undefined, finishErase)}
          onCancel={() => setIsConfirmingErase(false)}
        />
      )}
    </Screen>
  );
}
