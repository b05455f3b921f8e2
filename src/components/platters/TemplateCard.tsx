import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Template } from '@/domain/platter';
import { isZoneOutOfSeason } from '@/domain/zones';
import { useFruitsById } from '@/hooks/fruits';
import { useCurrentMonth } from '@/hooks/today';
import { useGridLayout, useLayoutClass } from '@/hooks/useLayoutClass';
import { joinDetails } from '@/i18n/phrases';
import { SPACING } from '@/theme/tokens';

import { PlatterRing } from '../ring/PlatterRing';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { Tag } from '../ui/Tag';

const MAX_RING_SIZE = 170;

type Props = { template: Template; onPress: () => void };

export function TemplateCard({ template, onPress }: Props): ReactNode {
  const { cellWidth } = useGridLayout();
  const { isNarrow } = useLayoutClass();
  const fruitsById = useFruitsById();
  const month = useCurrentMonth();

  const { zones, tagline } = template;
  const title = t(`occasions.${template.occasion}`);
  const inSeasonCount = zones.filter((zone) => !isZoneOutOfSeason(zone, fruitsById, month)).length;
  const seasonText = t('templates.inSeasonCount', { inSeasonCount, zoneCount: zones.length });

  return (
    <TouchableCard
      aria-label={joinDetails(title, tagline, seasonText)}
      onPress={onPress}
      style={[styles.card, { width: cellWidth }]}
    >
      <View style={styles.ring}>
        <PlatterRing zones={zones} size={Math.min(MAX_RING_SIZE, cellWidth - SPACING.xl)} />
      </View>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="caption" color="textSecondary" style={styles.tagline}>
        {tagline}
      </AppText>
      <Tag icon={isNarrow ? undefined : 'leaf'} label={seasonText} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', padding: SPACING.md },
  ring: { alignSelf: 'center', marginBottom: SPACING.sm },
  tagline: { marginBottom: SPACING.sm },
});
