export const WIDTH = 1200;
export const HEIGHT = 800;

export const rect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const ellipse = (x, y, rx, ry, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const circle = (x, y, radius, fill) =>
  ellipse(x, y, radius, radius, fill);

export const shape = (d, fill) => `<path d="${d}" fill="${fill}"/>`;

export const line = (d, stroke, width) =>
  `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

/** Stands parts, drawn around their own foot, at a point. A negative scale mirrors. */
export const place = (x, y, scale, ...parts) =>
  `<g transform="translate(${x} ${y}) scale(${scale} ${Math.abs(scale)})">${parts.flat(Infinity).join('')}</g>`;

export const repeat = (count, draw) =>
  Array.from({ length: count }, (_, index) => draw(index));

export const scene = ([zenith, horizon], ...parts) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.7">
      <stop stop-color="${zenith}"/><stop offset="1" stop-color="${horizon}"/>
    </linearGradient>
    ${rect(0, 0, WIDTH, HEIGHT, 'url(#sky)')}${place(0, 0, 1, parts)}
  </svg>`;
