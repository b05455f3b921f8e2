import { t } from 'i18next';
import { useState, type ReactNode } from 'react';

import { OCCASIONS, PORTION_LEVELS, UNIT_SYSTEMS } from '@/domain/platter';
import { useDraftActions, useOpenDraft } from '@/hooks/runtime';
import { formatMonth, joinDetails } from '@/i18n/phrases';

import { EventSheet } from './EventSheet';
import { Chip, ChipBar } from '../ui/Chip';
import { ChoiceSheet } from '../ui/ChoiceSheet';

export function DesignChips(): ReactNode {
  const occasion = useOpenDraft((draft) => draft.occasion);
  const eventMonth = useOpenDraft((draft) => draft.eventMonth);
  const portionPct = useOpenDraft((draft) => draft.portionPct);
  const units = useOpenDraft((draft) => draft.units);
  const { editDraft } = useDraftActions();
  const [openSheet, setOpenSheet] = useState<'occasion' | 'event' | 'units' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const portionLevel = PORTION_LEVELS.find((level) => level.portionPct === portionPct);
  const occasionLabel = t(`occasions.${occasion}`);
  const unitsLabel = t(`units.${units}`);
  const eventLabel = joinDetails(
    eventMonth === null ? t('event.thisMonth') : formatMonth(eventMonth),
    portionLevel && portionLevel.id !== 'standard' && t(`event.portions.${portionLevel.id}.title`),
  );

  return (
    <>
      <ChipBar>
        <Chip
          label={occasionLabel}
          aria-label={`${t('studio.occasion')}: ${occasionLabel}`}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('occasion')}
        />
        <Chip
          label={eventLabel}
          aria-label={`${t('event.label')}: ${eventLabel}`}
          icon="calendar-outline"
          onPress={() => setOpenSheet('event')}
        />
        <Chip
          label={unitsLabel}
          aria-label={`${t('units.title')}: ${unitsLabel}`}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('units')}
        />
      </ChipBar>
      {openSheet === 'occasion' && (
        <ChoiceSheet
          title={t('studio.occasion')}
          options={OCCASIONS}
          value={occasion}
          getLabel={(option) => t(`occasions.${option}`)}
          onChange={(option) => editDraft(() => ({ occasion: option }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'event' && <EventSheet onClose={closeSheet} />}
      {openSheet === 'units' && (
        <ChoiceSheet
          title={t('units.title')}
          options={UNIT_SYSTEMS}
          value={units}
          getLabel={(option) => t(`units.${option}`)}
          onChange={(option) => editDraft(() => ({ units: option }))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
