import { t } from 'i18next';
import type { ReactNode } from 'react';

import { MAX_GUEST_COUNT, MIN_GUEST_COUNT, UNIT_SYSTEMS } from '@/domain/platter';
import { useSettings, useUpdateSettings } from '@/hooks/settings';

import { RowCard } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Stepper } from '../ui/Stepper';

const GUEST_RANGE = { min: MIN_GUEST_COUNT, max: MAX_GUEST_COUNT };

export function PlatterDefaults(): ReactNode {
  const { defaultGuestCount, units } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Section title={t('settings.newPlatters')}>
      <RowCard>
        <ListRow
          icon="people-outline"
          title={t('common.guests')}
          details={t('common.range', GUEST_RANGE)}
          trailing={
            <Stepper
              {...GUEST_RANGE}
              label={t('settings.defaultGuests')}
              value={defaultGuestCount}
              onChange={(getValue) =>
                updateSettings((settings) => ({ defaultGuestCount: getValue(settings.defaultGuestCount) }))
              }
            />
          }
        />
        <ListRow
          icon="scale-outline"
          title={t('units.title')}
          trailing={
            <ChipGroup
              label={t('units.title')}
              options={UNIT_SYSTEMS}
              value={units}
              getLabel={(option) => t(`units.${option}`)}
              onChange={(option) => updateSettings(() => ({ units: option }))}
            />
          }
        />
      </RowCard>
    </Section>
  );
}
