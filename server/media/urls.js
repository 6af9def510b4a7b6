export const mediaUrl = (settings, key) =>
  `${settings.PUBLIC_URL}/media/${key}`;

export const thumbUrl = (settings, key) => `${mediaUrl(settings, key)}/small`;

export const coverUrl = (settings, [firstKey]) =>
  firstKey ? thumbUrl(settings, firstKey) : null;

export const presentPhoto = (settings, key) => ({
  key,
  url: mediaUrl(settings, key),
  thumbUrl: thumbUrl(settings, key),
});
