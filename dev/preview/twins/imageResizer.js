import { CACHES, readUri, uriOf, write } from '../phone/disk.js';

const fit = (image, box, mode, onlyScaleDown) => {
  const limit = onlyScaleDown ? 1 : Infinity;
  const ratios = [box.width / image.width, box.height / image.height];
  const scale = Math.min(
    limit,
    mode === 'cover' ? Math.max(...ratios) : Math.min(...ratios),
  );
  return {
    width: Math.round(image.width * scale),
    height: Math.round(image.height * scale),
  };
};

export const imageResizer = {
  async createResizedImage(
    uri,
    maxWidth,
    maxHeight,
    format,
    quality,
    mode,
    onlyScaleDown,
    _rotation,
    folder,
  ) {
    const image = await createImageBitmap(await readUri(uri));
    const { width, height } = fit(
      image,
      { width: maxWidth, height: maxHeight },
      mode,
      onlyScaleDown,
    );
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(image, 0, 0, width, height);
    const blob = await canvas.convertToBlob({
      type: `image/${format.toLowerCase()}`,
      quality: quality / 100,
    });

    const name = `${crypto.randomUUID()}.${format}`;
    const path = `${folder ?? CACHES}/${name}`;
    await write(path, blob);
    return { path, uri: uriOf(path), name, size: blob.size, width, height };
  },
};
