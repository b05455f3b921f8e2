import { t } from 'i18next';
import type { ReactNode } from 'react';

import type { Fruit } from '@/domain/fruit';
import { findNextSeasonMonth, isInSeason } from '@/domain/seasons';
import { formatMonth } from '@/i18n/phrases';

import { Tag } from '../ui/Tag';

type Props = { fruit: Fruit; month: number };

export function SeasonTag({ fruit, month }: Props): ReactNode {
  if (isInSeason(fruit, month)) return <Tag icon="leaf" label={t('fruits.inSeason')} />;

  const nextMonthName = formatMonth(findNextSeasonMonth(fruit, month));
  return (
    <Tag
      tone="warning"
      label={t(fruit.isSoldAllYear ? 'fruits.bestFrom' : 'fruits.backIn', { month: nextMonthName })}
    />
  );
}
