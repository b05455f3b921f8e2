import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';

import { PlatterBrowser } from '@/components/platters/PlatterBrowser';
import { PlatterCard } from '@/components/platters/PlatterCard';
import { NotFoundScreen } from '@/components/shell/NotFoundState';
import { NewListSheet } from '@/components/shopping/NewListSheet';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { hasSource } from '@/domain/shopping/shoppingList';
import { navigateBack } from '@/hooks/navigation';
import { useAddPlattersToList, useShoppingList } from '@/hooks/shoppingLists';
import { useIdSelection } from '@/hooks/useIdSelection';

/** Chooses platters for the list `listId`, or for a new list when the link has none. */
export default function ChoosePlattersScreen(): ReactNode {
  const { listId } = useLocalSearchParams<{ listId?: string }>();
  const addPlatters = useAddPlattersToList();
  const { selectedIds: platterIds, toggleId } = useIdSelection();
  const [isNamingList, setIsNamingList] = useState(false);
  const listQuery = useShoppingList(listId ?? '');
  if (listId && listQuery.data === null) return <NotFoundScreen subject="list" />;

  const count = platterIds.length;
  const confirmButton = listId ? (
    <Button
      label={t('shopping.addPlatterCount', { count })}
      onPress={() => addPlatters({ listId, platterIds }, navigateBack)}
    />
  ) : (
    <Button label={t('shopping.continueWith', { count })} onPress={() => setIsNamingList(true)} />
  );

  return (
    <Screen footer={count > 0 && <ScreenFooter>{confirmButton}</ScreenFooter>}>
      <ScreenHeader title={t('shopping.choosePlatters')} onBack={navigateBack} />
      <PlatterBrowser
        renderPlatter={(platter) =>
          listQuery.data && hasSource(listQuery.data.list, platter.id) ? (
            <PlatterCard platter={platter} isSelected disabled />
          ) : (
            <PlatterCard
              platter={platter}
              isSelected={platterIds.includes(platter.id)}
              onPress={() => toggleId(platter.id)}
            />
          )
        }
      />
      {isNamingList && <NewListSheet platterIds={platterIds} onClose={() => setIsNamingList(false)} />}
    </Screen>
  );
}
