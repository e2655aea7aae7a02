import { fileTypeFromBuffer } from 'file-type';

const CONTENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;

export type ContentType = (typeof CONTENT_TYPES)[number];

/** PDF readers accept a header anywhere in the first kilobyte, and some servers prepend bytes. */
const MAX_PDF_HEADER_OFFSET = 1024;

/** Returns the type of `file` by its content, or null when the type is unsupported. */
export async function detectContentType(file: Uint8Array): Promise<ContentType | null> {
  const fileType = await fileTypeFromBuffer(file);
  if (fileType) return CONTENT_TYPES.find((contentType) => contentType === fileType.mime) ?? null;
  const hasPdfHeader = Buffer.from(file.subarray(0, MAX_PDF_HEADER_OFFSET)).includes('%PDF-');
  return hasPdfHeader ? 'application/pdf' : null;
}
