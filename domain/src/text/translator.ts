import { createInstance } from 'i18next';

export type Dotted<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Key extends `${infer Counted}_${'zero' | 'one' | 'other'}`
      ? Counted
      : Key
    : `${Key}.${Dotted<Tree[Key]>}`;
}[keyof Tree & string];

// i18next would ask Intl.PluralRules, which Hermes lacks, and by which Hindi's zero is "one".
const pluralKeys = (key: string, count: number) => [
  `${key}_${['zero', 'one'][count] ?? 'other'}`,
  `${key}_other`,
  key,
];

type Values = Record<string, string | number>;

/** A `t` function over one tree of sentences. A key that is not in the tree fails the type check. */
export function translator<Tree extends object>(sentences: Tree, code = 'en') {
  const i18n = createInstance();
  void i18n.init({
    lng: code,
    resources: { [code]: { translation: sentences } },
    initAsync: false,
    showSupportNotice: false,
    // Sentences are never markup. But i18next would fill a blank that it finds inside an earlier value, so a value's
    // braces are hidden as NULs, which no text has.
    interpolation: { escape: (value) => value.replaceAll('{', '\0') },
  });
  const fill = (key: string, values: Values) =>
    i18n
      .t(typeof values.count === 'number' ? pluralKeys(key, values.count) : key, { replace: values })
      .replaceAll('\0', '{');
  // Most sentences have no blanks, and screens ask for them at every render.
  const whole: Record<string, string> = {};
  return (key: Dotted<Tree>, values?: Values): string =>
    values ? fill(key, values) : (whole[key] ??= fill(key, {}));
}
