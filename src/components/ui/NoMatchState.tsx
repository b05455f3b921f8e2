import { t } from 'i18next';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { MessageState } from './MessageState';

type Props = { title: string; onClear: () => void };

export function NoMatchState({ title, onClear }: Props): ReactNode {
  return (
    <MessageState icon="search-outline" title={title} message={t('common.noMatchMessage')}>
      <Button variant="secondary" label={t('common.clearFilters')} onPress={onClear} />
    </MessageState>
  );
}
