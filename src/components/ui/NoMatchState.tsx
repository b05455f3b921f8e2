import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { MessageState } from './MessageState';

type Props = { title: string; onClear: () => void };

export function NoMatchState({ title, onClear }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageState icon="search-outline" title={title} message={t('common.noMatchMessage')}>
      <Button variant="secondary" label={t('common.clearFilters')} onPress={onClear} />
    </MessageState>
  );
}
