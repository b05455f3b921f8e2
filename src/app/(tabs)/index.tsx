import { router, useIsFocused, usePathname } from 'expo-router';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';

import { MyPlatters } from '@/components/platters/MyPlatters';
import { RecoveredDraftNotice } from '@/components/platters/RecoveredDraftNotice';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { HeaderButton, ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Platter } from '@/domain/platter';
import { navigateToListPicker } from '@/hooks/navigation';
import { usePlatters } from '@/hooks/platters';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useIdSelection } from '@/hooks/useIdSelection';

export default function MyPlattersScreen(): ReactNode {
  const hasPlatters = Boolean(usePlatters().data?.length);
  const [isSelecting, setIsSelecting] = useState(false);
  const { selectedIds, toggleId, clearIds } = useIdSelection();

  function selectPlatter(platter: Platter): void {
    setIsSelecting(true);
    toggleId(platter.id);
  }

  function stopSelecting(): void {
    setIsSelecting(false);
    clearIds();
  }

  // The selection survives a visit to the list picker. It ends once the platters are on a list, or were erased.
  const isShoppingTabOpen = usePathname().startsWith('/shopping');
  if (isSelecting && (isShoppingTabOpen || !hasPlatters)) stopSelecting();

  useBackHandler(stopSelecting, useIsFocused() && isSelecting);

  return (
    <Screen
      isInTabs
      footer={
        isSelecting && (
          <ScreenFooter>
            <Button
              icon="cart-outline"
              label={t('platters.addToList')}
              disabled={selectedIds.length === 0}
              onPress={() => navigateToListPicker(selectedIds)}
            />
          </ScreenFooter>
        )
      }
    >
      <ScreenHeader
        title={isSelecting ? t('platters.selectedCount', { selectedCount: selectedIds.length }) : t('tabs.platters')}
      >
        {isSelecting && (
          <HeaderButton variant="plain" icon="close" label={t('common.cancel')} onPress={stopSelecting} />
        )}
        {!isSelecting && hasPlatters && (
          <>
            <HeaderButton
              variant="plain"
              icon="checkmark-done"
              label={t('platters.select')}
              onPress={() => setIsSelecting(true)}
            />
            <IconButton
              variant="filled"
              icon="add"
              label={t('platters.new')}
              onPress={() => router.navigate('/templates')}
            />
          </>
        )}
      </ScreenHeader>
      <RecoveredDraftNotice />
      <MyPlatters selectedIds={isSelecting ? selectedIds : null} onSelect={selectPlatter} />
    </Screen>
  );
}
