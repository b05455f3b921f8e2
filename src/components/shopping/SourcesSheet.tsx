import { router } from 'expo-router';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';

import { removePlatterFromList } from '@/domain/shopping/consolidation';
import type { SourceStatus } from '@/domain/shopping/contributions';
import { useUpdateShoppingList } from '@/hooks/shoppingLists';

import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { ConfirmDeletionDialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

type Props = { listId: string; sources: SourceStatus[]; onClose: () => void };

/** Adds platters to a list and removes them from it. */
export function SourcesSheet({ listId, sources, onClose }: Props): ReactNode {
  const updateList = useUpdateShoppingList(listId);
  const [sourceToRemove, setSourceToRemove] = useState<SourceStatus | null>(null);
  const closeDialog = (): void => setSourceToRemove(null);

  function openPlatterChooser(): void {
    onClose();
    router.navigate({ pathname: '/choose-platters', params: { listId } });
  }

  return (
    <>
      <Sheet
        title={t('shopping.sources')}
        onClose={onClose}
        footer={<Button icon="add" label={t('shopping.addPlatters')} onPress={openPlatterChooser} />}
      >
        {sources.length === 0 ? (
          <Notice icon="pie-chart-outline" text={t('shopping.noSources')} />
        ) : (
          <RowCard>
            {sources.map((source) => (
              <ListRow
                key={source.platterId}
                icon="pie-chart-outline"
                title={source.platterName}
                details={source.isRemoved ? t('shopping.sourceRemoved') : undefined}
                trailing={
                  <IconButton
                    icon="trash-outline"
                    color="danger"
                    label={t('shopping.removeSource.label', { name: source.platterName })}
                    onPress={() => setSourceToRemove(source)}
                  />
                }
              />
            ))}
          </RowCard>
        )}
      </Sheet>
      {sourceToRemove && (
        <ConfirmDeletionDialog
          title={t('shopping.removeSource.title', { name: sourceToRemove.platterName })}
          message={t('shopping.removeSource.message')}
          confirmLabel={t('common.remove')}
          onConfirm={() =>
            updateList(
              ({ list }, context) => removePlatterFromList(list, sourceToRemove.platterId, context),
              closeDialog,
            )
          }
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
