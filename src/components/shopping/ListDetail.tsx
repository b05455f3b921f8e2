import { useFocusEffect } from 'expo-router';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { recalculateList } from '@/domain/shopping/consolidation';
import { findListChange, getSourceStatuses } from '@/domain/shopping/contributions';
import { getManualItems } from '@/domain/shopping/items';
import { type ListWithPlatters } from '@/domain/shopping/shoppingList';
import { useFruitsById } from '@/hooks/fruits';
import { navigateToLists, navigateToPlatterChooser } from '@/hooks/navigation';
import { useUpdateShoppingList } from '@/hooks/shoppingLists';
import { useServices } from '@/services/ServicesContext';
import { showSnackbar } from '@/stores/snackbar';

import { FruitItemSheet } from './FruitItemSheet';
import { ItemList } from './ItemList';
import { ListHero } from './ListHero';
import { ListMenu } from './ListMenu';
import { ManualQuantitiesDialog } from './ManualQuantitiesDialog';
import { NewTextItemSheet, TextItemSheet } from './TextItemSheet';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { ScreenScrollView } from '../ui/Screen';
import { HeaderButton, ScreenHeader } from '../ui/ScreenHeader';

export function ListDetail({ list, platters }: ListWithPlatters): ReactNode {
  const updateList = useUpdateShoppingList(list.id);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const [isAddingItem, setIsAddingItem] = useState(false);
  const [isAskingAboutManualItems, setIsAskingAboutManualItems] = useState(false);
  useFocusEffect(useServices().keepScreenAwake);

  const sources = getSourceStatuses(list.sources, platters);
  const change = findListChange({ list, platters }, useFruitsById());
  const hasManualItems = getManualItems(list.items).length > 0;
  const openItem = list.items.find((item) => item.id === openItemId);
  const closeItem = (): void => setOpenItemId(null);
  const closeDialog = (): void => setIsAskingAboutManualItems(false);

  function runRecalculation(options: { keepsManualQuantities: boolean }): void {
    updateList(
      (stored, context) => recalculateList(stored, options, context),
      () => {
        closeDialog();
        showSnackbar({ text: t('shopping.recalculated') });
      },
    );
  }

  const recalculateAction = {
    label: t('shopping.recalculate'),
    onPress: () =>
      hasManualItems ? setIsAskingAboutManualItems(true) : runRecalculation({ keepsManualQuantities: true }),
  };

  return (
    <>
      <ScreenHeader onBack={navigateToLists}>
        <View style={[layout.fill, layout.alignEnd]}>
          {!change && list.items.length > 0 && (
            <HeaderButton variant="secondary" icon="refresh" {...recalculateAction} />
          )}
        </View>
        <ListMenu list={list} platters={platters} sources={sources} />
      </ScreenHeader>
      <ScreenScrollView>
        <ListHero list={list} />
        {change && (
          <Notice
            tone="warning"
            icon="alert-circle"
            text={t(`shopping.changes.${change}`)}
            action={recalculateAction}
          />
        )}
        <ItemList list={list} sources={sources} onOpenItem={setOpenItemId} onAddItem={() => setIsAddingItem(true)} />
        {list.items.length === 0 && (
          <Button label={t('shopping.addPlatters')} onPress={() => navigateToPlatterChooser(list.id)} />
        )}
      </ScreenScrollView>

      {openItem?.kind === 'fruit' && (
        <FruitItemSheet list={list} item={openItem} sources={sources} onClose={closeItem} />
      )}
      {openItem?.kind === 'text' && <TextItemSheet listId={list.id} item={openItem} onClose={closeItem} />}
      {isAddingItem && <NewTextItemSheet listId={list.id} onClose={() => setIsAddingItem(false)} />}
      {isAskingAboutManualItems && (
        <ManualQuantitiesDialog list={list} platters={platters} onChoose={runRecalculation} onCancel={closeDialog} />
      )}
    </>
  );
}
