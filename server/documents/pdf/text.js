import { readFileSync } from 'node:fs';

const read = name =>
  readFileSync(new URL(`fonts/${name}.ttf`, import.meta.url));

const FONTS = {
  regular: read('Inter-Regular'),
  bold: read('Inter-Bold'),
  emoji: read('NotoEmoji-Regular'),
  arabic: read('NotoSansArabic-Regular'),
};

// PDFKit sets a text in one font, so what Inter lacks is cut out and set in another.
const BEYOND_INTER =
  /((?:\p{RGI_Emoji}|[\p{Extended_Pictographic}--[©®™]]\ufe0f?)+|\p{scx=Arabic}+(?: \p{scx=Arabic}+)*)/v;
const ARABIC = /^\p{scx=Arabic}/u;

// Inter would turn "->" into an arrow and "2x3" into "2×3". Text is printed as it was typed.
const AS_TYPED = { calt: false };
const TABULAR = { ...AS_TYPED, tnum: true };
const LINE_HEIGHT = 1.4;
const SHARE_OF_SLACK = { left: 0, center: 0.5, right: 1 };

const graphemes = new Intl.Segmenter();

export function registerFonts(doc) {
  for (const [name, file] of Object.entries(FONTS))
    doc.registerFont(name, file);
}

/** The pieces of a line that each take one font, measured. */
function runsOf(doc, line, { size, bold, tabular }) {
  return line.split(BEYOND_INTER).flatMap((text, index) => {
    if (!text) return [];
    const inter = bold ? 'bold' : 'regular';
    const other = ARABIC.test(text) ? 'arabic' : 'emoji';
    const font = index % 2 === 0 ? inter : other;
    const features = () => ({ ...(tabular ? TABULAR : AS_TYPED) });
    const width = doc
      .font(font, size)
      .widthOfString(text, { features: features() });
    return { text, font, width, features: features() };
  });
}

const widthOf = runs => runs.reduce((sum, { width }) => sum + width, 0);

function wrap(doc, text, style) {
  const fits = line =>
    widthOf(runsOf(doc, line.trimEnd(), style)) <= style.width;
  if (fits(text)) return [text];

  const pieces = text
    .split(/(?<= )/)
    .flatMap(word =>
      fits(word)
        ? word
        : Array.from(graphemes.segment(word), ({ segment }) => segment),
    );
  const lines = [''];
  for (const piece of pieces) {
    if (fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
    else lines.push(piece);
  }
  return lines.map(line => line.trimEnd());
}

export const heightOf = (doc, text, style) =>
  wrap(doc, text, style).length * style.size * LINE_HEIGHT;

/**
 * Writes a paragraph, and gives the `y` below it.
 *
 * @param {{x: number, y: number, width: number, size: number, color: string, bold?: boolean,
 *   tabular?: boolean, align?: 'left' | 'center' | 'right'}} style
 */
export function write(doc, text, style) {
  const { size, width, color, align = 'left' } = style;
  let { y } = style;
  doc.fillColor(color);
  for (const line of wrap(doc, text, style)) {
    const runs = runsOf(doc, line, style);
    let x = style.x + (width - widthOf(runs)) * SHARE_OF_SLACK[align];
    for (const run of runs) {
      doc.font(run.font, size).text(run.text, x, y + size, {
        features: run.features,
        baseline: 'alphabetic',
        lineBreak: false,
      });
      x += run.width;
    }
    y += size * LINE_HEIGHT;
  }
  return y;
}
