import { ENTRY_WORDS } from '#core/ledger/words.js';
import { formatNumber } from '#core/money.js';
import { tidyLine } from '#core/text.js';
import { formatDate } from '../look.js';
import { across, drawRule, INK, MARGIN } from './paper.js';
import { heightOf, write } from './text.js';
import { WORDS } from './words.js';

// Tabular figures would make a long statement several times slower to set.
const COLUMNS = {
  seq: { x: MARGIN + 8, width: 52 },
  date: { x: MARGIN + 62, width: 64 },
  what: { x: MARGIN + 130, width: 220 },
  amount: { x: MARGIN + 352, width: 80, align: 'right' },
  balance: { x: MARGIN + 435, width: 80, align: 'right' },
};
const NOTE = { ...COLUMNS.what, size: 8.5, color: INK.link };
const ROW_HEIGHT = 19;
const FOOTER_HEIGHT = 52;

/** The `y` at which something this tall can be drawn, which may be on a new page. */
export function roomFor(doc, y, height) {
  if (y + height <= doc.page.height - FOOTER_HEIGHT) return y;
  doc.addPage();
  return MARGIN;
}

function drawCells(doc, y, cells, color) {
  for (const [name, column] of Object.entries(COLUMNS))
    write(doc, cells[name], { ...column, y: y + 4, size: 9, color });
  return y + ROW_HEIGHT;
}

function drawHeader(doc, y, language) {
  const { x, width } = across(doc);
  doc.rect(x, y, width, ROW_HEIGHT).fill(INK.page);
  return drawCells(doc, y, WORDS[language].columns, INK.muted);
}

const cellsOf = (line, language) => ({
  seq: line.count > 1 ? `${line.seq}…` : String(line.seq),
  date: formatDate(line.date, language),
  what:
    ENTRY_WORDS[line.type][language] +
    (line.count > 1 ? ` × ${formatNumber(line.count)}` : ''),
  amount: formatNumber(line.amountTzs),
  balance: formatNumber(line.balanceTzs),
});

/** The period's entries, over as many pages as they need. Gives the `y` below them. */
export function drawLines(doc, top, { language, lines }) {
  let y = drawHeader(doc, top, language);
  for (const line of lines) {
    const note = tidyLine(line.note ?? '');
    const height = ROW_HEIGHT + (note ? heightOf(doc, note, NOTE) : 0);
    if (roomFor(doc, y, height) !== y) y = drawHeader(doc, MARGIN, language);

    drawCells(doc, y, cellsOf(line, language), INK.text);
    if (note) write(doc, note, { ...NOTE, y: y + ROW_HEIGHT - 3 });
    if (line.url) doc.link(NOTE.x, y, NOTE.width, height, line.url);
    y += height;
    drawRule(doc, y);
  }
  return y;
}
