import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { ok } from './client.js';

/** An upload of a small picture that is like no other. */
export async function photoForm() {
  const photo = sharp(randomBytes(8 * 8 * 3), {
    raw: { width: 8, height: 8, channels: 3 },
  });
  const form = new FormData();
  form.set('file', new Blob([await photo.png().toBuffer()]), 'photo.png');
  return form;
}

export const uploadPhoto = async person =>
  (await ok(person.post('/media', await photoForm()))).key;
