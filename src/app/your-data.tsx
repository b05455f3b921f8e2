import { t } from 'i18next';
import type { ReactNode } from 'react';

import { EraseRow } from '@/components/settings/EraseRow';
import { RestoreRow } from '@/components/settings/RestoreRow';
import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { MAX_BACKUP_SIZE_MB } from '@/domain/backup';
import { navigateBack } from '@/hooks/navigation';
import { useExportBackup } from '@/hooks/userData';
import { showSnackbar } from '@/stores/snackbar';

export default function YourDataScreen(): ReactNode {
  const exportBackup = useExportBackup();

  function startExport(): void {
    exportBackup(undefined, (outcome) => {
      if (outcome === 'tooLarge')
        showSnackbar({ text: t('data.exportTooLarge', { maxSizeMb: MAX_BACKUP_SIZE_MB }), isError: true });
    });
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
          <EraseRow />
        </RowCard>
      </ScreenScrollView>
    </Screen>
  );
}
