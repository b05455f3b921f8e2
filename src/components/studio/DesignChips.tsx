import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OCCASIONS, PORTION_LEVELS, UNIT_SYSTEMS, type PlatterDesign } from '@/domain/platter';
import { useDraftActions } from '@/hooks/runtime';
import { formatMonth, joinDetails } from '@/i18n/phrases';

import { EventSheet } from './EventSheet';
import { Chip, ChipBar } from '../ui/Chip';
import { ChoiceSheet } from '../ui/ChoiceSheet';

type Props = Pick<PlatterDesign, 'occasion' | 'eventMonth' | 'portionPct' | 'units'>;

export function DesignChips({ occasion, eventMonth, portionPct, units }: Props): ReactNode {
  const { t } = useTranslation();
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
