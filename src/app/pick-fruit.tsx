import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';

import { FruitCatalog } from '@/components/fruits/FruitCatalog';
import { NotFoundScreen } from '@/components/shell/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { sortByPairing } from '@/domain/fruitFilter';
import { getFruitIds } from '@/domain/zones';
import { useCatalogSession } from '@/hooks/catalog';
import { useFruitsById } from '@/hooks/fruits';
import { navigateBack } from '@/hooks/navigation';
import { useRuntime } from '@/hooks/runtime';

export default function PickFruitScreen(): ReactNode {
  const { zoneId } = useLocalSearchParams<{ zoneId?: string }>();
  const { draftStore } = useRuntime();
  const fruitsById = useFruitsById();
  const session = useCatalogSession(zoneId);
  // Read once, so that the grid keeps its order while the screen closes after a pick.
  const [ringFruitIds] = useState(() => getFruitIds(draftStore.getState().draft?.zones ?? []));
  if (session.mode !== 'picking') return <NotFoundScreen subject="platter" />;

  return (
    <Screen>
      <ScreenHeader title={t('fruits.pickTitle')} onBack={navigateBack} />
      <FruitCatalog fruits={sortByPairing([...fruitsById.values()], ringFruitIds, session.month)} session={session} />
    </Screen>
  );
}
