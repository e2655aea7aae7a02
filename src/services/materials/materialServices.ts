import type { ImageSize } from '@pagesprout/domain/materialFiles';

import type { UploadResponse, UploadTarget } from './uploadRequest';

export type PhotoSource = 'camera' | 'library';

export interface PickedFile {
  uri: string;
  name: string;
  mimeType?: string;
}

export interface EncodedPhoto extends ImageSize {
  uri: string;
}

export interface MaterialPicker {
  /** Asks for access if the system still allows it, and returns whether access is granted. */
  requestAccess(source: PhotoSource): Promise<boolean>;
  /** Returns no file when the parent cancels. */
  pickPdf(): Promise<PickedFile[]>;
  /** Returns no file when the parent cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedFile[]>;
  /** Returns an upright, downsized JPEG or PNG copy with no metadata. */
  encodePhoto(photo: PickedFile): Promise<EncodedPhoto>;
}

export interface TransferOptions {
  signal: AbortSignal;
  /** Receives the fraction of the body that has been sent. */
  onProgress: (fraction: number) => void;
}

export interface LocalFiles {
  getSize(uri: string): Promise<number>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Posts the files at `uris`, concatenated. Rejects only when no response arrives. */
  postFiles(
    uris: string[],
    target: UploadTarget,
    options: TransferOptions,
  ): Promise<UploadResponse>;
}

export interface PdfViewer {
  /** Shows `file` in the system's viewer. Rejects when the phone has none. */
  open(file: PickedFile): Promise<void>;
}

export interface MaterialServices {
  materialPicker: MaterialPicker;
  localFiles: LocalFiles;
  pdfViewer: PdfViewer;
}
