export const mediaUrl = (settings, key) =>
  `${settings.PUBLIC_URL}/media/${key}`;

export const thumbUrl = (settings, key) => `${mediaUrl(settings, key)}/small`;

export const coverUrl = (settings, [firstKey]) =>
  firstKey ? thumbUrl(settings, firstKey) : null;

export const isImage = mime => mime.startsWith('image/');

/** A file's address, and those of its smaller versions if it has any. */
export const urlsOf = (settings, key, hasVersions) => ({
  url: mediaUrl(settings, key),
  mediumUrl: hasVersions ? `${mediaUrl(settings, key)}/medium` : null,
  thumbUrl: hasVersions ? thumbUrl(settings, key) : null,
});

export const presentPhoto = (settings, key) => ({
  key,
  ...urlsOf(settings, key, true),
});
