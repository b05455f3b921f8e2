import type { ReactNode } from 'react';

import { RowCard } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export type MenuItem = { title: string; icon: IconName; isDestructive?: boolean; onPress: () => void };

type Props = { title: string; items: MenuItem[]; onClose: () => void };

export function MenuSheet({ title, items, onClose }: Props): ReactNode {
  function chooseItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowCard>
        {items.map((item) => (
          <ListRow
            key={item.title}
            title={item.title}
            icon={item.icon}
            isDestructive={item.isDestructive}
            onPress={() => chooseItem(item)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
