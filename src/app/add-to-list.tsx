import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundState';
import { FruitCluster } from '@/components/shopping/FruitCluster';
import { ListBrowser } from '@/components/shopping/ListBrowser';
import { NewListSheet } from '@/components/shopping/NewListSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { navigateBack, navigateToList } from '@/hooks/navigation';
import { usePlatter } from '@/hooks/platters';
import { useAddPlattersToList, useShoppingLists } from '@/hooks/shoppingLists';

/** The shopping list picker: puts the platters of the link on a new or an existing list. */
export default function AddToListScreen(): ReactNode {
  const params = useLocalSearchParams<{ platterIds?: string }>();
  const addPlatters = useAddPlattersToList();
  const hasNoLists = useShoppingLists().data?.length === 0;
  // Null until the user opens or closes the sheet. With no list to choose, it starts open.
  const [isNamingList, setIsNamingList] = useState<boolean | null>(null);
  const platterIds = (params.platterIds ?? '').split(',');
  const firstPlatterQuery = usePlatter(platterIds[0]);
  if (firstPlatterQuery.data === null) return <NotFoundScreen subject="platter" />;

  const count = platterIds.length;

  return (
    <Screen
      footer={
        <ScreenFooter>
          <Button icon="add" label={t('shopping.new')} onPress={() => setIsNamingList(true)} />
        </ScreenFooter>
      }
    >
      <ScreenHeader title={t('platters.addToList')} onBack={navigateBack} />
      <ListBrowser
        addedPlatterIds={platterIds}
        header={<AppText color="textSecondary">{t('shopping.picker.chooseList', { count })}</AppText>}
        emptyState={
          <MessageState
            illustration={<FruitCluster />}
            title={t('shopping.picker.firstList')}
            message={t('shopping.picker.firstListMessage', { count })}
          />
        }
        onPress={(listId) => addPlatters({ listId, platterIds }, () => navigateToList(listId))}
      />
      {(isNamingList ?? hasNoLists) && <NewListSheet platterIds={platterIds} onClose={() => setIsNamingList(false)} />}
    </Screen>
  );
}
