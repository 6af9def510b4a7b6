import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { formatTzs } from '#core/money.js';
import { seedling } from './nature.js';
import { SCENES } from './scenes.js';
import { circle, line, place, rect, shape } from './shapes.js';

const INTER = fileURLToPath(
  new URL('../../../app/src/assets/fonts/Inter-Regular.ttf', import.meta.url),
);
const RECEIPT_HEADING = 'DEMO SHOP';
const RECEIPT_FOOT = 'Demo receipt. Nothing was bought.';

const drawing = (width, height, ...parts) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${parts.join('')}</svg>`,
    ),
  );

const asJpeg = async image =>
  new Blob([await image.jpeg({ quality: 90 }).toBuffer()], {
    type: 'image/jpeg',
  });

export const scenePhoto = name => asJpeg(sharp(Buffer.from(SCENES[name])));

export const orgLogo = colour =>
  asJpeg(
    drawing(
      400,
      400,
      rect(0, 0, 400, 400, colour),
      circle(200, 200, 140, '#FFFFFF26'),
      place(200, 296, 2.1, seedling('#FFFFFF')),
    ),
  );

/** A till slip on a table, as a fundraiser would photograph it. */
export function receiptPhoto({ note, spentTzs }) {
  const printed = (text, top, size) => ({
    input: {
      text: {
        text,
        font: `Inter ${size}`,
        fontfile: INTER,
        width: 440,
        rgba: true,
      },
    },
    left: 140,
    top,
  });
  const slip = drawing(
    720,
    900,
    rect(0, 0, 720, 900, '#8A5A36'),
    shape(`M100 70H620V810${'l-13 18l-13-18'.repeat(20)}Z`, '#FFFDF7'),
    line('M140 220H580M140 480H580M140 680H580', '#C9C4B8', 3),
  );
  return asJpeg(
    slip.composite([
      printed(RECEIPT_HEADING, 130, 48),
      printed(note, 270, 34),
      printed(formatTzs(spentTzs), 550, 60),
      printed(RECEIPT_FOOT, 720, 24),
    ]),
  );
}

export async function receiptPdf({ note, spentTzs }) {
  const page = new PDFDocument({ size: 'A6', margin: 32, font: INTER });
  page.fontSize(20).text(RECEIPT_HEADING).moveDown();
  page.fontSize(13).text(note).moveDown();
  page.fontSize(24).text(formatTzs(spentTzs)).moveDown();
  page.fontSize(10).text(RECEIPT_FOOT).end();
  return new Blob([await buffer(page)], { type: 'application/pdf' });
}
