import { t } from 'i18next';
import type { ReactNode } from 'react';

import { navigateHome } from '@/hooks/navigation';

import { Button } from '../ui/Button';
import { MessageState } from '../ui/MessageState';
import { Screen } from '../ui/Screen';

type Props = { subject: 'page' | 'platter' | 'list' | 'fruit' };

export function NotFoundState({ subject }: Props): ReactNode {
  return (
    <MessageState icon="compass-outline" title={t(`errors.notFound.${subject}`)} message={t('errors.notFound.message')}>
      <Button label={t('errors.notFound.goHome')} onPress={navigateHome} />
    </MessageState>
  );
}

export function NotFoundScreen({ subject }: Props): ReactNode {
  return (
    <Screen>
      <NotFoundState subject={subject} />
    </Screen>
  );
}
