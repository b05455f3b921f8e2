import type { ComponentProps, ReactNode } from 'react';

import type { Platter } from '@/domain/platter';
import { describePlatterSize } from '@/i18n/phrases';

import { PlatterRing } from '../ring/PlatterRing';
import { ListRow } from '../ui/ListRow';

type Props = Omit<ComponentProps<typeof ListRow>, 'title'> & { platter: Platter };

export function PlatterRow({ platter, ...rowProps }: Props): ReactNode {
  return (
    <ListRow
      leading={<PlatterRing zones={platter.zones} size={54} />}
      title={platter.name}
      details={describePlatterSize(platter)}
      {...rowProps}
    />
  );
}
