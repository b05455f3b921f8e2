import { t } from 'i18next';
import type { ReactNode } from 'react';

import { AppSettings } from '@/components/settings/AppSettings';
import { PlatterDefaults } from '@/components/settings/PlatterDefaults';
import { SeasonSettings } from '@/components/settings/SeasonSettings';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function SettingsScreen(): ReactNode {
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
