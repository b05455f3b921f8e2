import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

type Props = { title: string; details?: string; trailing?: ReactNode; isSelected: boolean; onPress: () => void };

export function RadioRow({ isSelected, ...rowProps }: Props): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          color={isSelected ? 'action' : 'textSecondary'}
        />
      }
      {...rowProps}
    />
  );
}
