// Draws the launcher icons and launch images of both platforms from the mark: npm run icons
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const app = path.resolve(import.meta.dirname, '../app');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Bayana/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const markSvg = fs.readFileSync(path.join(app, 'src/assets/mark.svg'), 'utf8');

// Each layer is drawn on a square of 100 units.
const mark = side =>
  markSvg.replace(
    '<svg',
    `<svg x="${50 - side / 2}" y="${50 - side / 2}" width="${side}" height="${side}"`,
  );

const ground = ({ margin = 0, radius = 0 } = {}) => `
  <linearGradient id="sea" x2="1" y2="1">
    <stop offset="0.3" stop-color="#0A3D62" />
    <stop offset="1" stop-color="#15AABF" />
  </linearGradient>
  <rect x="${margin}" y="${margin}" width="${100 - 2 * margin}" height="${100 - 2 * margin}" rx="${radius}" fill="url(#sea)" />`;

const draw = (pixels, ...layers) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixels}" height="${pixels}">${layers.join('')}</svg>`,
    ),
  );

const launchMark = scale => draw(288 * scale, mark(40));

const pictures = [
  ...Object.entries(DENSITIES).flatMap(([density, scale]) => {
    const icon = `${ANDROID}/mipmap-${density}/ic_launcher`;
    return [
      [
        `${icon}.png`,
        draw(48 * scale, ground({ margin: 4, radius: 20 }), mark(60)),
      ],
      // A launcher may crop an adaptive icon to the circle of its middle 66 points.
      [`${icon}_foreground.png`, draw(108 * scale, mark(46))],
      [`${icon}_background.png`, draw(108 * scale, ground())],
    ];
  }),
  [`${ANDROID}/drawable-xxhdpi/launch_mark.png`, launchMark(3)],
  // The App Store refuses an icon with an alpha channel.
  [
    `${IOS}/AppIcon.appiconset/icon.png`,
    draw(1024, ground(), mark(66)).removeAlpha(),
  ],
  [`${IOS}/LaunchMark.imageset/mark@2x.png`, launchMark(2)],
  [`${IOS}/LaunchMark.imageset/mark@3x.png`, launchMark(3)],
];

for (const [name, picture] of pictures) {
  const file = path.join(app, name);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  await picture
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(file);
}
console.log(`Drew ${pictures.length} pictures.`);
