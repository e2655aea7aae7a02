import { MATERIAL_LIMITS } from '@pagesprout/domain/limits';
import type { FileRefusalCode } from '@pagesprout/domain/materialFailure';
import { findSizeRefusal, isImageTooSmall } from '@pagesprout/domain/materialFiles';
import sharp from 'sharp';

import { detectContentType, type ContentType } from './contentType';
import { openPdf, PdfOpenError } from './pdf/pdfFile';

export type FileInspection =
  | { status: 'accepted'; kind: 'pdf' | 'image'; pageCount: number; contentTypes: ContentType[] }
  | { status: 'refused'; refusalCode: FileRefusalCode };

function refuseFiles(refusalCode: FileRefusalCode): FileInspection {
  return { status: 'refused', refusalCode };
}

/** PDFium repairs a truncated file by omitting content, so truncation is checked separately. */
function isPdfTruncated(file: Uint8Array): boolean {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  return bytes.lastIndexOf('%%EOF') <= bytes.lastIndexOf(' 0 obj');
}

async function inspectPdf(file: Uint8Array): Promise<FileInspection> {
  if (isPdfTruncated(file)) return refuseFiles('file_damaged');
  try {
    const { pageCount } = await openPdf(file);
    if (pageCount === 0) return refuseFiles('file_empty');
    if (pageCount > MATERIAL_LIMITS.maxPageCount) return refuseFiles('pdf_too_many_pages');
    return { status: 'accepted', kind: 'pdf', pageCount, contentTypes: ['application/pdf'] };
  } catch (error) {
    if (error instanceof PdfOpenError) return refuseFiles(error.refusalCode);
    throw error;
  }
}

async function findImageRefusal(file: Uint8Array): Promise<FileRefusalCode | null> {
  try {
    const image = sharp(file, { limitInputPixels: false, failOn: 'error' });
    const { width, height } = await image.metadata();
    if (width * height > MATERIAL_LIMITS.maxImagePixelCount) return 'image_too_many_pixels';
    if (isImageTooSmall({ width, height })) return 'image_too_small';
    // Only decoding reveals truncation, and a thumbnail is the cheapest way to decode every row.
    await image.resize(64, 64, { fit: 'fill' }).raw().toBuffer();
    return null;
  } catch {
    return 'file_damaged';
  }
}

async function inspectImages(
  files: Uint8Array[],
  contentTypes: ContentType[],
): Promise<FileInspection> {
  // One image at a time bounds memory: an interlaced image is decoded whole.
  for (const file of files) {
    const refusalCode = await findImageRefusal(file);
    if (refusalCode) return refuseFiles(refusalCode);
  }
  return { status: 'accepted', kind: 'image', pageCount: files.length, contentTypes };
}

/** Checks that `files` are one intact PDF, or intact images, within the material limits. */
export async function inspectFiles(files: Uint8Array[]): Promise<FileInspection> {
  const [firstFile] = files;
  if (!firstFile || files.some((file) => file.length === 0)) return refuseFiles('file_empty');

  const contentTypes = await Promise.all(files.map(detectContentType));
  if (!contentTypes.every((contentType) => contentType !== null)) {
    return refuseFiles('file_type_unsupported');
  }
  const kind = contentTypes.includes('application/pdf') ? 'pdf' : 'image';
  if (kind === 'pdf' && files.length > 1) return refuseFiles('file_type_unsupported');
  const sizeRefusal = findSizeRefusal(
    kind,
    files.map((file) => file.length),
  );
  if (sizeRefusal) return refuseFiles(sizeRefusal);
  return kind === 'pdf' ? inspectPdf(firstFile) : inspectImages(files, contentTypes);
}
