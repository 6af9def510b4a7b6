import { moneyPartsOf, TOTAL_HINTS, TOTAL_WORDS } from '#core/ledger/words.js';
import { formatNumber, formatTzs } from '#core/money.js';
import { PART_COLORS } from '../look.js';
import { across, drawRule, INK } from './paper.js';
import { write } from './text.js';
import { WORDS } from './words.js';

// The first three make the balance. The rest account for what was withdrawn.
const SUMMARY_ROWS = {
  raisedTzs: '',
  withdrawnTzs: '−',
  pendingTzs: '−',
  availableTzs: '=',
  feesTzs: '',
  spentTzs: '',
  undocumentedTzs: '',
};
const FIGURE_WIDTH = 96;
const ROW_HEIGHT = 21;
const BAR_HEIGHT = 12;

export const drawHeading = (doc, y, heading) =>
  write(doc, heading, {
    ...across(doc),
    y,
    size: 11.5,
    bold: true,
    color: INK.navy,
  });

function drawFigures(doc, figures, style) {
  const { x, width } = across(doc);
  figures.forEach((figure, index) =>
    write(doc, figure, {
      ...style,
      x: x + width - 8 - (figures.length - index) * FIGURE_WIDTH,
      width: FIGURE_WIDTH,
      align: 'right',
      tabular: true,
    }),
  );
}

/** Each total at the opening and at the close. Gives the `y` below them. */
export function drawSummary(doc, top, { language, opening, closing }) {
  const words = WORDS[language];
  const { x, width } = across(doc);
  let y = drawHeading(doc, top, words.summary) + 5;
  drawFigures(doc, [words.opening, words.change, words.closing], {
    y: top + 3,
    size: 8.5,
    color: INK.muted,
  });

  for (const [field, sign] of Object.entries(SUMMARY_ROWS)) {
    const bold = field === 'availableTzs';
    if (bold) doc.rect(x, y, width, ROW_HEIGHT).fill(INK.page);
    drawRule(doc, y);
    const style = { y: y + 4.5, size: 10, bold, color: INK.text };
    write(doc, sign, { ...style, x: x + 9, width });
    write(doc, TOTAL_WORDS[field][language], { ...style, x: x + 24, width });
    const figures = [
      opening[field],
      closing[field] - opening[field],
      closing[field],
    ];
    drawFigures(doc, figures.map(formatNumber), style);
    y += ROW_HEIGHT;
  }
  drawRule(doc, y);
  return y;
}

function drawBar(doc, y, parts) {
  const { x, width } = across(doc);
  doc
    .save()
    .roundedRect(x, y, width, BAR_HEIGHT, BAR_HEIGHT / 2)
    .clip();
  doc.rect(x, y, width, BAR_HEIGHT).fill(INK.border);
  let left = x;
  for (const { field, share } of parts.filter(part => part.share > 0)) {
    doc.rect(left, y, share * width, BAR_HEIGHT).fill(PART_COLORS[field]);
    left += share * width;
  }
  doc.restore();
  return y + BAR_HEIGHT;
}

/** One bar of all that was collected, and what each part means. Gives the `y` below them. */
export function drawWhereItIs(doc, top, { language, closing }) {
  const { x, width } = across(doc);
  const parts = moneyPartsOf(closing);
  let y = drawHeading(doc, top, WORDS[language].whereItIs);
  y = drawBar(doc, y + 6, parts) + 10;

  const ahead = {
    field: 'spentAheadTzs',
    words: TOTAL_WORDS.spentAheadTzs,
    amountTzs: closing.spentAheadTzs,
  };
  for (const { field, words, amountTzs } of ahead.amountTzs > 0
    ? [...parts, ahead]
    : parts) {
    if (PART_COLORS[field])
      doc.circle(x + 12, y + 6.5, 4).fill(PART_COLORS[field]);
    const style = { y, width, size: 10, color: INK.text };
    write(doc, words[language], { ...style, x: x + 24 });
    write(doc, TOTAL_HINTS[field][language], {
      ...style,
      x: x + 164,
      y: y + 1.5,
      size: 8.5,
      color: INK.muted,
    });
    write(doc, formatTzs(amountTzs), {
      ...style,
      x: x - 8,
      align: 'right',
      bold: true,
      tabular: true,
    });
    y += 18;
  }
  return y;
}
