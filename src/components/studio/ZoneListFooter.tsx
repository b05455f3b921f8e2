import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findZoneProblem } from '@/domain/designs';
import { MAX_ZONE_COUNT, type PlatterDesign } from '@/domain/platter';
import { splitZonesEvenly } from '@/domain/zones';
import { navigateToListPicker } from '@/hooks/navigation';
import { useSaveDraft } from '@/hooks/platters';
import { useDraft, useDraftActions } from '@/hooks/runtime';
import { useAddZone } from '@/hooks/zoneEdits';
import { hasUnsavedChanges } from '@/stores/draft';

import { PlatterSummary } from './PlatterSummary';
import { Button, ButtonRow } from '../ui/Button';
import { CardSegment, RowCard } from '../ui/Card';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';

function ZoneButtons({ zoneCount }: { zoneCount: number }): ReactNode {
  const { t } = useTranslation();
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

function NextSteps({ platterId, isValid }: { platterId: string; isValid: boolean }): ReactNode {
  const { t } = useTranslation();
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

export function ZoneListFooter({ draft }: { draft: PlatterDesign }): ReactNode {
  return (
    <View style={layout.stack}>
      <ZoneButtons zoneCount={draft.zones.length} />
      {draft.zones.some((zone) => zone.fruitId !== null) && <PlatterSummary draft={draft} />}
      <NextSteps platterId={draft.id} isValid={findZoneProblem(draft.zones) === null} />
    </View>
  );
}
