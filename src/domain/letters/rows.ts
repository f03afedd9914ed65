/** iOS draws a text as one bitmap, and a very tall one comes out blank. So a letter is drawn in rows. */
import { collectGraphemes } from "unicode-segmenter/grapheme";

const ROW_LIMITS = { units: 1_000, lines: 20 };

/** The first row of a text that needs several, and how much of the text it uses up. */
function firstRow(fitting: string, next: string) {
  const withNext = fitting + next;
  const sentenceEnd = Math.max(...[". ", "! ", "? "].map((mark) => withNext.lastIndexOf(mark))) + 1;
  const gap = [withNext.lastIndexOf("\n"), sentenceEnd, withNext.lastIndexOf(" ")].find(
    (at) => at > 0,
  );
  if (gap !== undefined) return { row: fitting.slice(0, gap), used: gap + 1 };
  // The last two may be the start of one character that goes on.
  const row = collectGraphemes(fitting).slice(0, -2).join("") || fitting;
  return { row, used: row.length };
}

/** Each row starts a new line, in place of the line break or space at which it was cut. */
export function letterRowsOf(body: string) {
  const rows: string[] = [];
  for (let rest = body; rest !== "";) {
    const fitting = rest.slice(0, ROW_LIMITS.units).split("\n", ROW_LIMITS.lines).join("\n");
    if (fitting === rest) return [...rows, rest];
    const { row, used } = firstRow(fitting, rest.charAt(fitting.length));
    rows.push(row);
    rest = rest.slice(used);
  }
  return rows;
}
