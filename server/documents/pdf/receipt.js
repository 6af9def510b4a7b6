import { formatTzs } from '#core/money.js';
import { NETWORKS } from '#core/networks.js';
import { formatDateTime } from '../look.js';
import {
  across,
  drawBanner,
  drawQrCode,
  drawRule,
  INK,
  makePdf,
  MARGIN,
} from './paper.js';
import { heightOf, write } from './text.js';
import { WORDS } from './words.js';

const RECEIVED = { tint: '#DCFCE7', ink: '#166534' };
const REVERSED = { tint: '#FEE2E2', ink: '#991B1B' };
const LABEL_WIDTH = 124;
const QR_SIDE = 92;

function drawAmount(doc, top, { language, amountTzs, reversedAt }) {
  const words = WORDS[language];
  const { tint, ink } = reversedAt ? REVERSED : RECEIVED;
  const state = reversedAt
    ? words.reversed(formatDateTime(reversedAt, language))
    : words.received;
  const { x, width } = across(doc);
  const inside = {
    x: x + 16,
    width: width - 32,
    align: 'center',
    color: ink,
    size: 10,
  };

  const height = 66 + heightOf(doc, state, inside);
  doc.roundedRect(x, top, width, height, 12).fill(tint);
  write(doc, formatTzs(amountTzs), {
    ...inside,
    y: top + 11,
    size: 30,
    bold: true,
  });
  write(doc, state, { ...inside, y: top + 53 });
  return top + height;
}

function drawFacts(doc, top, content) {
  const words = WORDS[content.language];
  const { x, width } = across(doc);
  const facts = [
    [words.number, content.receipt.number],
    [words.time, formatDateTime(content.settledAt, content.language)],
    [words.donor, content.donorName ?? words.anonymous],
    [words.network, NETWORKS[content.network].name],
    [words.reference, content.reference],
  ];
  const values = {
    x: x + LABEL_WIDTH,
    width: width - LABEL_WIDTH,
    align: 'right',
    bold: true,
    mostLines: 3,
  };

  let y = top;
  for (const [label, value] of facts) {
    drawRule(doc, y);
    const line = { y: y + 8, size: 9.5 };
    write(doc, label, { ...line, x, width: LABEL_WIDTH, color: INK.muted });
    y = write(doc, value, { ...line, ...values, color: INK.text }) + 6;
  }
  drawRule(doc, y);
}

function drawProof(doc, y, { language, receipt }) {
  const words = WORDS[language];
  drawQrCode(doc, receipt.url, { x: MARGIN, y, side: QR_SIDE });

  const x = MARGIN + QR_SIDE + 18;
  const beside = {
    x,
    width: doc.page.width - MARGIN - x,
    size: 8.5,
    color: INK.text,
  };
  let below = write(doc, words.scanReceipt, {
    ...beside,
    y: y + 6,
    size: 11,
    bold: true,
  });
  below =
    write(doc, words.entryHash(receipt.seq), {
      ...beside,
      y: below + 4,
      color: INK.muted,
    }) + 4;
  for (const half of receipt.hash.match(/.{32}/g))
    below = write(doc, half, { ...beside, y: below, tabular: true });
}

export function drawReceipt(content) {
  const { language, title, receipt, supportContact } = content;
  const words = WORDS[language];
  const paper = {
    size: 'A5',
    language,
    title: `${words.receipt} ${receipt.number}`,
  };

  return makePdf(paper, doc => {
    const centred = { ...across(doc), align: 'center' };
    let y = drawBanner(doc, words.receipt);
    y = write(doc, title, {
      ...centred,
      y: y + 20,
      size: 14,
      mostLines: 2,
      bold: true,
      color: INK.text,
    });
    y = drawAmount(doc, y + 12, content);
    drawFacts(doc, y + 18, content);

    const footerY = doc.page.height - 32;
    drawProof(doc, footerY - 14 - QR_SIDE, content);
    if (supportContact)
      write(doc, words.support(supportContact), {
        ...centred,
        y: footerY,
        size: 8,
        color: INK.muted,
      });
  });
}
