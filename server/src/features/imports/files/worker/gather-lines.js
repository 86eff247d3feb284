import { Declined } from './declined.js';

const partChars = 200_000;
// The headings are looked for in the first part, and some lines may come above them.
const firstLines = 100;
// Far past what any field takes, so a cell that is cut here is still too long.
const cellChars = 200_000;

/** Keeps the rows that have something in them, as JSON in parts that are each quick to parse and to store. */
export function gatherLines(limits) {
  const parts = [];
  let [lines, chars, count] = [[], 0, 0];
  function endPart() {
    if (lines.length > 0) parts.push(`[${lines}]`);
    [lines, chars] = [[], 0];
  }
  return {
    add(row, texts) {
      const last = texts.findLastIndex((text) => text.trim());
      if (last < 0) return;
      if (last >= limits.columns) throw new Declined('tooManyColumns');
      if (++count > limits.rows + firstLines) throw new Declined('tooManyRows');
      const cells = texts.slice(0, limits.columns).map((text) => text.trim().slice(0, cellChars));
      lines.push(JSON.stringify({ row, cells }));
      chars += lines.at(-1).length;
      if (chars > partChars && count >= firstLines) endPart();
    },
    finish() {
      endPart();
      return { parts, count };
    },
  };
}
