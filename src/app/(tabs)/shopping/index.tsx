import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactNode } from 'react';

import { FruitCluster } from '@/components/shopping/FruitCluster';
import { ListBrowser } from '@/components/shopping/ListBrowser';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { navigateToList } from '@/hooks/navigation';

function startNewList(): void {
  router.navigate('/choose-platters');
}

export default function ShoppingScreen(): ReactNode {
  return (
    <Screen isInTabs>
      <ScreenHeader title={t('tabs.shopping')}>
        <IconButton variant="filled" icon="add" label={t('shopping.new')} onPress={startNewList} />
      </ScreenHeader>
      <ListBrowser
        onPress={navigateToList}
        emptyState={
          <MessageState
            illustration={<FruitCluster />}
            title={t('shopping.empty.title')}
            message={t('shopping.empty.message')}
          >
            <Button label={t('shopping.choosePlatters')} onPress={startNewList} />
          </MessageState>
        }
      />
    </Screen>
  );
}
