import { refusal } from '../http/index.js';

export const fileTooLarge = refusal(413, 'too_large', ({ maxBytes }) => ({
  en: `This file is too large. The limit is ${maxBytes / 2 ** 20} MB.`,
  sw: `Faili hili ni kubwa mno. Kikomo ni MB ${maxBytes / 2 ** 20}.`,
}));

export const tooManyPixels = refusal(413, 'too_large', ({ width, height }) => ({
  en: `This image is too large, at ${width} × ${height} pixels. Choose a smaller one.`,
  sw: `Picha hii ni kubwa mno: pikseli ${width} × ${height}. Chagua ndogo zaidi.`,
}));

export const notAPhoto = refusal(415, 'unsupported_type', {
  en: 'A photo must be a JPEG, PNG or WebP image.',
  sw: 'Picha lazima iwe ya JPEG, PNG au WebP.',
});

export const notAReceipt = refusal(415, 'unsupported_type', {
  en: 'A receipt must be a JPEG or PNG image, or a PDF.',
  sw: 'Risiti lazima iwe picha ya JPEG au PNG, au PDF.',
});

export const brokenFile = refusal(415, 'unsupported_type', {
  en: 'This file is damaged or incomplete. Save it again, or choose another.',
  sw: 'Faili hili limeharibika au halijakamilika. Lihifadhi upya, au chagua jingine.',
});

export const notMultipart = refusal(400, 'malformed', {
  en: 'The upload could not be read. Send one file, as the multipart field "file".',
  sw: 'Faili halikusomeka. Tuma faili moja, kwenye sehemu ya multipart iitwayo "file".',
});

export const takenDown = refusal(410, 'taken_down', {
  en: 'Staff took this file down.',
  sw: 'Wakaguzi wameliondoa faili hili.',
});
