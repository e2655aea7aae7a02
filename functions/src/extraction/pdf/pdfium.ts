import { PDFiumModule } from '@hyzyla/pdfium';

type NativeFunctionName =
  | 'FPDF_InitLibrary'
  | 'FPDF_GetPageWidthF'
  | 'FPDF_GetPageHeightF'
  | 'FPDF_PageToDevice'
  | 'FPDFClipPath_CountPaths'
  | 'FPDFClipPath_CountPathSegments'
  | 'FPDFClipPath_GetPathSegment'
  | 'FPDFFormObj_CountObjects'
  | 'FPDFFormObj_GetObject'
  | 'FPDFPageObj_GetBounds'
  | 'FPDFPageObj_GetClipPath'
  | 'FPDFPageObj_GetFillColor'
  | 'FPDFPageObj_GetMatrix'
  | 'FPDFPageObj_GetStrokeColor'
  | 'FPDFPath_CountSegments'
  | 'FPDFPath_GetDrawMode'
  | 'FPDFPath_GetPathSegment'
  | 'FPDFPathSegment_GetPoint'
  | 'FPDFPathSegment_GetType'
  | 'FPDFText_GetCharBox'
  | 'FPDFText_GetCharOrigin'
  | 'FPDFText_GetFontInfo'
  | 'FPDFText_GetFontSize'
  | 'FPDFText_GetFontWeight'
  | 'FPDFText_GetLooseCharBox'
  | 'FPDFText_GetMatrix'
  | 'FPDFText_GetTextObject'
  | 'FPDFText_GetUnicode'
  | 'FPDFText_HasUnicodeMapError'
  | 'FPDFText_IsGenerated'
  | 'FPDFText_IsHyphen'
  | 'FPDFTextObj_GetTextRenderMode'
  | 'FPDFTextObj_SetTextRenderMode';

/** PDFium's C API. The package exports all of it, but declares types for only a part. */
export type Pdfium = Awaited<ReturnType<typeof PDFiumModule>> &
  Record<`_${NativeFunctionName}`, (...parameters: number[]) => number> & {
    HEAPF32: Float32Array;
    HEAPF64: Float64Array;
    /** The address of `OUTPUT_BYTE_COUNT` bytes that receive output parameters. */
    output: number;
  };

export const OUTPUT_BYTE_COUNT = 256;

export type Quadruple = [number, number, number, number];

/** The affine transform (x, y) -> (ax + cy + e, bx + dy + f). */
export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

/** Creates a PDFium instance with its own memory, so one damaged file cannot affect the next. */
export async function createPdfium(): Promise<Pdfium> {
  const pdfium = (await PDFiumModule({})) as Pdfium;
  pdfium._FPDF_InitLibrary();
  pdfium.output = pdfium.wasmExports.malloc(OUTPUT_BYTE_COUNT);
  return pdfium;
}

/** Returns the addresses of four consecutive output parameters of `byteCount` bytes each. */
export function getOutputAddresses({ output }: Pdfium, byteCount: 4 | 8): Quadruple {
  return [output, output + byteCount, output + 2 * byteCount, output + 3 * byteCount];
}

function readQuadruple(heap: Int32Array | Float32Array | Float64Array, address: number): Quadruple {
  const index = address / heap.BYTES_PER_ELEMENT;
  return [heap[index] ?? 0, heap[index + 1] ?? 0, heap[index + 2] ?? 0, heap[index + 3] ?? 0];
}

export function readIntegers(pdfium: Pdfium): Quadruple {
  return readQuadruple(pdfium.HEAP32, pdfium.output);
}

export function readFloats(pdfium: Pdfium): Quadruple {
  return readQuadruple(pdfium.HEAPF32, pdfium.output);
}

export function readDoubles(pdfium: Pdfium): Quadruple {
  return readQuadruple(pdfium.HEAPF64, pdfium.output);
}

export function readMatrix(pdfium: Pdfium): Matrix {
  const [e, f] = readQuadruple(pdfium.HEAPF32, pdfium.output + 16);
  return [...readFloats(pdfium), e, f];
}

/** Returns the ASCII output of a function that reported `byteCount` bytes, including the final zero. */
export function readString({ HEAPU8, output }: Pdfium, byteCount: number): string {
  if (byteCount > OUTPUT_BYTE_COUNT) return '';
  return String.fromCharCode(...HEAPU8.subarray(output, output + Math.max(0, byteCount - 1)));
}
