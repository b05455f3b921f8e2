import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { navigateHome } from '@/hooks/navigation';
import { useEraseUserData, useIsErasingUserData } from '@/hooks/userData';
import { showSnackbar } from '@/stores/snackbar';
import { useColors } from '@/theme/theme';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';

function EraseDialog({ onClose }: { onClose: () => void }): ReactNode {
  const colors = useColors();
  const eraseUserData = useEraseUserData();
  const isErasing = useIsErasingUserData();

  function finishErase(): void {
    onClose();
    navigateHome();
    showSnackbar({ text: t('data.erased') });
  }

  if (isErasing) {
    return (
      <Dialog title={t('data.erasing')} message={t('data.keepOpen')}>
        <ActivityIndicator aria-label={t('data.erasing')} color={colors.action} />
      </Dialog>
    );
  }

  return (
    <Dialog title={t('data.confirmErase.title')} message={t('data.confirmErase.message')} onDismiss={onClose}>
      <Button
        variant="danger"
        label={t('data.confirmErase.action')}
        onPress={() => eraseUserData(undefined, finishErase)}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}

export function EraseRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        isDestructive
        icon="trash-outline"
        title={t('data.erase')}
        details={t('data.eraseDetails')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <EraseDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
