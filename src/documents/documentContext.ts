import type { FruitsById } from '@/domain/fruit';
import type { Formatters } from '@/i18n/formatters';

export type DocumentContext = { fruitsById: FruitsById; formatters: Formatters };
