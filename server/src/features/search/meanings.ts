import { distance } from 'fastest-levenshtein';
import type { Db } from '../../core/db/database';
import { only, prepared } from '../../core/db/prepared';
import { startsWith } from '../../core/db/starts-with';
import { Refusal } from '../../core/refusal';
import { knownWords, searchedWords, soundOf, termOf } from './terms';

const mostWords = 40;

/** What one typed word may mean: these terms exactly, or any that start with the prefix. */
export interface Meaning {
  terms: string[];
  prefix?: string;
}

/** The sarees that have the meaning, as a subquery. */
export function sareesMeaning(db: Db, { terms, prefix }: Meaning) {
  const sarees = db.selectFrom('saree_terms').select('sareeId');
  if (prefix === undefined) return sarees.where('term', 'in', terms);
  const hasPrefix = startsWith('term', prefix);
  return sarees.where((eb) => (terms.length > 0 ? eb('term', 'in', terms).or(hasPrefix) : hasPrefix));
}

/** The first and last of the terms that a meaning finds. */
const selectEnds = prepared((db: Db, meaning: Meaning) => {
  const termAt = (end: 'asc' | 'desc') =>
    sareesMeaning(db, meaning).clearSelect().select('term').orderBy('term', end).limit(1);
  return db.selectNoFrom([termAt('asc').as('first'), termAt('desc').as('last')]);
});

async function nearestTerms(db: Db, sound: string): Promise<string[]> {
  const slips = sound.length >= 8 ? 2 : Number(sound.length >= 4);
  if (slips === 0 || /^\p{N}/u.test(sound)) return [];
  // People rarely get the first letter wrong.
  const [first = ''] = sound;
  const inShop = await db
    .selectFrom('search_words')
    .select('term')
    .where(startsWith('term', first))
    .execute();
  const letters = (word: string) => [...word].sort().join('');
  // Two letters swapped count as two edits, but are one slip.
  const isNear = (word: string) => distance(word, sound) <= (letters(word) === letters(sound) ? 2 : slips);
  return [...inShop.map(({ term }) => term), ...[...knownWords.keys()].map(soundOf)]
    .filter((word) => word.startsWith(first) && isNear(word))
    .map(termOf);
}

async function meaningOf(db: Db, word: string): Promise<Meaning> {
  // A whole word that we know means itself: "kala" is black, and not the start of Kalamkari.
  if (knownWords.has(word)) return { terms: [termOf(word)] };
  const begun =
    word.length < 3
      ? []
      : [...knownWords].filter(([known]) => known.startsWith(word)).map(([, term]) => term);
  const prefix = soundOf(word);
  // Usually the prefix covers the terms too, and one range is far cheaper than an `or`.
  const terms = [...new Set([termOf(word), ...begun])].filter((term) => !term.startsWith(prefix));
  const meaning = { terms, prefix };
  const { first, last } = only(await selectEnds(db, meaning));
  if (first === null) return { terms: [...new Set([termOf(word), ...(await nearestTerms(db, prefix))])] };
  // Most words are whole, and a single term is the quickest to look for.
  return first === last ? { terms: [first] } : meaning;
}

/** A saree must have every meaning. Typos are corrected only in a word that matches nothing as it stands. */
export async function meaningsOf(db: Db, typed: string): Promise<Meaning[]> {
  const words = [...new Set(searchedWords(typed))];
  if (words.length > mostWords)
    throw new Refusal('invalid', { field: 'q', problem: `must have at most ${mostWords} words` });
  return Promise.all(words.map((word) => meaningOf(db, word)));
}
