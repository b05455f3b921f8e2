import type { Catalog } from '@/domain/catalog';

import prepByFruitId from './fruitPrep.json';
import fruits from './fruits.json';
import regionalFruits from './regionalFruits.json';
import templates from './templates.json';

// TypeScript widens the enum values of a JSON import to string. The catalog's tests validate them.
export const bundledCatalog = { fruits, templates, regionalFruits, prepByFruitId } as Catalog;
