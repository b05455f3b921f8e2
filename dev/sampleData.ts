import { bundledCatalog } from '@/catalog/bundledCatalog';
import type { StoredShopUnit, UserData } from '@/domain/backup';
import { createDesignFromTemplate } from '@/domain/designs';
import type { Platter, Template } from '@/domain/platter';
import { splitSharesEvenly } from '@/domain/shares';
import { buildShoppingList } from '@/domain/shopping/consolidation';
import { setItemChecked, setItemQuantity } from '@/domain/shopping/items';
import type { ShoppingList } from '@/domain/shopping/shoppingList';
import { addTextItem } from '@/domain/shopping/textItems';

import type { SampleName } from './devOptions';

const MS_PER_DAY = 86_400_000;
const [BRUNCH, PICNIC, HOLIDAY, WEDDING] = bundledCatalog.templates;
const FRUITS_BY_ID = new Map(bundledCatalog.fruits.map((fruit) => [fruit.id, fruit]));
const SETTINGS = { defaultGuestCount: 24, units: 'metric', region: 'north-america' } as const;

const EXTREME_NAME = 'Annual Wollongong Wholesalers’ Midsummer Gala and Awards Day';
const EXTREME_FRUIT_IDS =
  'watermelon passion-fruit pineapple blackberry cantaloupe pomegranate green-grape blood-orange honeydew strawberry persimmon dragon-fruit'.split(
    ' ',
  );

/** Ids are deterministic, so that loading a sample again adds no records. */
function createIdGenerator(prefix: string): () => string {
  let idCount = 0;
  return () => `${prefix}-${++idCount}`;
}

function buildPlatter(id: string, template: Template, timestamp: string, overrides: Partial<Platter>): Platter {
  const design = createDesignFromTemplate(template, SETTINGS, createIdGenerator(id));
  return {
    ...design,
    id,
    isFavorite: false,
    createdAt: timestamp,
    updatedAt: timestamp,
    modifiedAt: timestamp,
    ...overrides,
  };
}

type ListOptions = { name: string; platters: Platter[]; createdAt: string; checkedCount: number };

function buildList(id: string, { checkedCount, ...listOptions }: ListOptions): ShoppingList {
  const list = buildShoppingList(listOptions, { fruitsById: FRUITS_BY_ID, generateId: createIdGenerator(id) });
  const firstCheckedIndex = list.items.length - checkedCount;
  return { ...list, id, items: list.items.map((item, index) => setItemChecked(item, index >= firstCheckedIndex)) };
}

function setManualQuantity(list: ShoppingList, itemIndex: number, quantityUnits: number): ShoppingList {
  return {
    ...list,
    items: list.items.map((item, index) => (index === itemIndex ? setItemQuantity(item, quantityUnits) : item)),
  };
}

type GetTimestamp = (ageInDays: number) => string;

function buildEverydaySample(getTimestamp: GetTimestamp): UserData {
  const brunch = buildPlatter('brunch', BRUNCH, getTimestamp(0), { isFavorite: true });
  const wedding = buildPlatter('wedding', WEDDING, getTimestamp(1), {
    isFavorite: true,
    guestCount: 180,
    eventMonth: 9,
  });
  const picnic = buildPlatter('picnic', PICNIC, getTimestamp(16), { guestCount: 8 });
  const holiday = buildPlatter('holiday', HOLIDAY, getTimestamp(40), { guestCount: 40 });
  const weekendList = buildList('weekend', {
    name: 'Weekend shop',
    platters: [brunch, picnic],
    createdAt: getTimestamp(0),
    checkedCount: 7,
  });

  return {
    settings: { ...SETTINGS, modifiedAt: getTimestamp(40) },
    shopUnits: [],
    platters: [brunch, wedding, picnic, holiday],
    shoppingLists: [
      setManualQuantity(weekendList, 2, 5),
      buildList('order', {
        name: 'Wedding order',
        platters: [{ ...wedding, guestCount: 150 }],
        createdAt: getTimestamp(5),
        checkedCount: 0,
      }),
      buildList('finished', {
        name: 'Open house',
        platters: [holiday],
        createdAt: getTimestamp(38),
        checkedCount: holiday.zones.length,
      }),
    ],
  };
}

/** The everyday sample plus the largest values that the app accepts, with prices. */
function buildExtremeSample(getTimestamp: GetTimestamp): UserData {
  const sample = buildEverydaySample((ageInDays) => getTimestamp(ageInDays + 1));
  const timestamp = getTimestamp(0);
  const zones = splitSharesEvenly(EXTREME_FRUIT_IDS.length).map((sharePct, index) => ({
    fruitId: EXTREME_FRUIT_IDS[index],
    sharePct,
  }));
  const gala = buildPlatter('gala', { ...WEDDING, zones }, timestamp, {
    name: EXTREME_NAME,
    guestCount: 500,
    units: 'imperial',
    portionPct: 200,
    eventMonth: 9,
  });
  const deletedPlatter = buildPlatter('deleted', PICNIC, timestamp, { name: 'Staff lunch' });
  const galaList = buildList('gala', {
    name: EXTREME_NAME,
    platters: [gala, deletedPlatter],
    createdAt: timestamp,
    checkedCount: 2,
  });

  const shopUnits = bundledCatalog.fruits
    .slice(0, 30)
    .map(({ id: fruitId, unitLabel, unitWeightG }): StoredShopUnit => ({
      fruitId,
      unitLabel,
      unitWeightG,
      price: { amountMinor: 349, currencyCode: 'USD' },
      modifiedAt: timestamp,
    }));
  return {
    ...sample,
    shopUnits,
    platters: [gala, ...sample.platters],
    shoppingLists: [
      addTextItem(setManualQuantity(galaList, 1, 9999), { id: 'gala-skewers', name: 'Bamboo skewers' }),
      ...sample.shoppingLists,
    ],
  };
}

export function buildSampleData(sampleName: SampleName, today: Date): UserData {
  const startOfTodayMs = new Date(today).setHours(0, 0, 0, 0);
  const getTimestamp: GetTimestamp = (ageInDays) => new Date(startOfTodayMs - ageInDays * MS_PER_DAY).toISOString();
  return sampleName === 'everyday' ? buildEverydaySample(getTimestamp) : buildExtremeSample(getTimestamp);
}
