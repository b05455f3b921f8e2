import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PORTION_LEVELS } from '@/domain/platter';
import { calculateServedWeightG } from '@/domain/portions';
import { MONTHS } from '@/domain/seasons';
import { useFruitsById } from '@/hooks/fruits';
import { useDraftActions, useFormatters, useOpenDraft } from '@/hooks/runtime';
import { useCurrentMonth } from '@/hooks/today';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { formatMonth, formatShortMonth } from '@/i18n/phrases';
import { SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { RadioRow } from '../ui/RadioRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

export function EventSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { formatWeight } = useFormatters();
  const fruitsById = useFruitsById();
  const currentMonth = useCurrentMonth();
  const { editDraft } = useDraftActions();
  const draft = useOpenDraft((openDraft) => openDraft);

  const comingMonths = [...MONTHS.slice(currentMonth), ...MONTHS.slice(0, currentMonth - 1)];
  const selectedMonth = draft.eventMonth ?? currentMonth;
  const { isSingleColumn } = useLayoutClass();
  const monthWidth = isSingleColumn ? '45%' : '30%';

  return (
    <Sheet
      title={t('event.monthTitle')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <View role="radiogroup" aria-label={t('event.monthTitle')} style={styles.months}>
        <Chip
          role="radio"
          label={t('event.thisMonth')}
          isSelected={selectedMonth === currentMonth}
          flexBasis={monthWidth}
          onPress={() => editDraft(() => ({ eventMonth: null }))}
        />
        {comingMonths.map((month) => (
          <Chip
            key={month}
            role="radio"
            label={formatShortMonth(month)}
            aria-label={formatMonth(month)}
            isSelected={month === selectedMonth}
            flexBasis={monthWidth}
            onPress={() => editDraft(() => ({ eventMonth: month }))}
          />
        ))}
      </View>
      <Section title={t('event.portionTitle')}>
        <RowCard>
          {PORTION_LEVELS.map(({ id, portionPct }) => {
            const weightPerGuestG = calculateServedWeightG({ ...draft, guestCount: 1, portionPct }, fruitsById);
            return (
              <RadioRow
                key={id}
                title={t(`event.portions.${id}.title`)}
                details={t(`event.portions.${id}.details`)}
                trailing={
                  weightPerGuestG > 0 && (
                    <AppText variant="caption" color="textSecondary">
                      {t('studio.perGuest', { amount: formatWeight(weightPerGuestG, draft.units) })}
                    </AppText>
                  )
                }
                isSelected={portionPct === draft.portionPct}
                onPress={() => editDraft(() => ({ portionPct }))}
              />
            );
          })}
        </RowCard>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
