import sharp from 'sharp';

/** A picture to go on from, with `.jpeg()` or the like. Grain makes it about as heavy as a camera's. */
export const picture = (width = 640, height = 480, grain = 0) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: '#ffcb05',
      ...(grain > 0 && { noise: { type: 'gaussian', mean: 128, sigma: grain } }),
    },
  });

export const bytesOf = async (image: ReturnType<typeof picture>) => new Uint8Array(await image.toBuffer());

export const smallJpeg = () => bytesOf(picture().jpeg());
