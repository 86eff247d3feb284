import { distance } from 'fastest-levenshtein';
import type { Db } from '../../core/db/database';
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
  if (!prefix) return sarees.where('term', 'in', terms);
  // Usually the prefix covers the terms too, and one range is far cheaper than an `or`.
  const others = terms.filter((term) => !term.startsWith(prefix));
  const hasPrefix = startsWith('term', prefix);
  return sarees.where((eb) => (others.length > 0 ? eb('term', 'in', others).or(hasPrefix) : hasPrefix));
}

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
  const meaning = { terms: [...new Set([termOf(word), ...begun])], prefix: soundOf(word) };
  const termAt = async (end: 'asc' | 'desc') =>
    (await sareesMeaning(db, meaning).select('term').orderBy('term', end).limit(1).executeTakeFirst())?.term;
  const first = await termAt('asc');
  if (first === undefined)
    return { terms: [...new Set([termOf(word), ...(await nearestTerms(db, meaning.prefix))])] };
  // Most words are whole, and a single term is the quickest to look for.
  return first === (await termAt('desc')) ? { terms: [first] } : meaning;
}

/** A saree must have every meaning. Typos are corrected only in a word that matches nothing as it stands. */
export async function meaningsOf(db: Db, typed: string): Promise<Meaning[]> {
  const words = [...new Set(searchedWords(typed))];
  if (words.length > mostWords)
    throw new Refusal('invalid', { field: 'q', problem: `must have at most ${mostWords} words` });
  return Promise.all(words.map((word) => meaningOf(db, word)));
}
