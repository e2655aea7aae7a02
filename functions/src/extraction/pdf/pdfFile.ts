import type { FileRefusalCode } from '@pagesprout/domain/materialFailure';

import { createPdfium, type Pdfium } from './pdfium';

const PASSWORD_ERROR = 4;
const SECURITY_HANDLER_ERROR = 5;

export interface PdfPage {
  pdfium: Pdfium;
  handle: number;
}

/** An open PDF. Its memory belongs to its PDFium instance and is garbage-collected with it. */
export interface PdfFile {
  pageCount: number;
  /** Returns the result of `read`, or null when page `pageNumber` is damaged. */
  readPage<Result>(pageNumber: number, read: (page: PdfPage) => Result): Result | null;
}

export class PdfOpenError extends Error {
  readonly refusalCode: FileRefusalCode;

  constructor(errorCode: number) {
    super(`FPDF_LoadMemDocument failed with errorCode ${errorCode}`);
    const isEncrypted = errorCode === PASSWORD_ERROR || errorCode === SECURITY_HANDLER_ERROR;
    this.refusalCode = isEncrypted ? 'pdf_password_protected' : 'file_damaged';
  }
}

/** Opens the PDF in `bytes`. Throws `PdfOpenError` when it is damaged or needs a password. */
export async function openPdf(bytes: Uint8Array): Promise<PdfFile> {
  const pdfium = await createPdfium();
  const address = pdfium.wasmExports.malloc(bytes.length);
  pdfium.HEAPU8.set(bytes, address);
  const document = pdfium._FPDF_LoadMemDocument(address, bytes.length, 0);
  if (!document) throw new PdfOpenError(pdfium._FPDF_GetLastError());

  return {
    pageCount: pdfium._FPDF_GetPageCount(document),
    readPage(pageNumber, read) {
      const handle = pdfium._FPDF_LoadPage(document, pageNumber - 1);
      if (!handle) return null;
      try {
        return read({ pdfium, handle });
      } finally {
        pdfium._FPDF_ClosePage(handle);
      }
    },
  };
}
