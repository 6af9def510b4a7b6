export const languageOf = req => req.acceptsLanguages('en', 'sw') || 'en';
