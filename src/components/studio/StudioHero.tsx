import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_GUEST_COUNT, MIN_GUEST_COUNT } from '@/domain/platter';
import { calculateServedWeightG } from '@/domain/portions';
import { useFruitsById } from '@/hooks/fruits';
import { useDraftActions, useFormatters, useOpenDraft } from '@/hooks/runtime';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { joinDetails } from '@/i18n/phrases';
import { createThemedStyles } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import type { HeroLayout } from './heroLayout';
import { EditableRing } from '../ring/EditableRing';
import { PlatterRing } from '../ring/PlatterRing';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { layout } from '../ui/layout';
import { Stepper } from '../ui/Stepper';
import { Touchable } from '../ui/Touchable';

function GuestStepper(): ReactNode {
  const guestCount = useOpenDraft((draft) => draft.guestCount);
  const { editDraft } = useDraftActions();
  return (
    <Stepper
      isOnHero
      label={t('common.guests')}
      caption={t('common.guestNoun', { count: guestCount })}
      value={guestCount}
      min={MIN_GUEST_COUNT}
      max={MAX_GUEST_COUNT}
      onChange={(getValue) => editDraft((draft) => ({ guestCount: getValue(draft.guestCount) }), 'guestCount')}
    />
  );
}

function ServedWeight({ showsPerGuest }: { showsPerGuest?: boolean }): ReactNode {
  const draft = useOpenDraft((openDraft) => openDraft);
  const styles = useStyles();
  const { formatWeight } = useFormatters();
  const { isSingleColumn } = useLayoutClass();
  const servedWeightG = calculateServedWeightG(draft, useFruitsById());
  const perGuestText = t('studio.perGuest', { amount: formatWeight(servedWeightG / draft.guestCount, draft.units) });
  const style = isSingleColumn ? styles.fullWidth : layout.fill;

  if (servedWeightG === 0) {
    return (
      <AppText variant="small" color="onHero" style={style}>
        {t('studio.emptyRingHint')}
      </AppText>
    );
  }

  return (
    <View accessible style={style}>
      <AppText variant={showsPerGuest ? 'title' : 'heading'} color="onHero">
        {formatWeight(servedWeightG, draft.units)}
      </AppText>
      <AppText variant="caption" color="onHeroSecondary">
        {joinDetails(t('studio.served'), showsPerGuest && perGuestText)}
      </AppText>
    </View>
  );
}

export function StudioHero({ ringSize, showsGuestRow }: HeroLayout): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useLayoutClass();
  return (
    <HeroCard style={styles.hero}>
      <EditableRing size={ringSize} />
      <View style={[layout.spreadRow, styles.summary, !showsGuestRow && styles.underPanel]}>
        <ServedWeight showsPerGuest={!isNarrow} />
        <GuestStepper />
      </View>
    </HeroCard>
  );
}

/** Covers the top of the list once the large ring has scrolled away. */
export function CompactStudioHero({ onRingPress }: { onRingPress: () => void }): ReactNode {
  const zones = useOpenDraft((draft) => draft.zones);
  const styles = useStyles();
  const { isNarrow, isShort } = useLayoutClass();
  return (
    <View style={styles.pinned}>
      <HeroCard style={[layout.tightRow, styles.compactHero]}>
        <Touchable aria-label={t('studio.showRing')} onPress={onRingPress}>
          <PlatterRing zones={zones} size={isShort ? 56 : 68} />
        </Touchable>
        {!isNarrow && <ServedWeight />}
        <GuestStepper />
      </HeroCard>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { padding: 0, paddingTop: SPACING.xs },
  summary: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  // Keeps the row from showing as a sliver above the zone panel.
  underPanel: { marginTop: SPACING.xxl, opacity: 0, pointerEvents: 'none' },
  fullWidth: { width: '100%' },
  pinned: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.background,
  },
  compactHero: { justifyContent: 'space-between', padding: SPACING.sm, paddingRight: SPACING.md },
}));
