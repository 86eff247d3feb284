import { fabrics, occasions, type Fabric, type Occasion } from '@home-saree/domain/rules/sarees';
import { LRUCache } from 'lru-cache';
import { isColourWord, termOf, wordsOf } from '../../search';
import { metresIn } from './cell-values';

const termsOf = (words: string) => new Set(wordsOf(words).map(termOf));
const fabricByTerm = new Map(fabrics.filter((each) => each !== 'other').map((each) => [termOf(each), each]));
const imitations = termsOf('art artificial faux poly synthetic');
const otherFabrics = termsOf('crepe satin rayon polyester viscose modal velvet nylon lycra');
const silkWeaves = termsOf('kanjivaram banarasi tussar mysore paithani patola katan uppada dupion');
const cottonWeaves = termsOf('khadi mul mulmul malmal tant kasavu');
const otherWeaves = termsOf(
  'chanderi bandhani ikat leheriya pochampally jamdani kalamkari ajrakh maheshwari gadwal kota bhagalpuri kuppadam sambalpuri',
);
const qualities = termsOf('pure soft semi raw tissue handloom blend');

/** What follows "Fabric:" or the like in a description. */
export function labelled(description: string, label: 'fabric|material' | 'colou?r'): string {
  const pattern = new RegExp(`(?<!blouse )\\b(?:${label})\\s*[:–-]\\s*([^\\n,.|–]{1,100})`, 'i');
  return pattern.exec(description)?.[1] ?? '';
}

/** In a mix, the cloth that gives the look wins: organza silk is organza. Art silk is not silk. */
export function fabricIn(text: string): Fabric | undefined {
  const terms = wordsOf(text).map(termOf);
  const named = terms.flatMap((term, index) => {
    const fabric = fabricByTerm.get(term);
    return fabric === 'silk' && imitations.has(terms[index - 1] ?? '') ? 'other' : (fabric ?? []);
  });
  const fabric = named.find((each) => each !== 'silk' && each !== 'cotton' && each !== 'other') ?? named[0];
  if (fabric) return fabric;
  if (terms.some((term) => otherFabrics.has(term))) return 'other';
  if (terms.some((term) => cottonWeaves.has(term))) return 'cotton';
  return terms.some((term) => silkWeaves.has(term)) ? 'silk' : undefined;
}

const typedWords = (text: string) => text.match(/[\p{L}\p{M}]+|[&|,(]/gu) ?? [];
const plainWords = new LRUCache<string, string>({
  max: 5_000,
  memoMethod: (typed) => wordsOf(typed)[0] ?? '',
});
const plain = (typed: string) => plainWords.memo(typed);
const clothTerms = new Set(
  [fabricByTerm.keys(), otherFabrics, silkWeaves, cottonWeaves, otherWeaves].flatMap((terms) => [...terms]),
);

/** The seller's first run of words about the cloth, such as "Banarasi Soft Semi Katan Silk". */
export function weaveIn(name: string): string | undefined {
  let [run, isCloth]: [string[], boolean] = [[], false];
  for (const word of typedWords(name)) {
    const term = termOf(plain(word));
    if (clothTerms.has(term) || qualities.has(term) || imitations.has(term)) {
      run.push(word);
      isCloth ||= clothTerms.has(term);
    } else if (isCloth) break;
    else run = [];
  }
  return isCloth ? run.join(' ') : undefined;
}

const tints =
  /^(light|dark|deep|pale|pastel|baby|royal|sky|sea|bottle|parrot|peacock|pista|dusty|midnight|off|hot|onion|powder)$/i;
const trimmings = /^(zari|jari|border|pallu|blouse|butta|butti|motifs?|work|embroidery)$/i;

/** The first run of colour words that is not about a trimming: "Sea Green & Navy Blue", but not "Golden Zari". */
export function colourIn(text: string): string | undefined {
  const words = typedWords(text);
  const isColour = (word = '') => isColourWord(plain(word)) || /^multi(colou?r(ed)?)?$/i.test(word);
  const startsColour = (at: number) =>
    isColour(words[at]) || (tints.test(words[at] ?? '') && isColour(words[at + 1]));
  for (let start = 0; start < words.length; start += 1) {
    if (!startsColour(start)) continue;
    let end = start + 1;
    while (startsColour(end) || (/^(&|and)$/i.test(words[end] ?? '') && startsColour(end + 1))) end += 1;
    if (!trimmings.test(words[end] ?? ''))
      return words
        .slice(start, end)
        .join(' ')
        .replace(/^./, (first) => first.toUpperCase());
    start = end;
  }
  return undefined;
}

// "Work" alone is as often embroidery, so in running text it needs its "wear".
const occasionWords: Record<Occasion, RegExp> = {
  wedding:
    /\b(weddings?|bridal|brides?|marriages?|receptions?|shaadi|muhurt\w+|engagements?)\b|शादी|विवाह|திருமண|கல்யாண/i,
  festival:
    /\b(festiv\w+|party(wear)?|parties|traditional|puja|pooja|diwali|pongal|onam|navratri)\b|त्योहार|பண்டிகை/i,
  office: /\b(office(wear)?|work ?wear|formal)\b|(^|[,;/|] ?)work($|[,;/|])|ऑफिस|அலுவலக/i,
  everyday: /\b(every ?day|daily(wear)?|casual)\b|रोज़|தினசரி/i,
};

export function occasionsIn(text: string): Occasion[] | undefined {
  const found = occasions.filter((occasion) => occasionWords[occasion].test(text));
  return found.length > 0 ? found : undefined;
}

const measurement = /(?<![\d.])\d{1,3}(?:\.\d{1,2})?\s*(?:m|mtrs?|mts?|met(?:re|er)s?|yards?|yds?|cms?)\b/gi;

/** The first measurement long enough to be a saree, which a width or a blouse piece never is. */
export function lengthIn(text: string): number | undefined {
  // "Six yards" is also just a name for a saree, so yards count only where nothing else is given.
  const found = (text.match(measurement) ?? []).sort((a, b) => Number(/y/i.test(a)) - Number(/y/i.test(b)));
  return found
    .map((each) => metresIn(each))
    .find((metres) => metres !== undefined && metres >= 4 && metres <= 12);
}

export function blouseIn(text: string): boolean | undefined {
  if (/\b(without|no|w\/o) (a )?blouse|blouse( piece)?\s*(:\s*no\b|(is )?not included)/i.test(text))
    return false;
  return /\bwith (\w+ ){0,3}blouse|blouse (piece|length|included)/i.test(text) ? true : undefined;
}
