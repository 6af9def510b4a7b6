import sharp from 'sharp';
import { LIMITS } from '#core/limits.js';
import { brokenFile, tooManyPixels } from './refusals.js';

// Above a 64-megapixel camera's largest picture.
const MOST_PIXELS = 70_000_000;
const LONGEST_SIDE_PX = 20_000;

/** A version never passes its size, so what a screen costs follows from how many it shows. */
export const VERSIONS = {
  small: { format: 'webp', sidePx: 480, mostBytes: 16_000 },
  // JPEG, since link previews in chats do not all read WebP.
  medium: { format: 'jpeg', sidePx: 1024, mostBytes: 100_000 },
};

// Every image is read once, and the queue of uploads decides how many cores they get.
sharp.cache(false);
sharp.concurrency(1);

const within = sidePx => ({
  width: sidePx,
  height: sidePx,
  fit: 'inside',
  withoutEnlargement: true,
});

const refuseAsBroken = () => {
  throw brokenFile();
};

/** Only upright pixels are kept, so no location, comment or hidden content comes along. */
async function readPixels(file) {
  const image = sharp(file, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(refuseAsBroken);
  if (width * height > MOST_PIXELS || Math.max(width, height) > LONGEST_SIDE_PX)
    throw tooManyPixels({ width, height });

  const { data, info } = await image
    .autoOrient()
    .resize(within(LIMITS.photoSidePx))
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsBroken);
  return sharp(data, { raw: info });
}

async function shrink(pixels, { format, sidePx, mostBytes }, quality = 72) {
  const bytes = await pixels
    .clone()
    .resize(within(sidePx))
    .toFormat(format, { quality })
    .toBuffer();
  if (bytes.length <= mostBytes) return bytes;
  return quality > 45
    ? shrink(pixels, { format, sidePx, mostBytes }, quality - 15)
    : shrink(
        pixels,
        { format, sidePx: Math.round(sidePx * 0.85), mostBytes },
        quality,
      );
}

/** An uploaded image as it is served, and its smaller versions, by their file names. */
export async function prepareImage(upload, format) {
  const pixels = await readPixels(upload);
  const options = format === 'jpeg' ? { quality: 82 } : {};
  return {
    file: await pixels.clone().toFormat(format, options).toBuffer(),
    medium: await shrink(pixels, VERSIONS.medium),
    small: await shrink(pixels, VERSIONS.small),
  };
}
