import type { en } from './en';

type Reworded<Tree> = { [Key in keyof Tree]: Tree[Key] extends string ? string : Reworded<Tree[Key]> };

export type Sentences = Reworded<typeof en>;

/** What a language's file holds. A sentence too few or too many fails the type check. */
export interface Translation {
  sentences: Sentences;
  /** From Sunday, and from January. */
  calendar: Record<'weekdays' | 'weekdaysShort' | 'months' | 'monthsShort', string[]>;
  /** For scripts/subset-fonts.ts: a Google font that has Latin letters too, and a Unicode script. */
  font: { family: string; script: string };
  /** iOS shows this when it asks for her location. */
  locationReason: string;
}
