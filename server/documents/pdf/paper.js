import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { qrCode } from '../look.js';
import { registerFonts, write } from './text.js';

export const INK = {
  navy: '#0A3D62',
  teal: '#15AABF',
  coin: '#34D399',
  link: '#007C8C',
  money: '#047857',
  text: '#111827',
  muted: '#5B6472',
  border: '#E5E7EB',
  page: '#F4F5F7',
  white: '#FFFFFF',
};

export const MARGIN = 36;

/** Gives the bytes of what `draw(doc)` draws. */
export function makePdf({ size, title, language }, draw) {
  const doc = new PDFDocument({
    size,
    margin: 0,
    font: null,
    lang: language,
    displayTitle: true,
    bufferPages: true,
    info: { Title: title, Creator: 'Bayana' },
  });
  registerFonts(doc);
  draw(doc);
  doc.end();
  return buffer(doc);
}

/** The part of a page's width that lies between its margins. */
export const across = doc => ({
  x: MARGIN,
  width: doc.page.width - 2 * MARGIN,
});

function drawMark(doc, x, y, size) {
  doc
    .save()
    .translate(x, y)
    .scale(size / 64);
  doc.lineWidth(8).lineCap('round');
  doc.path('M15 8v31').circle(32, 39, 17).stroke(INK.white);
  doc.circle(32, 39, 7).fill(INK.coin);
  doc.restore();
}

/** The band at the top of a first page. Gives the `y` below it. */
export function drawBanner(doc, heading) {
  const { width } = doc.page;
  const height = 92;
  const gradient = doc.linearGradient(0, 0, width, height);
  gradient.stop(0, INK.navy).stop(0.35, INK.navy).stop(1, INK.teal);
  doc.rect(0, 0, width, height).fill(gradient);

  doc.save().rect(0, 0, width, height).clip();
  doc.lineWidth(16).strokeOpacity(0.1);
  doc
    .circle(width - 30, 8, 48)
    .circle(width - 30, 8, 98)
    .stroke(INK.white);
  doc.restore();

  drawMark(doc, MARGIN - 8, 21, 48);
  const words = { x: MARGIN + 44, width: 260, color: INK.white };
  write(doc, 'Bayana', { ...words, y: 22, size: 21, bold: true });
  write(doc, heading, { ...words, y: 52, size: 11 });
  return height;
}

export function drawRule(doc, y, { x, width } = across(doc)) {
  doc.rect(x, y, width, 0.6).fill(INK.border);
}

export function drawQrCode(doc, url, { x, y, side }) {
  const { size, path } = qrCode(url);
  doc
    .save()
    .translate(x, y)
    .scale(side / size);
  doc.lineWidth(1).path(path).stroke(INK.text);
  doc.restore();
  doc.link(x, y, side, side, url);
}
