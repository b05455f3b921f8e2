import { t } from 'i18next';
import type { ReactNode } from 'react';

import { FruitCatalog } from '@/components/fruits/FruitCatalog';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCatalogSession } from '@/hooks/catalog';
import { useFruitsById } from '@/hooks/fruits';

export default function FruitsScreen(): ReactNode {
  const fruitsById = useFruitsById();
  const session = useCatalogSession();

  return (
    <Screen isInTabs>
      <ScreenHeader title={t('tabs.fruits')} />
      <FruitCatalog fruits={[...fruitsById.values()]} session={session} />
    </Screen>
  );
}
