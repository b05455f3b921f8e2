import { t } from 'i18next';
import { useState, type ReactNode } from 'react';

import type { Fruit } from '@/domain/fruit';
import type { Units } from '@/domain/platter';
import { useFormatters } from '@/hooks/runtime';
import { capitalizeText, joinDetails } from '@/i18n/phrases';

import { ShopUnitSheet } from './ShopUnitSheet';
import { ListRow } from '../ui/ListRow';

type Props = { fruit: Fruit; units: Units };

export function ShopUnitRow({ fruit, units }: Props): ReactNode {
  const { formatUnitSize, formatPrices } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        icon="pricetag-outline"
        title={t('shopUnit.title')}
        details={joinDetails(
          capitalizeText(formatUnitSize(fruit, units)),
          fruit.price ? formatPrices([fruit.price]) : t('shopUnit.noPrice'),
        )}
        trailingIcon="chevron-forward"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ShopUnitSheet fruit={fruit} units={units} onClose={() => setIsEditing(false)} />}
    </>
  );
}
