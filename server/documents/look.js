import QRCode from 'qrcode';

/* What the PDFs and the web pages draw alike. */

export const PART_COLORS = {
  spentTzs: '#047857',
  awaitingReceiptsTzs: '#F59E0B',
  feesTzs: '#9CA3AF',
  pendingTzs: '#0A3D62',
  availableTzs: '#00B4CC',
};

function formatter(options) {
  const inEastAfrica = locale =>
    new Intl.DateTimeFormat(locale, {
      timeZone: 'Africa/Dar_es_Salaam',
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      ...options,
    });
  const formats = { en: inEastAfrica('en-GB'), sw: inEastAfrica('sw-TZ') };
  return (moment, language) => formats[language].format(new Date(moment));
}

export const formatDate = formatter({});

export const formatDateTime = formatter({
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

/** A QR code as a path to stroke one unit wide, on a square of `size` units. */
export function qrCode(url) {
  const { modules } = QRCode.create(url);
  const { size, data } = modules;
  let path = '';
  for (let row = 0; row < size; row += 1) {
    const bits = data.subarray(row * size, (row + 1) * size).join('');
    path += `M0 ${row}.5`;
    for (const [, light, dark] of bits.matchAll(/(0*)(1+)/g))
      path += `m${light.length} 0h${dark.length}`;
  }
  return { size, path };
}
