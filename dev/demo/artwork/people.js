import { circle, ellipse, line, rect, repeat, shape } from './shapes.js';

const SKIN = '#5B3726';
const HAIR = '#21140F';

const ARMS = {
  down: 'M-19-128L-33-76M19-128L33-76',
  raised: 'M-19-128L-33-76M19-128L44-156L30-204',
  reaching: 'M-19-128L-33-76M19-128L42-102L70-110',
};

const body = arms => [
  ellipse(0, 2, 36, 7, '#00000026'),
  line('M-9-60V-4h-7M9-60V-4h7', SKIN, 10),
  line(ARMS[arms], SKIN, 10),
  rect(-5, -150, 10, 16, SKIN),
  circle(0, -162, 18, SKIN),
];

export const woman = (cloth, pattern, arms = 'down') => [
  body(arms),
  shape('M-22-134Q0-144 22-134L17-96L30-26H-30L-17-96Z', cloth),
  shape('M-28-40H28L30-30H-30Z', pattern),
  repeat(6, dot =>
    circle((dot % 3) * 13 - 13, dot < 3 ? -76 : -56, 3.5, pattern),
  ),
  shape('M-20-162Q-26-190 0-190Q26-190 20-166Q2-176-20-162', pattern),
];

export const man = (shirt, trousers, arms = 'down') => [
  body(arms),
  shape('M-19-84H19L17-22H3L0-62L-3-22H-17Z', trousers),
  shape('M-22-136Q0-143 22-136L31-114L20-110V-78H-20V-110L-31-114Z', shirt),
  shape('M-18-164A18 18 0 0 1 18-164Q0-176-18-164', HAIR),
];

export const bucket = colour => [
  shape('M-24-42H24L18 0H-18Z', colour),
  rect(-27, -46, 54, 8, '#FFFFFFAA', 4),
];
