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

/** Encodes the upright pixels afresh, so no location, comment or hidden content comes along. */
async function clean(upload, format) {
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(refuseAsBroken);
  if (width * height > MOST_PIXELS || Math.max(width, height) > LONGEST_SIDE_PX)
    throw tooManyPixels({ width, height });

  return image
    .autoOrient()
    .resize(within(LIMITS.photoSidePx))
    .flatten({ background: 'white' })
    .toFormat(format)
    .toBuffer()
    .catch(refuseAsBroken);
}

/** Gives up some quality first, and then pixels, until the version fits. */
async function shrink(file, version, quality = 72) {
  const bytes = await sharp(file)
    .resize(within(version.sidePx))
    .toFormat(version.format, { quality })
    .toBuffer();
  if (bytes.length <= version.mostBytes) return bytes;
  if (quality > 45) return shrink(file, version, quality - 15);
  const sidePx = Math.round(version.sidePx * 0.85);
  return shrink(file, { ...version, sidePx }, quality);
}

/** An uploaded image as it is served, and its smaller versions, by their file names. */
export async function prepareImage(upload, format) {
  const file = await clean(upload, format);
  return {
    file,
    medium: await shrink(file, VERSIONS.medium),
    small: await shrink(file, VERSIONS.small),
  };
}
