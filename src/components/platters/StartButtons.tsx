import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactNode } from 'react';

import { useStartPlatter } from '@/hooks/studioNavigation';

import { Button } from '../ui/Button';

export function StartButtons(): ReactNode {
  const startPlatter = useStartPlatter();
  return (
    <>
      <Button label={t('platters.fromTemplate')} onPress={() => router.navigate('/templates')} />
      <Button variant="secondary" label={t('platters.startBlank')} onPress={() => startPlatter(null)} />
    </>
  );
}
