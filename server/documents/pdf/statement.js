import { NOT_PROVED } from '#core/ledger/words.js';
import { formatDate, formatDateTime } from '../look.js';
import { across, drawBanner, drawQrCode, INK, makePdf } from './paper.js';
import { drawLines, roomFor } from './statementLines.js';
import { drawHeading, drawSummary, drawWhereItIs } from './statementSummary.js';
import { write } from './text.js';
import { WORDS } from './words.js';

const QR_SIDE = 60;
const SMALL_PRINT = { size: 8.5, color: INK.muted };

function drawTitle(doc, top, { language, title, code, url, from, to, madeAt }) {
  const words = WORDS[language];
  const { x, width } = across(doc);
  const period = words.period(
    from && formatDate(from, language),
    formatDate(to ?? madeAt, language),
  );
  const beside = { x, width: width - 120, color: INK.text };
  let y = write(doc, title ?? words.campaign(code), {
    ...beside,
    y: top - 3,
    size: 17,
    bold: true,
  });
  y = write(doc, period, { ...beside, y: y + 2, size: 11, color: INK.muted });

  drawQrCode(doc, url, { x: x + width - QR_SIDE, y: top, side: QR_SIDE });
  const caption = {
    ...SMALL_PRINT,
    x,
    width,
    y: top + QR_SIDE + 6,
    size: 7,
    align: 'right',
  };
  return Math.max(y, write(doc, words.scanStatement, caption));
}

function drawEntries(doc, top, content) {
  const words = WORDS[content.language];
  const y = drawHeading(doc, roomFor(doc, top, 80), words.entries) + 5;
  return content.lines.length > 0
    ? drawLines(doc, y, content)
    : write(doc, words.noEntries, {
        ...across(doc),
        y,
        size: 10,
        color: INK.text,
      });
}

function drawProof(doc, top, { language, closing }) {
  const style = { ...across(doc), ...SMALL_PRINT };
  let y = roomFor(doc, top, 56);
  if (closing.seq > 0) {
    y = write(doc, WORDS[language].closingHash(closing.seq), { ...style, y });
    y =
      write(doc, closing.hash, {
        ...style,
        y,
        color: INK.text,
        tabular: true,
      }) + 4;
  }
  write(doc, NOT_PROVED[language], { ...style, y });
}

function drawFooters(doc, { language, code, madeAt }) {
  const words = WORDS[language];
  const made = words.madeAt(formatDateTime(madeAt, language));
  const style = { ...across(doc), ...SMALL_PRINT, y: doc.page.height - 36 };
  const { count } = doc.bufferedPageRange();
  for (let index = 0; index < count; index += 1) {
    doc.switchToPage(index);
    write(doc, `${words.campaign(code)} · ${made}`, style);
    write(doc, words.page(index + 1, count), { ...style, align: 'right' });
  }
}

export function drawStatement(content) {
  const { language, code } = content;
  const heading = WORDS[language].statement;
  return makePdf({ size: 'A4', language, title: `${heading} ${code}` }, doc => {
    let y = drawBanner(doc, heading);
    for (const drawPart of [
      drawTitle,
      drawSummary,
      drawWhereItIs,
      drawEntries,
      drawProof,
    ])
      y = drawPart(doc, y + 20, content);
    drawFooters(doc, content);
  });
}
