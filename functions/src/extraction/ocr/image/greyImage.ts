import sharp, { type Sharp } from 'sharp';

/** One byte a pixel, row by row from the top left. */
export interface RawGreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function createGreyImage(width: number, height: number): RawGreyImage {
  return { pixels: new Uint8Array(width * height), width, height };
}

export function toSharp({ pixels, width, height }: RawGreyImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function toGreyImage(pipeline: Sharp): Promise<RawGreyImage> {
  const { data, info } = await pipeline
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = new Uint8Array(data.buffer, data.byteOffset, data.length);
  return { pixels, width: info.width, height: info.height };
}

/** Decodes `source` with its EXIF orientation applied, reduced to at most `maxSide` pixels. */
export async function decodeGreyImage(
  source: Uint8Array | RawGreyImage,
  maxSide: number,
): Promise<RawGreyImage> {
  const isEncoded = source instanceof Uint8Array;
  if (!isEncoded && Math.max(source.width, source.height) <= maxSide) return source;
  const pipeline = isEncoded
    ? sharp(source).autoOrient().flatten({ background: 'white' })
    : toSharp(source);
  return toGreyImage(
    pipeline.resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true }),
  );
}

/** Returns the bilinear sample at (`x`, `y`), where pixel centres lie at half-integers; 0 outside. */
export function sampleImage({ pixels, width, height }: RawGreyImage, x: number, y: number): number {
  const column = Math.floor(x - 0.5);
  const row = Math.floor(y - 0.5);
  if (column < 0 || row < 0 || column >= width - 1 || row >= height - 1) return 0;
  const fractionX = x - 0.5 - column;
  const index = row * width + column;
  const upper = pixels[index]! + (pixels[index + 1]! - pixels[index]!) * fractionX;
  const lower =
    pixels[index + width]! + (pixels[index + width + 1]! - pixels[index + width]!) * fractionX;
  return upper + (lower - upper) * (y - 0.5 - row);
}
