import { circle, ellipse, line, rect, repeat, shape } from './shapes.js';

export const sun = (x, y, colour) => [
  circle(x, y, 150, `${colour}22`),
  circle(x, y, 108, `${colour}44`),
  circle(x, y, 70, colour),
];

export const cloud = (colour = '#FFFFFF') => [
  rect(-100, -36, 200, 36, colour, 18),
  circle(-30, -40, 36, colour),
  circle(26, -36, 27, colour),
];

export const birds = line(
  'M0 0q12-14 24 0q12-14 24 0M70-34q9-11 18 0q9-11 18 0M84 22q8-9 16 0q8-9 16 0',
  '#27435A',
  4,
);

export const hill = (y, swell, colour) =>
  shape(`M0 ${y}Q300 ${y - swell} 600 ${y}T1200 ${y}V800H0Z`, colour);

export const water = (y, shift, colour) =>
  shape(`M${-shift} ${y}q50-22 100 0${'t100 0'.repeat(13)}V800H0Z`, colour);

export const mountain = colour => [
  shape(
    'M-560 0Q-260-90-110-250Q0-278 110-246Q190-170 270-160L330-190Q420-60 640 0Z',
    colour,
  ),
  shape(
    'M-110-250Q0-278 110-246L158-206 104-216 76-186 34-218-8-180-44-216-96-188-104-212-160-202Z',
    '#FFFFFF',
  ),
];

export const acacia = (leaf, bark = '#4A3228') => [
  line('M0 0Q8-80-4-130L-74-206M-2-116Q40-160 84-204M-4-130L6-220', bark, 13),
  ellipse(-78, -214, 86, 24, leaf),
  ellipse(82, -212, 90, 25, leaf),
  ellipse(0, -240, 118, 30, leaf),
  ellipse(-14, -252, 74, 13, '#FFFFFF1F'),
];

export const palm = leaf => [
  line('M0 0Q-4-160 44-300', '#6B4A35', 15),
  ...[
    [-130, 30],
    [-104, -52],
    [-20, -96],
    [84, -76],
    [134, 0],
    [96, 78],
    [-72, 92],
  ].map(([x, y]) =>
    shape(
      `M44-300q${x / 2 - 14} ${y / 2 - 56} ${x} ${y}q${-x / 2 + 8} ${-y / 2 - 2} ${-x} ${-y}`,
      leaf,
    ),
  ),
  circle(36, -290, 10, '#4A3228'),
  circle(54, -288, 10, '#4A3228'),
];

export const bush = leaf =>
  shape('M-70 0a34 34 0 0 1 30-44a42 42 0 0 1 80 0a34 34 0 0 1 30 44Z', leaf);

export const seedling = leaf => [
  ellipse(0, 0, 30, 8, '#00000030'),
  line('M0 0V-52', leaf, 6),
  shape('M0-30Q-44-28-46-70Q-4-70 0-30M0-46Q2-92 48-92Q46-48 0-46', leaf),
];

export const rain = repeat(90, drop =>
  line(`M${(drop * 197) % 1240} ${(drop * 113) % 560}l-12 34`, '#FFFFFF55', 3),
);
