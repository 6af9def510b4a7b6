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

const PLAIN_WORDS = /^[A-WYZa-wyz\d ,.×…]*$/;
const LINE_HEIGHT = 1.4;
const SHARE_OF_SLACK = { left: 0, center: 0.5, right: 1 };

const graphemes = new Intl.Segmenter();

export function registerFonts(doc) {
  for (const [name, file] of Object.entries(FONTS))
    doc.registerFont(name, file);
}

function featuresFor(text, { tabular }) {
  // Given no features, PDFKit remembers each word's shape, which a long statement needs.
  if (!tabular && PLAIN_WORDS.test(text)) return undefined;
  // Inter would turn "->" into an arrow and "2x3" into "2×3". Text is printed as it was typed.
  return { calt: false, tnum: Boolean(tabular) };
}

/** A line, measured, as the runs that each take one font. */
function setLine(doc, line, style) {
  const runs = line
    .trimEnd()
    .split(BEYOND_INTER)
    .flatMap((text, index) => {
      if (!text) return [];
      const inter = style.bold ? 'bold' : 'regular';
      const other = ARABIC.test(text) ? 'arabic' : 'emoji';
      const font = index % 2 === 0 ? inter : other;
      const features = featuresFor(text, style);
      return {
        text,
        font,
        width: doc.font(font, style.size).widthOfString(text, { features }),
      };
    });
  return { runs, width: runs.reduce((sum, { width }) => sum + width, 0) };
}

function setParagraph(doc, text, style) {
  const whole = setLine(doc, text, style);
  if (whole.width <= style.width) return [whole];

  const fits = line => setLine(doc, line, style).width <= style.width;
  const lettersOf = word =>
    Array.from(graphemes.segment(word), ({ segment }) => segment);
  const pieces = text
    .split(/(?<= )/)
    .flatMap(word => (fits(word) ? word : lettersOf(word)));
  const lines = [''];
  for (const piece of pieces) {
    if (fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
    else lines.push(piece);
  }
  return lines.map(line => setLine(doc, line, style));
}

export const heightOf = (doc, text, style) =>
  setParagraph(doc, text, style).length * style.size * LINE_HEIGHT;

/**
 * Writes a paragraph, and gives the `y` below it. It is made smaller to fit `mostLines`.
 *
 * @param {{x: number, y: number, width: number, size: number, color: string, bold?: boolean,
 *   tabular?: boolean, align?: 'left' | 'center' | 'right', mostLines?: number}} style
 */
export function write(doc, text, style) {
  const { size, width, color, align = 'left' } = style;
  const lines = setParagraph(doc, text, style);
  if (lines.length > style.mostLines)
    return write(doc, text, { ...style, size: size * 0.85 });

  let { y } = style;
  doc.fillColor(color);
  for (const line of lines) {
    let x = style.x + (width - line.width) * SHARE_OF_SLACK[align];
    for (const run of line.runs) {
      doc.font(run.font, size).text(run.text, x, y + size, {
        features: featuresFor(run.text, style),
        baseline: 'alphabetic',
        lineBreak: false,
      });
      x += run.width;
    }
    y += size * LINE_HEIGHT;
  }
  return y;
}
