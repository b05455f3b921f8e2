import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { findZoneProblem } from '@/domain/designs';
import { MAX_ZONE_COUNT } from '@/domain/platter';
import { splitZonesEvenly } from '@/domain/zones';
import { navigateToListPicker } from '@/hooks/navigation';
import { useSaveDraft } from '@/hooks/platters';
import { useDraft, useDraftActions, useOpenDraft } from '@/hooks/runtime';
import { useAddZone } from '@/hooks/zones';
import { hasUnsavedChanges } from '@/stores/draft';

import { PlatterSummary } from './PlatterSummary';
import { Button, ButtonRow } from '../ui/Button';
import { CardSegment, RowCard } from '../ui/Card';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';

function ZoneButtons(): ReactNode {
  const zoneCount = useOpenDraft((draft) => draft.zones.length);
  const { editZones } = useDraftActions();
  const addZone = useAddZone();
  return (
    <CardSegment isFirst={false} isLast>
      <ButtonRow>
        <Button
          isInRow
          variant="plain"
          icon="add"
          label={t('studio.addZone')}
          disabled={zoneCount === MAX_ZONE_COUNT}
          onPress={addZone}
        />
        <Button
          isInRow
          variant="plain"
          icon="pie-chart-outline"
          label={t('studio.splitEvenly')}
          disabled={zoneCount === 1}
          onPress={() => editZones(splitZonesEvenly)}
        />
      </ButtonRow>
    </CardSegment>
  );
}

function NextSteps(): ReactNode {
  const platterId = useOpenDraft((draft) => draft.id);
  const isValid = useOpenDraft((draft) => findZoneProblem(draft.zones) === null);
  const saveDraft = useSaveDraft();
  const needsSave = useDraft((state) => !state.isStored || hasUnsavedChanges(state));
  const openListPicker = (): void => navigateToListPicker([platterId]);

  return (
    <RowCard>
      <ListRow
        icon="cart-outline"
        title={t('platters.addToList')}
        details={t(needsSave ? 'studio.savesFirst' : 'studio.addToListDetails')}
        trailingIcon="chevron-forward"
        disabled={!isValid}
        onPress={needsSave ? () => saveDraft(undefined, openListPicker) : openListPicker}
      />
      <ListRow
        icon="restaurant-outline"
        title={t('prep.title')}
        details={t('studio.prepPlanDetails')}
        trailingIcon="chevron-forward"
        disabled={!isValid}
        onPress={() => router.navigate('/prep-plan')}
      />
    </RowCard>
  );
}

export function ZoneListFooter(): ReactNode {
  const hasFruit = useOpenDraft((draft) => draft.zones.some((zone) => zone.fruitId !== null));
  return (
    <View style={layout.stack}>
      <ZoneButtons />
      {hasFruit && <PlatterSummary />}
      <NextSteps />
    </View>
  );
}
