import { createGreyImage, type RawGreyImage } from './greyImage';

/** The side in pixels of the blocks that the coarse maps of a page are made of. */
export const BLOCK_SIZE = 4;

/** Returns the mean of each whole block of `image`. */
export function averageBlocks({ pixels, width, height }: RawGreyImage): RawGreyImage {
  const blocks = createGreyImage(Math.floor(width / BLOCK_SIZE), Math.floor(height / BLOCK_SIZE));
  for (let row = 0; row < blocks.height; row++) {
    for (let column = 0; column < blocks.width; column++) {
      let index = (row * width + column) * BLOCK_SIZE;
      let sum = 0;
      for (let step = 0; step < BLOCK_SIZE; step++, index += width) {
        sum += pixels[index]! + pixels[index + 1]! + pixels[index + 2]! + pixels[index + 3]!;
      }
      blocks.pixels[row * blocks.width + column] = sum / (BLOCK_SIZE * BLOCK_SIZE);
    }
  }
  return blocks;
}

export function invertImage(image: RawGreyImage): RawGreyImage {
  const inverted = createGreyImage(image.width, image.height);
  for (let index = 0; index < image.pixels.length; index++)
    inverted.pixels[index] = 255 - image.pixels[index]!;
  return inverted;
}

/** Takes the running maximum of each row in linear time (van Herk) and transposes the result. */
function dilateRowsTransposed(
  { pixels, width, height }: RawGreyImage,
  radius: number,
): RawGreyImage {
  const result = createGreyImage(height, width);
  const windowSize = 2 * radius + 1;
  const paddedWidth = Math.ceil((width + 2 * radius) / windowSize) * windowSize;
  const padded = new Uint8Array(paddedWidth);
  const prefixMaxima = new Uint8Array(paddedWidth);
  const suffixMaxima = new Uint8Array(paddedWidth);
  for (let row = 0; row < height; row++) {
    padded.set(pixels.subarray(row * width, (row + 1) * width), radius);
    for (let start = 0; start < paddedWidth; start += windowSize) {
      const last = start + windowSize - 1;
      for (let offset = 0, prefix = 0, suffix = 0; offset < windowSize; offset++) {
        prefixMaxima[start + offset] = prefix = Math.max(prefix, padded[start + offset]!);
        suffixMaxima[last - offset] = suffix = Math.max(suffix, padded[last - offset]!);
      }
    }
    for (let column = 0; column < width; column++) {
      result.pixels[column * height + row] = Math.max(
        suffixMaxima[column]!,
        prefixMaxima[column + 2 * radius]!,
      );
    }
  }
  return result;
}

/** Replaces each pixel with the maximum of the square of `radius` around it. */
export function dilateImage(image: RawGreyImage, radius: number): RawGreyImage {
  return dilateRowsTransposed(dilateRowsTransposed(image, radius), radius);
}

/** Replaces each pixel with the minimum of the square of `radius` around it. */
export function erodeImage(image: RawGreyImage, radius: number): RawGreyImage {
  return invertImage(dilateImage(invertImage(image), radius));
}

/** Returns the level at `fraction` (0 to 1) of the sorted pixels that are at least `minLevel`. */
export function getLevelQuantile({ pixels }: RawGreyImage, fraction: number, minLevel = 0): number {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < pixels.length; index++) histogram[pixels[index]!]!++;
  let remaining = fraction * histogram.subarray(minLevel).reduce((sum, count) => sum + count, 0);
  let level = minLevel;
  while (level < 255 && (remaining -= histogram[level]!) > 0) level++;
  return level;
}
