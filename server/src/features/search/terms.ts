import { colourFamilies, type ColourFamily } from '@home-saree/domain/rules/sarees';
import { LRUCache } from 'lru-cache';
import { fillers, shades, synonyms } from './vocabulary';

const longestWord = 40;

export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\p{Cf}]/gu, '');
  // Vowel signs are marks, and Hindi and Tamil words fall apart without them.
  return (plain.match(/\p{N}+|[\p{L}\p{M}]+/gu) ?? []).map((word) =>
    word.length > longestWord ? [...word].slice(0, longestWord).join('') : word,
  );
}

// An import asks for the same few hundred words many thousands of times.
const sounds = new LRUCache<string, string>({
  max: 5_000,
  memoMethod: (word) =>
    word
      .replace(/ee/g, 'i')
      .replace(/oo/g, 'u')
      .replace(/w/g, 'v')
      .replace(/(?<=[bdgjkt])h/g, '')
      .replace(/([a-z])\1+/g, '$1'),
});

/** Evens out the ways of writing one sound in Latin letters: Kanjeevaram and Kanjivaram, Ikkat and Ikat. */
export const soundOf = (word: string): string => sounds.memo(word);

/** Each known spelling, with the term that stands for it in the index. */
export const knownWords = new Map(
  synonyms.map(wordsOf).flatMap((words) => words.map((word) => [word, soundOf(words[0] ?? word)] as const)),
);
const termsBySound = new Map([...knownWords].map(([word, term]) => [soundOf(word), term]));
const fillerWords = new Set(wordsOf(fillers));

export function termOf(word: string): string {
  const sound = soundOf(word);
  return termsBySound.get(sound) ?? sound;
}

export const searchedWords = (text: string) => wordsOf(text).filter((word) => !fillerWords.has(word));

/** It has a character that no word has, so typing cannot reach it. */
export const colourTerm = (family: ColourFamily) => `#${family}`;

const familyTerms = colourFamilies.map((family) => ({
  family,
  terms: wordsOf(`${family} ${shades[family]}`).map(termOf),
}));

const colourWords = new Set(familyTerms.flatMap(({ terms }) => terms));

/** Whether a word, as `wordsOf` gives it, names a colour or a shade. */
export const isColourWord = (word: string) => colourWords.has(knownWords.get(word) ?? soundOf(word));

export interface Searchable {
  sku: string;
  name: string;
  fabric: string;
  weave: string;
  colour: string;
  occasions: string[];
}

export function termsOfSaree({ sku, name, fabric, weave, colour, occasions }: Searchable): string[] {
  const colourTerms = wordsOf(colour).map(termOf);
  const families = familyTerms
    .filter(({ terms }) => terms.some((term) => colourTerms.includes(term)))
    .map(({ family }) => family);
  const words = searchedWords([sku, name, fabric, weave, colour, ...occasions, ...families].join(' '));
  // Its own spelling too, so that every start of a word in its name finds it.
  return [...new Set([...words.map(termOf), ...words.map(soundOf), ...families.map(colourTerm)])];
}
