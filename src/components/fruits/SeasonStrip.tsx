import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Fruit } from '@/domain/fruit';
import { isInSeason, MONTHS } from '@/domain/seasons';
import { useSettings } from '@/hooks/settings';
import { describeAvailability, formatMonth } from '@/i18n/phrases';
import { createThemedStyles } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

type Props = { fruit: Fruit; highlightedMonth: number };

/** The twelve months with the season filled in. The sentence below says the same, at any text size. */
export function SeasonStrip({ fruit, highlightedMonth }: Props): ReactNode {
  const styles = useStyles();
  const { region } = useSettings();

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.strip}>
        {MONTHS.map((month) => (
          <View key={month} style={[styles.outline, month === highlightedMonth && styles.highlighted]}>
            <View style={[styles.month, isInSeason(fruit, month) && styles.inSeason]}>
              <AppText
                variant="tag"
                color={isInSeason(fruit, month) ? 'onAction' : 'textSecondary'}
                maxFontSizeMultiplier={1.2}
                isCentered
              >
                {formatMonth(month).charAt(0)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t(`regions.${region}`)}: {describeAvailability(fruit)}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 6, padding: SPACING.md - 2 },
  strip: { flexDirection: 'row' },
  outline: { flex: 1, padding: 1, borderRadius: 11, borderWidth: 1.5, borderColor: 'transparent' },
  highlighted: { borderColor: colors.text },
  month: { paddingVertical: SPACING.sm, borderRadius: 9, backgroundColor: colors.background },
  inSeason: { backgroundColor: colors.action },
}));
