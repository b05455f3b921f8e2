import { t } from 'i18next';
import { useState, type ReactNode } from 'react';

import type { Platter } from '@/domain/platter';
import { useDeletePlatter, useDuplicatePlatter, useToggleFavorite } from '@/hooks/platters';
import { useFindListNamesUsingPlatter } from '@/hooks/shoppingLists';
import { useOpenPlatter } from '@/hooks/studioNavigation';
import { formatList } from '@/i18n/phrases';
import { showSnackbar } from '@/stores/snackbar';

import { PlatterBrowser } from './PlatterBrowser';
import { SwipeablePlatterCard } from './SwipeablePlatterCard';
import { ConfirmDeletionDialog } from '../ui/Dialog';

type Deletion = { platter: Platter; listNames: string[] };

function DeletePlatterDialog({ platter, listNames, onClose }: Deletion & { onClose: () => void }): ReactNode {
  const deletePlatter = useDeletePlatter();
  const lists = formatList(listNames.map((name) => t('common.quoted', { name })));

  return (
    <ConfirmDeletionDialog
      title={t('common.deleteTitle', { name: platter.name })}
      message={listNames.length === 0 ? t('common.cannotUndo') : t('platters.usedByLists', { lists })}
      confirmLabel={t('common.delete')}
      onConfirm={() => deletePlatter(platter.id, onClose)}
      onCancel={onClose}
    />
  );
}

type Props = {
  /** Null unless the user is selecting platters. */
  selectedIds: string[] | null;
  onSelect: (platter: Platter) => void;
};

export function MyPlatters({ selectedIds, onSelect }: Props): ReactNode {
  const openPlatter = useOpenPlatter();
  const toggleFavorite = useToggleFavorite();
  const duplicatePlatter = useDuplicatePlatter();
  const findListNames = useFindListNamesUsingPlatter();
  const [deletion, setDeletion] = useState<Deletion | null>(null);

  function handleDuplicate(platter: Platter): void {
    duplicatePlatter(platter, (copy) =>
      showSnackbar({
        text: t('platters.duplicated'),
        action: { label: t('platters.openCopy'), onPress: () => openPlatter(copy) },
      }),
    );
  }

  function handleDelete(platter: Platter): void {
    findListNames(platter.id, (listNames) => setDeletion({ platter, listNames }));
  }

  return (
    <>
      <PlatterBrowser
        isEdgeToEdge
        renderPlatter={(platter) => (
          <SwipeablePlatterCard
            platter={platter}
            isSelected={selectedIds?.includes(platter.id)}
            onPress={selectedIds ? onSelect : openPlatter}
            onLongPress={onSelect}
            onToggleFavorite={toggleFavorite}
            onDuplicate={handleDuplicate}
            onDelete={handleDelete}
          />
        )}
      />
      {deletion && <DeletePlatterDialog {...deletion} onClose={() => setDeletion(null)} />}
    </>
  );
}
