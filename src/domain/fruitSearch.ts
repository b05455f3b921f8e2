import type { Fruit } from './fruit';
import { normalizeSearchText } from './search';

type NameMatcher = (nameWords: string[], queryWords: string[]) => boolean;

/** From the best match to the weakest. Joining the words makes "dragonfruit" match "dragon fruit". */
const NAME_MATCHERS: NameMatcher[] = [
  (nameWords, queryWords) => nameWords.join('') === queryWords.join(''),
  (nameWords, queryWords) => queryWords.every((queryWord) => nameWords.includes(queryWord)),
  (nameWords, queryWords) => nameWords.join('').startsWith(queryWords.join('')),
  (nameWords, queryWords) => queryWords.every((queryWord) => nameWords.some((word) => word.startsWith(queryWord))),
  (nameWords, queryWords) => nameWords.some((word) => word.includes(queryWords.join(''))),
];

function splitWords(text: string): string[] {
  return normalizeSearchText(text).split(/[ -]/).filter(Boolean);
}

/** Returns the singular and the plurals of an English fruit name. A partly typed query cannot be inflected. */
function inflectName(name: string): string[] {
  const singular = name
    .replace(/ies$/, 'y')
    .replace(/(ch|o)es$/, '$1')
    .replace(/s$/, '');
  const esPlural = singular.replace(/y$/, 'ies').replace(/(ch|o)$/, '$1es');
  return [...new Set([singular, `${singular}s`, esPlural])];
}

/** The catalog's names never change, so each is inflected and normalized once and not at every keystroke. */
const formsByName = new Map<string, string[][]>();

function getNameForms(name: string): string[][] {
  const forms = formsByName.get(name) ?? inflectName(name).map(splitWords);
  formsByName.set(name, forms);
  return forms;
}

/** Returns the index of the first matcher that accepts one of `names`, or Infinity when none does. */
function rankNames(names: string[], queryWords: string[]): number {
  const nameForms = names.flatMap(getNameForms);
  const matcherIndex = NAME_MATCHERS.findIndex((isMatch) => nameForms.some((words) => isMatch(words, queryWords)));
  return matcherIndex === -1 ? Infinity : matcherIndex;
}

function rankFruit({ name, aliases }: Fruit, queryWords: string[]): number {
  return Math.min(rankNames([name], queryWords), NAME_MATCHERS.length + rankNames(aliases, queryWords));
}

/** Returns the fruits that match `query`, best match first. Any match of a name ranks above a match of an alias. */
export function searchFruits(fruits: Fruit[], query: string): Fruit[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return fruits;

  return fruits
    .map((fruit) => ({ fruit, rank: rankFruit(fruit, queryWords) }))
    .filter(({ rank }) => Number.isFinite(rank))
    .sort((first, second) => first.rank - second.rank)
    .map(({ fruit }) => fruit);
}
