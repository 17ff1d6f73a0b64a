/** Shorter words, such as `c3` or `40`, occur in most codes by chance. */
const PART_OF_A_CODE = /^[0-9a-f:-]{5,}$/;

type Texts = readonly (string | undefined)[];

interface SearchFields<T> {
  words(item: T): Texts;
  /** MD5s, MACs and dates. */
  codes(item: T): Texts;
}

/** Makes a search for the items that hold every word of a query, in any order and letter case. */
export function createSearch<T extends object>(
  fields: SearchFields<T>,
): (items: readonly T[], query: string) => readonly T[] {
  const wordsOf = cachedText(fields.words);
  const codesOf = cachedText(fields.codes);
  const narrow = (items: readonly T[], word: string): readonly T[] => {
    const maybeCode = PART_OF_A_CODE.test(word);
    return items.filter(
      (item) => wordsOf(item).includes(word) || (maybeCode && codesOf(item).includes(word)),
    );
  };

  return (items, query) => {
    const words: string[] = query.toLowerCase().match(/\S+/g) ?? [];
    return words.reduce(narrow, items);
  };
}

/** A stored record never changes in place, so its text is built once. */
function cachedText<T extends object>(textsOf: (item: T) => Texts): (item: T) => string {
  const cache = new WeakMap<T, string>();
  return (item) => {
    let text = cache.get(item);
    if (text === undefined) cache.set(item, (text = textsOf(item).join(' ').toLowerCase()));
    return text;
  };
}
