import type { ReactNode } from 'react';

import { Icon } from './Icon';

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={28}
      color={isChecked ? 'action' : 'textSecondary'}
    />
  );
}
