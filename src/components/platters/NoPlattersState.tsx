import { t } from 'i18next';
import type { ReactNode } from 'react';

import { StartButtons } from './StartButtons';
import { UnfinishedRing } from '../ring/UnfinishedRing';
import { MessageState } from '../ui/MessageState';

export function NoPlattersState(): ReactNode {
  return (
    <MessageState
      illustration={<UnfinishedRing />}
      title={t('platters.empty.title')}
      message={t('platters.empty.message')}
    >
      <StartButtons />
    </MessageState>
  );
}
