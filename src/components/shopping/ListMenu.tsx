import { t } from 'i18next';
import { useState, type ReactNode } from 'react';

import { renderListSheet, renderListText } from '@/documents/listDocuments';
import type { SourceStatus } from '@/domain/shopping/contributions';
import type { ListWithPlatters } from '@/domain/shopping/shoppingList';
import { useDocumentContext } from '@/hooks/fruits';
import { navigateToLists } from '@/hooks/navigation';
import { useDeleteShoppingList, useUpdateShoppingList } from '@/hooks/shoppingLists';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/services/ServicesContext';

import { SourcesSheet } from './SourcesSheet';
import { ConfirmDeletionDialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { NameSheet } from '../ui/NameSheet';

type Props = ListWithPlatters & { sources: SourceStatus[] };

/** The share and menu buttons of an open list, with the sheets behind them. */
export function ListMenu({ list, platters, sources }: Props): ReactNode {
  const { sharing, printHtml } = useServices();
  const context = useDocumentContext();
  const updateList = useUpdateShoppingList(list.id);
  const deleteList = useDeleteShoppingList();
  const shareText = useAction({ run: sharing.shareText, failureText: t('shopping.shareFailed'), ignoresRepeats: true });
  const printDocument = useAction({ run: printHtml, failureText: t('print.failed'), ignoresRepeats: true });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [openOverlay, setOpenOverlay] = useState<'sources' | 'rename' | 'delete' | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);

  const hasItems = list.items.length > 0;
  const printItem: MenuItem = {
    title: t('print.action'),
    icon: 'print-outline',
    onPress: () => printDocument(renderListSheet(list, context)),
  };
  const menuItems: MenuItem[] = [
    { title: t('shopping.sources'), icon: 'pie-chart-outline', onPress: () => setOpenOverlay('sources') },
    { title: t('shopping.rename'), icon: 'pencil-outline', onPress: () => setOpenOverlay('rename') },
    ...(hasItems ? [printItem] : []),
    {
      title: t('shopping.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setOpenOverlay('delete'),
    },
  ];

  function leaveDeletedList(): void {
    closeOverlay();
    navigateToLists();
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('shopping.share')}
        disabled={!hasItems}
        onPress={() => shareText(renderListText(list, context))}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreFor', { name: list.name })}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <MenuSheet title={list.name} items={menuItems} onClose={() => setIsMenuOpen(false)} />}
      {openOverlay === 'sources' && (
        <SourcesSheet listId={list.id} platters={platters} sources={sources} onClose={closeOverlay} />
      )}
      {openOverlay === 'rename' && (
        <NameSheet
          title={t('shopping.rename')}
          initialName={list.name}
          onSubmit={(name) => updateList((stored) => ({ ...stored.list, name }), closeOverlay)}
          onClose={closeOverlay}
        />
      )}
      {openOverlay === 'delete' && (
        <ConfirmDeletionDialog
          title={t('common.deleteTitle', { name: list.name })}
          message={t('shopping.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteList(list.id, leaveDeletedList)}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
