import { t } from 'i18next';
import { useState, type ReactNode } from 'react';

import type { Platter } from '@/domain/platter';
import { removePlatterFromList } from '@/domain/shopping/consolidation';
import type { SourceStatus } from '@/domain/shopping/contributions';
import { navigateToPlatterChooser } from '@/hooks/navigation';
import { useUpdateShoppingList } from '@/hooks/shoppingLists';

import { PlatterRing } from '../ring/PlatterRing';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { ConfirmDeletionDialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

type Props = { listId: string; platters: Platter[]; sources: SourceStatus[]; onClose: () => void };

/** Adds platters to a list and removes them from it. */
export function SourcesSheet({ listId, platters, sources, onClose }: Props): ReactNode {
  const updateList = useUpdateShoppingList(listId);
  const [sourceToRemove, setSourceToRemove] = useState<SourceStatus | null>(null);
  const closeDialog = (): void => setSourceToRemove(null);
  const zonesByPlatterId = new Map(platters.map((platter) => [platter.id, platter.zones]));

  function openPlatterChooser(): void {
    onClose();
    navigateToPlatterChooser(listId);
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
                leading={<PlatterRing zones={zonesByPlatterId.get(source.platterId) ?? []} size={46} />}
                title={source.platterName}
                warning={source.isRemoved && t('shopping.sourceRemoved')}
                trailing={
                  <IconButton
                    isSmall
                    icon="remove"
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
