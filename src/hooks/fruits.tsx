import { createContext, use, type ReactNode } from 'react';

import type { DocumentContext } from '@/documents/documentContext';
import { resolveFruits } from '@/domain/catalog';
import type { FruitsById } from '@/domain/fruit';
import { useServices } from '@/services/ServicesContext';

import { useFormatters } from './runtime';
import { useSeasonOverrides } from './seasonOverrides';
import { useSettings } from './settings';
import { useShopUnits } from './shopUnits';

const FruitsContext = createContext<FruitsById>(new Map());

export function FruitsProvider({ children }: { children: ReactNode }): ReactNode {
  const { catalog } = useServices();
  const { region } = useSettings();
  const seasonOverrides = useSeasonOverrides();
  const shopUnits = useShopUnits();

  const fruits = resolveFruits(catalog, { region, seasonOverrides, shopUnits });
  return <FruitsContext value={new Map(fruits.map((fruit) => [fruit.id, fruit]))}>{children}</FruitsContext>;
}

/** The catalog with the user's region, the season overrides and the shop units applied, in catalog order. */
export function useFruitsById(): FruitsById {
  return use(FruitsContext);
}

export function useDocumentContext(): DocumentContext {
  return { fruitsById: useFruitsById(), formatters: useFormatters() };
}
