import { t } from 'i18next';
import type { ReactNode } from 'react';

import type { TextItem } from '@/domain/shopping/shoppingList';
import { addTextItem, removeTextItem, renameTextItem } from '@/domain/shopping/textItems';
import { useUpdateShoppingList } from '@/hooks/shoppingLists';

import { Button } from '../ui/Button';
import { NameSheet } from '../ui/NameSheet';

type Props = { listId: string; onClose: () => void };

export function NewTextItemSheet({ listId, onClose }: Props): ReactNode {
  const updateList = useUpdateShoppingList(listId);
  return (
    <NameSheet
      title={t('shopping.addItem')}
      initialName=""
      placeholder={t('shopping.itemPlaceholder')}
      submitLabel={t('shopping.add')}
      onSubmit={(name) =>
        updateList(({ list }, { generateId }) => addTextItem(list, { id: generateId(), name }), onClose)
      }
      onClose={onClose}
    />
  );
}

export function TextItemSheet({ listId, item, onClose }: Props & { item: TextItem }): ReactNode {
  const updateList = useUpdateShoppingList(listId);
  return (
    <NameSheet
      title={t('shopping.editItem')}
      initialName={item.name}
      secondaryButton={
        <Button
          isInRow
          variant="danger"
          label={t('common.remove')}
          onPress={() => updateList(({ list }) => removeTextItem(list, item.id), onClose)}
        />
      }
      onSubmit={(name) => updateList(({ list }) => renameTextItem(list, { id: item.id, name }), onClose)}
      onClose={onClose}
    />
  );
}
