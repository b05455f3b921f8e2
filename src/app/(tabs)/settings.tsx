import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppSettings } from '@/components/settings/AppSettings';
import { PlatterDefaults } from '@/components/settings/PlatterDefaults';
import { SeasonSettings } from '@/components/settings/SeasonSettings';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isInTabs>
      <ScreenHeader title={t('tabs.settings')} />
      <ScreenScrollView>
        <PlatterDefaults />
        <SeasonSettings />
        <AppSettings />
      </ScreenScrollView>
    </Screen>
  );
}
