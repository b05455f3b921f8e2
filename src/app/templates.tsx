import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TemplateCard } from '@/components/platters/TemplateCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { navigateBack } from '@/hooks/navigation';
import { useCreatePlatterFromTemplate } from '@/hooks/platters';
import { useDraftActions } from '@/hooks/runtime';
import { useSettings } from '@/hooks/settings';
import { useOpenPlatter, useStartPlatter } from '@/hooks/studioNavigation';
import { useCurrentMonth } from '@/hooks/today';
import { formatMonth } from '@/i18n/phrases';
import { useServices } from '@/services/ServicesContext';
import { SPACING } from '@/theme/tokens';

export default function TemplatesScreen(): ReactNode {
  const { catalog } = useServices();
  const { defaultGuestCount, region } = useSettings();
  const month = useCurrentMonth();
  const { requestLeave } = useDraftActions();
  const createPlatter = useCreatePlatterFromTemplate();
  const openPlatter = useOpenPlatter();
  const startPlatter = useStartPlatter();

  return (
    <Screen>
      <ScreenHeader title={t('templates.title')} onBack={navigateBack} />
      <ScreenScrollView>
        <AppText color="textSecondary">
          {t('templates.subtitle', { guests: t('common.guestCount', { count: defaultGuestCount }) })}
        </AppText>
        <View style={styles.grid}>
          {catalog.templates.map((template) => (
            <TemplateCard
              key={template.id}
              template={template}
              onPress={() => requestLeave(() => createPlatter(template, openPlatter))}
            />
          ))}
        </View>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('templates.seasonNote', { month: formatMonth(month), region: t(`regions.${region}`) })}
        </AppText>
        <Button variant="secondary" label={t('platters.startBlank')} onPress={() => startPlatter(null)} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
