const ELLIPSIS = '…';
const BOLD_WIDTH_FACTOR = 1.06;
const DEFAULT_WIDTH_EM = 0.56;

/** Approximates Helvetica. Each line is then scaled to its estimate, so no font can overflow. */
const WIDTH_CLASSES: [pattern: RegExp, widthEm: number][] = [
  [/[\u0300-\u036f\u200b-\u200f\ufe0f]/, 0],
  [/[ijlíìîï'|]/, 0.24],
  [/[ ftIÍ.,:;!/\\[\]·]/, 0.29],
  [/[r\-()"“”]/, 0.35],
  [/[mwMW@%…—жмфшщыюЖМФШЩЫЮ]/, 0.83],
  [/[A-ZÀ-ÞΑ-ΩА-Я&]/, 0.68],
  [/[\u2600-\uffff]/, 1],
];

export interface Font {
  sizeMm: number;
  isBold?: boolean;
}

export function measureText(text: string, { sizeMm, isBold }: Font): number {
  const widthEm = [...text].reduce(
    (sum, character) =>
      sum + (WIDTH_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH_EM),
    0
  );
  return widthEm * sizeMm * (isBold ? BOLD_WIDTH_FACTOR : 1);
}

/** Returns the longest start of `text` that fits, which has at least one character. */
function takeFittingPrefix(text: string, font: Font, widthMm: number): string {
  let prefix = '';
  let remainingMm = widthMm;
  for (const character of text) {
    remainingMm -= measureText(character, font);
    if (remainingMm < 0 && prefix !== '') {
      break;
    }
    prefix += character;
  }
  return prefix;
}

/** Breaks at spaces, and inside a word that is wider than a line. */
export function wrapText(text: string, font: Font, widthMm: number): string[] {
  const lines: string[] = [];
  // XML allows neither control characters nor these two non-characters.
  let remainder = text.replace(/[^!-\ufffd]+/g, ' ').trim();
  while (remainder !== '') {
    const prefix = takeFittingPrefix(remainder, font, widthMm);
    const spaceIndex = prefix === remainder ? -1 : remainder.lastIndexOf(' ', prefix.length);
    const line = spaceIndex > 0 ? remainder.slice(0, spaceIndex) : prefix;
    lines.push(line);
    remainder = remainder.slice(line.length).trimStart();
  }
  return lines;
}

/** Like `wrapText`, but ends with an ellipsis when `text` needs more than `maxLineCount` lines. */
export function clampText(
  text: string,
  font: Font,
  widthMm: number,
  maxLineCount: number
): string[] {
  const lines = wrapText(text, font, widthMm);
  if (lines.length <= maxLineCount) {
    return lines;
  }
  const lastLineWidthMm = widthMm - measureText(ELLIPSIS, font);
  return lines
    .slice(0, maxLineCount)
    .map((line, index) =>
      index < maxLineCount - 1
        ? line
        : takeFittingPrefix(line, font, lastLineWidthMm).trimEnd() + ELLIPSIS
    );
}
