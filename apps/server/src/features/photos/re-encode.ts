import { Refusal } from '@taxi/domain/common/refusals';
import { PHOTO_LIMITS, PHOTO_SIDE_PX } from '@taxi/domain/photos/photo';

const THUMBNAIL_PX = 192;
const LONGEST_SECONDS = 20;

/** Loaded for the first photo, with every decoder but three turned off. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`) });
  sharp.cache(false);
  return sharp;
}
let library: ReturnType<typeof loadSharp> | undefined;

function refuseAsNoPicture(): never {
  throw new Refusal('not_a_picture');
}

async function convert(upload: Uint8Array) {
  const sharp = await (library ??= loadSharp());
  if (upload.length === 0) refuseAsNoPicture();
  const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseAsNoPicture);
  if (header.width * header.height > PHOTO_LIMITS.pixels) throw new Refusal('too_many_pixels');

  // Some phones write JPEGs that decode with a warning, and the default would refuse them.
  const { data: jpeg, info } = await sharp(upload, { autoOrient: true, failOn: 'error' })
    .timeout({ seconds: LONGEST_SECONDS })
    .resize(PHOTO_SIDE_PX, PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 78 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsNoPicture);
  const thumbnail = await sharp(jpeg)
    .resize(THUMBNAIL_PX, THUMBNAIL_PX, { withoutEnlargement: true })
    .jpeg({ quality: 70 })
    .toBuffer();
  return { jpeg, thumbnail, width: info.width, height: info.height, bytes: jpeg.length };
}

export type Picture = Awaited<ReturnType<typeof convert>>;

let previous: Promise<unknown> = Promise.resolve();

/**
 * Only the pixels survive: upright, and with no position, camera or anything else that the file carried.
 * Pictures take turns, since sharp shares Node's four worker threads with the disk and with name lookups.
 */
export function reEncode(upload: Uint8Array): Promise<Picture> {
  const picture = previous.then(() => convert(upload));
  previous = picture.catch(() => undefined);
  return picture;
}
