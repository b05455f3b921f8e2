import { t } from 'i18next';
import type { ReactNode } from 'react';

import { appendNameSuffix } from '@/domain/names';
import type { ShoppingList } from '@/domain/shopping/shoppingList';
import { navigateToList } from '@/hooks/navigation';
import { usePlatter } from '@/hooks/platters';
import { useCreateShoppingList } from '@/hooks/shoppingLists';

import { NameSheet } from '../ui/NameSheet';

type Props = { platterIds: string[]; onClose: () => void };

export function NewListSheet({ platterIds, onClose }: Props): ReactNode {
  const { data: firstPlatter, isError } = usePlatter(platterIds[0]);
  const createList = useCreateShoppingList();
  if (firstPlatter === undefined && !isError) return null;

  const otherPlatterCount = platterIds.length - 1;
  const nameSuffix = otherPlatterCount > 0 ? t('shopping.defaultNameSuffix', { otherPlatterCount }) : '';

  function openList(list: ShoppingList): void {
    onClose();
    navigateToList(list.id);
  }

  return (
    <NameSheet
      title={t('shopping.nameTitle')}
      initialName={firstPlatter ? appendNameSuffix(firstPlatter.name, nameSuffix) : ''}
      submitLabel={t('shopping.create')}
      onSubmit={(name) => createList({ name, platterIds }, openList)}
      onClose={onClose}
    />
  );
}
