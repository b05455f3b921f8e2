import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactNode } from 'react';

import { useStartPlatter } from '@/hooks/navigation';

import { UnfinishedRing } from '../ring/UnfinishedRing';
import { Button } from '../ui/Button';
import { MessageState } from '../ui/MessageState';

export function StartButtons(): ReactNode {
  const startPlatter = useStartPlatter();
  return (
    <>
      <Button label={t('platters.fromTemplate')} onPress={() => router.navigate('/templates')} />
      <Button variant="secondary" label={t('platters.startBlank')} onPress={() => startPlatter(null)} />
    </>
  );
}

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
