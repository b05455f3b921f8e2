import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { REGIONS } from '@/domain/settings';
import { useFormatters, usePreferences, useRuntime } from '@/hooks/runtime';
import { useIsRefreshingSeasons, useRefreshSeasons, useSeasonOverrides } from '@/hooks/seasonOverrides';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { joinDetails } from '@/i18n/phrases';
import { useColors } from '@/theme/theme';

import { RowCard } from '../ui/Card';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

function useRefreshStatusLines(): string[] {
  const { formatDateTime } = useFormatters();
  const outcome = usePreferences((preferences) => preferences.seasonRefreshOutcome);
  const lastRefreshedAt = usePreferences((preferences) => preferences.seasonLastRefreshedAt);
  const overrides = useSeasonOverrides();

  const lastRefreshLine = lastRefreshedAt
    ? t('settings.refresh.lastRefreshed', { time: formatDateTime(lastRefreshedAt) })
    : t('settings.refresh.never');
  if (outcome === 'succeeded') return [t('settings.refresh.upToDate'), lastRefreshLine];

  const dateLine =
    overrides.length > 0
      ? t('settings.refresh.earlierUpdates', { time: formatDateTime(lastRefreshedAt ?? overrides[0].fetchedAt) })
      : lastRefreshLine;
  return [t('settings.refresh.builtIn'), dateLine];
}

function RefreshRow(): ReactNode {
  const colors = useColors();
  const refreshSeasons = useRefreshSeasons();
  const isRefreshing = useIsRefreshingSeasons();
  const [sourceLine, ...otherLines] = useRefreshStatusLines();
  const statusLines = [isRefreshing ? t('settings.refresh.running') : sourceLine, ...otherLines];
  const outcome = usePreferences((preferences) => preferences.seasonRefreshOutcome);
  const failureText = !isRefreshing && outcome && outcome !== 'succeeded' && t(`settings.refresh.outcomes.${outcome}`);
  useAnnouncement(joinDetails(...statusLines, failureText));

  return (
    <ListRow
      icon="refresh"
      title={t('settings.refresh.action')}
      details={statusLines}
      warning={failureText}
      aria-busy={isRefreshing}
      trailing={isRefreshing && <ActivityIndicator aria-hidden color={colors.action} />}
      onPress={refreshSeasons}
    />
  );
}

export function SeasonSettings(): ReactNode {
  const { region } = useSettings();
  const updateSettings = useUpdateSettings();
  const { preferencesStore } = useRuntime();
  const autoRefreshSeason = usePreferences((preferences) => preferences.autoRefreshSeason);
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);

  return (
    <Section title={t('settings.seasons')}>
      <RowCard>
        <ListRow
          icon="earth-outline"
          title={t('settings.region')}
          details={t(`regions.${region}`)}
          trailingIcon="chevron-forward"
          onPress={() => setIsChoosingRegion(true)}
        />
        <RefreshRow />
        <SwitchRow
          icon="time-outline"
          title={t('settings.refresh.onLaunch')}
          isOn={autoRefreshSeason}
          onChange={(isOn) => preferencesStore.setState({ autoRefreshSeason: isOn })}
        />
      </RowCard>
      {isChoosingRegion && (
        <ChoiceSheet
          title={t('settings.region')}
          subtitle={t('settings.regionDetails')}
          options={REGIONS}
          value={region}
          getLabel={(option) => t(`regions.${option}`)}
          onChange={(option) => updateSettings(() => ({ region: option }))}
          onClose={() => setIsChoosingRegion(false)}
        />
      )}
    </Section>
  );
}
