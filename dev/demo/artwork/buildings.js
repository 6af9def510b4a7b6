import { circle, ellipse, line, rect, repeat, shape } from './shapes.js';

const GLASS = '#17507A';
const SHADE = '#0000001F';
const TIMBER = '#7A4B2A';

const pane = (x, y) => [
  rect(x, y, 56, 60, GLASS, 4),
  line(`M${x + 28} ${y}v60M${x} ${y + 30}h56`, '#FFFFFFCC', 3),
];

const arch = (x, y, width, height, fill) =>
  shape(
    `M${x} ${y}v${-height}a${width / 2} ${width / 2} 0 0 1 ${width} 0v${height}Z`,
    fill,
  );

const cross = (x, y, reach, colour) =>
  line(
    `M${x - reach} ${y}h${reach * 2}M${x} ${y - reach}v${reach * 2}`,
    colour,
    reach * 0.7,
  );

export const hall = (wall, roof, skirting) => [
  rect(-270, -170, 540, 170, wall),
  rect(-270, -44, 540, 44, skirting),
  rect(-270, -170, 540, 18, SHADE),
  shape('M-304-168L-244-256H244L304-168Z', roof),
  repeat(17, rib =>
    line(`M${rib * 29 - 232} -252L${rib * 35 - 280} -172`, SHADE, 3),
  ),
  [-230, -136, 80, 174].map(x => pane(x, -128)),
  rect(-38, -128, 76, 128, GLASS, 4),
  rect(-62, -6, 124, 14, '#D9D2C3', 3),
];

export const clinicSign = [
  circle(0, 0, 52, '#FFFFFF'),
  cross(0, 0, 25, '#059669'),
];

export const ambulance = [
  ellipse(0, 2, 150, 10, SHADE),
  shape('M-140-26V-130q0-14 14-14H62L112-84L140-74V-26Z', '#FFFFFF'),
  rect(-140, -62, 280, 14, '#059669'),
  shape('M30-128H56L92-84H30Z', GLASS),
  rect(14, -158, 32, 14, '#EF4444', 5),
  cross(-58, -102, 18, '#059669'),
  [-80, 82].map(x => [
    circle(x, -24, 26, '#1F2937'),
    circle(x, -24, 10, '#D1D5DB'),
  ]),
];

export const desk = [
  line('M-62-70V0M62-70V0M-62-26H62', '#4A3228', 9),
  rect(-80, -84, 160, 16, '#B9743A', 4),
  rect(-52, -97, 58, 13, '#0A3D62', 2),
  rect(-46, -108, 50, 11, '#F4B740', 2),
];

export const waterTower = [
  line(
    'M-76 0L-54-240M76 0L54-240M-70-60L60-160L-54-240M70-60L-60-160L54-240M-70-60H70',
    '#3C4B5A',
    8,
  ),
  rect(-84, -384, 168, 140, '#0E7490', 22),
  repeat(3, band => rect(-84, band * 34 - 352, 168, 7, '#FFFFFF33')),
  rect(-28, -398, 56, 18, '#0A3D62', 6),
  rect(-98, -248, 196, 14, '#27343F', 4),
];

export const standpipe = [
  rect(-120, -14, 200, 22, '#D9D2C3', 8),
  line('M30-14V-136H-44v18', '#3C4B5A', 17),
  line('M-14-146v-14m-16 0h32', '#DC2626', 8),
  line('M-44-102V-56', '#BDF0FF', 10),
];

export const church = [
  rect(-150, -180, 420, 180, '#FBEBD3'),
  line('M-150-184H284L232-280H-150', TIMBER, 8),
  repeat(5, rafter => line(`M${rafter * 38 + 70} -280l34 96`, TIMBER, 6)),
  shape('M-160-178V-286H56L96-178Z', '#B4432F'),
  repeat(4, bay => arch(bay * 90 - 92, -50, 44, 66, GLASS)),
  rect(-280, -330, 140, 330, '#FFF7EA'),
  shape('M-296-328L-210-430L-124-328Z', '#B4432F'),
  line('M-210-430v-52m-17 18h34', '#FFF7EA', 8),
  arch(-232, -236, 44, 40, GLASS),
  arch(-244, 0, 68, 90, TIMBER),
  line('M318 0L262-200M354 0L298-200', TIMBER, 6),
  repeat(6, rung =>
    line(`M${311 - rung * 8.4} ${-25 - rung * 30}h36`, TIMBER, 5),
  ),
];

export const madrasa = [
  shape('M-110-190Q-130-300 0-350Q130-300 110-190Z', '#0F8F7A'),
  line('M0-350v-30', '#F4B740', 7),
  rect(-230, -190, 460, 190, '#FFFAF0'),
  repeat(12, merlon => rect(merlon * 40 - 230, -206, 20, 18, '#FFFAF0')),
  rect(-230, -166, 460, 8, '#0F8F7A'),
  repeat(5, bay => arch(bay * 86 - 200, 0, 56, 96, bay === 2 ? TIMBER : GLASS)),
  rect(230, -370, 64, 370, '#F3E6CF'),
  rect(218, -290, 88, 14, '#0F8F7A', 4),
  arch(250, -306, 24, 28, GLASS),
  shape('M226-370Q226-416 262-436Q298-416 298-370Z', '#0F8F7A'),
];

export const house = (wall, roof) => [
  rect(-100, -120, 200, 120, wall),
  rect(-100, -120, 200, 14, SHADE),
  shape('M-126-118L-70-196H70L126-118Z', roof),
  pane(-72, -92),
  rect(18, -92, 52, 92, TIMBER, 3),
];

export const boat = [
  [-26, 40].map(x => [
    rect(x, -100, 60, 56, '#F7E3B5', 5),
    rect(x + 24, -100, 12, 56, '#D9A441'),
  ]),
  shape('M-230-76Q0-36 240-84Q196 10 130 14H-140Q-200 0-230-76', '#E8632C'),
  line('M-212-52Q0-14 220-58', '#FFFFFF', 7),
];
