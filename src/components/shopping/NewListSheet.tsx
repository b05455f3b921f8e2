import { t } from 'i18next';
import type { ReactNode } from 'react';

import type { ShoppingList } from '@/domain/shopping/shoppingList';
import { navigateToList } from '@/hooks/navigation';
import { useFormatters } from '@/hooks/runtime';
import { useCreateShoppingList } from '@/hooks/shoppingLists';
import { useToday } from '@/hooks/today';

import { NameSheet } from '../ui/NameSheet';

type Props = { platterIds: string[]; onClose: () => void };

export function NewListSheet({ platterIds, onClose }: Props): ReactNode {
  const { formatShortDate } = useFormatters();
  const today = useToday();
  const createList = useCreateShoppingList();

  function openList(list: ShoppingList): void {
    onClose();
    navigateToList(list.id);
  }

  return (
    <NameSheet
      title={t('shopping.nameTitle')}
      initialName={t('shopping.defaultName', { date: formatShortDate(today) })}
      submitLabel={t('shopping.create')}
      onSubmit={(name) => createList({ name, platterIds }, openList)}
      onClose={onClose}
    />
  );
}
