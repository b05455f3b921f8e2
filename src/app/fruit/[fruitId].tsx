import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FruitDetail } from '@/components/fruits/FruitDetail';
import { NotFoundScreen } from '@/components/shell/NotFoundState';
import { useCatalogSession } from '@/hooks/catalog';
import { useFruitsById } from '@/hooks/fruits';

export default function FruitScreen(): ReactNode {
  const { fruitId, zoneId } = useLocalSearchParams<{ fruitId: string; zoneId?: string }>();
  const fruit = useFruitsById().get(fruitId);
  const session = useCatalogSession(zoneId);

  return fruit ? <FruitDetail fruit={fruit} session={session} /> : <NotFoundScreen subject="fruit" />;
}
