import { router } from 'expo-router';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';

import { usePreferences, useRuntime } from '@/hooks/runtime';
import { APPEARANCES } from '@/stores/preferences';

import { RowCard } from '../ui/Card';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function AppSettings(): ReactNode {
  const { preferencesStore } = useRuntime();
  const appearance = usePreferences((preferences) => preferences.appearance);
  const [isChoosingAppearance, setIsChoosingAppearance] = useState(false);

  return (
    <Section title={t('settings.app')}>
      <RowCard>
        <ListRow
          icon="moon-outline"
          title={t('settings.appearance')}
          details={t(`settings.appearances.${appearance}`)}
          trailingIcon="chevron-forward"
          onPress={() => setIsChoosingAppearance(true)}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('data.title')}
          details={t('data.summary')}
          trailingIcon="chevron-forward"
          onPress={() => router.navigate('/your-data')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('about.title')}
          details={t('about.summary')}
          trailingIcon="chevron-forward"
          onPress={() => router.navigate('/about')}
        />
      </RowCard>
      {isChoosingAppearance && (
        <ChoiceSheet
          title={t('settings.appearance')}
          options={APPEARANCES}
          value={appearance}
          getLabel={(option) => t(`settings.appearances.${option}`)}
          onChange={(option) => preferencesStore.setState({ appearance: option })}
          onClose={() => setIsChoosingAppearance(false)}
        />
      )}
    </Section>
  );
}
