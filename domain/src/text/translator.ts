import { createInstance } from 'i18next';

type Dotted<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Key extends `${infer Counted}_${'zero' | 'one' | 'other'}`
      ? Counted
      : Key
    : `${Key}.${Dotted<Tree[Key]>}`;
}[keyof Tree & string];

/** A `t` function over one tree of sentences. A key that is not in the tree fails the type check. */
export function translator<Tree extends object>(english: Tree) {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    showSupportNotice: false,
    // Sentences are never treated as markup, so nothing needs escaping.
    interpolation: { escapeValue: false },
  });
  return (key: Dotted<Tree>, values: Record<string, string | number> = {}): string =>
    i18n.t(key as string, {
      replace: values,
      count: typeof values.count === 'number' ? values.count : undefined,
    });
}
