import { LIMITS } from '#core/limits.js';

export const PDF = 'application/pdf';
const MEGABYTE = 1_048_576;

// iOS calls a JPEG "image/jpg". Cameras also write HEIC, which compressing turns into a JPEG.
const FROM_A_CAMERA = ['image/jpeg', 'image/jpg', 'image/heic', 'image/heif'];

export const KINDS = {
  photo: {
    maxBytes: LIMITS.photoBytes,
    mimes: [...FROM_A_CAMERA, 'image/png', 'image/webp'],
    wrongType: 'media.refused.notAPhoto',
  },
  receipt: {
    maxBytes: LIMITS.receiptBytes,
    mimes: [...FROM_A_CAMERA, 'image/png', PDF],
    wrongType: 'media.refused.notAReceipt',
  },
};

/** Why a file cannot be used, as the key of the words for it, or undefined. */
export const refusalOf = ({ mime, bytes }, kind) => {
  const { mimes, maxBytes, wrongType } = KINDS[kind];
  if (!mimes.includes(mime?.toLowerCase())) return wrongType;
  return bytes > maxBytes ? 'media.refused.tooLarge' : undefined;
};

/** Rounds up, so that a file just over a limit never reads as if it were on it. */
export const formatBytes = bytes =>
  bytes < MEGABYTE
    ? `${Math.ceil(bytes / 1024)}\u00a0KB`
    : `${Math.ceil((bytes / MEGABYTE) * 10) / 10}\u00a0MB`;
