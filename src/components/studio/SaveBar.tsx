import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { findZoneProblem } from '@/domain/designs';
import { MAX_ZONE_COUNT, TOTAL_SHARE_PCT, type Platter } from '@/domain/platter';
import { balanceZones, sumShares } from '@/domain/zones';
import { navigateToListPicker } from '@/hooks/navigation';
import { useSaveDraft } from '@/hooks/platters';
import { useDraftActions, useOpenDraft } from '@/hooks/runtime';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useAddZone } from '@/hooks/zones';
import { describeZoneProblem } from '@/i18n/phrases';
import { showSnackbar } from '@/stores/snackbar';
import { createThemedStyles } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';

export function SaveBar(): ReactNode {
  const zones = useOpenDraft((draft) => draft.zones);
  const styles = useStyles();
  const { isNarrow, isSingleColumn } = useLayoutClass();
  const { editZones } = useDraftActions();
  const addZone = useAddZone();
  const saveDraft = useSaveDraft();

  const totalPct = sumShares(zones);
  const isBalanced = totalPct === TOTAL_SHARE_PCT;
  const problem = findZoneProblem(zones);
  const isStacked = isSingleColumn && problem !== null;

  function confirmSave(platter: Platter): void {
    showSnackbar({
      text: t('studio.saved'),
      action: { label: t('platters.addToList'), onPress: () => navigateToListPicker([platter.id]) },
    });
  }

  return (
    <View style={[layout.wrappingRow, styles.bar]}>
      {/* Yoga keeps the flex basis of a mounted view, so each arrangement has its own view. */}
      <View key={String(isStacked)} accessible style={isStacked ? [layout.wrappingRow, styles.fullWidth] : layout.fill}>
        <View style={styles.total}>
          {!problem && <Icon name="checkmark-circle" color="action" />}
          <AppText
            testID="share-total"
            aria-label={t('studio.total', { totalPct })}
            variant="bodyStrong"
            color={isBalanced ? 'text' : 'danger'}
          >
            {totalPct}%
          </AppText>
        </View>
        {problem && (
          <AppText variant="caption" color={isBalanced ? 'warning' : 'danger'}>
            {describeZoneProblem(problem, isNarrow ? 'short' : undefined)}
          </AppText>
        )}
      </View>
      {!isBalanced && (
        <Button
          isInRow={isStacked}
          variant="secondary"
          label={t('studio.balance')}
          onPress={() => editZones(balanceZones)}
        />
      )}
      {isBalanced && !isSingleColumn && (
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : 'add'}
          label={t('studio.addZone')}
          disabled={zones.length === MAX_ZONE_COUNT}
          onPress={addZone}
        />
      )}
      <Button
        isInRow={isStacked}
        label={t('common.save')}
        disabled={problem !== null}
        onPress={() => saveDraft(undefined, confirmSave)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  total: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fullWidth: { width: '100%' },
}));
