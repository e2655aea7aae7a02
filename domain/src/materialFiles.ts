import { MATERIAL_LIMITS } from './limits';
import type { MaterialKind } from './material';
import type { FileRefusalCode } from './materialFailure';

export function sumSizes(fileSizes: readonly number[]): number {
  return fileSizes.reduce((sum, sizeBytes) => sum + sizeBytes, 0);
}

/** Returns why files of `fileSizes` bytes cannot form one material, or null when they can. */
export function findSizeRefusal(
  kind: MaterialKind,
  fileSizes: readonly number[],
): FileRefusalCode | null {
  if (fileSizes.includes(0)) return 'file_empty';
  const totalBytes = sumSizes(fileSizes);
  if (kind === 'pdf') return totalBytes > MATERIAL_LIMITS.maxPdfBytes ? 'pdf_too_large' : null;
  if (fileSizes.length > MATERIAL_LIMITS.maxImageCount) return 'too_many_images';
  if (Math.max(...fileSizes) > MATERIAL_LIMITS.maxImageBytes) return 'image_too_large';
  return totalBytes > MATERIAL_LIMITS.maxTotalImageBytes ? 'images_too_large_in_total' : null;
}

export interface ImageSize {
  width: number;
  height: number;
}

/** Slightly more than OCR works at, so that downsizing loses no accuracy. */
const UPLOAD_LONG_SIDE_PIXELS = 2800;

export function isImageTooSmall({ width, height }: ImageSize): boolean {
  return Math.min(width, height) < MATERIAL_LIMITS.minImageShortSidePixels;
}

/** Returns the size at which to upload a photo: never enlarged, nor downsized below the minimum. */
export function getUploadImageSize({ width, height }: ImageSize): ImageSize {
  const longSideScale = UPLOAD_LONG_SIDE_PIXELS / Math.max(width, height);
  const minScale = MATERIAL_LIMITS.minImageShortSidePixels / Math.min(width, height);
  const scale = Math.min(1, Math.max(longSideScale, minScale));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
