import { AppError, type ErrorCode } from '@pagesprout/domain/errors';
import { MATERIAL_LIMITS } from '@pagesprout/domain/limits';
import type { MaterialKind } from '@pagesprout/domain/material';
import { findSizeRefusal, isImageTooSmall } from '@pagesprout/domain/materialFiles';
import { createStore, type StoreApi } from 'zustand';

import { getErrorCode } from '../../lib/errors';
import { combineHashes } from '../../services/materials/fileHashes';
import type {
  MaterialServices,
  PhotoSource,
  PickedFile,
} from '../../services/materials/materialServices';
import { createHashQueue, type HashTask } from './hashQueue';

export type FileSource = PhotoSource | 'pdf';

export interface SelectedFile {
  /** The bytes to upload, which for a photo are a re-encoded copy. Unique in a selection. */
  uri: string;
  name: string;
  source: FileSource;
  sizeBytes: number;
  /** Hashes the file as it was picked. */
  hashTask: HashTask;
}

export interface Selection {
  /** One PDF, or photos in page order. */
  files: SelectedFile[];
  /** The hashed fraction of each file, by `uri`. */
  hashFractions: Record<string, number>;
  isPicking: boolean;
  /** Why the latest pick, or a part of it, was refused. */
  errorCode: ErrorCode | null;
  deniedSource: PhotoSource | null;
  /** Opens a picker and adds its files, or puts one in place of `replacedFile`. Never rejects. */
  pickFiles(source: FileSource, replacedFile?: SelectedFile): Promise<void>;
  removeFile(file: SelectedFile): void;
  getSha256(): Promise<string>;
  cancelHashing(): void;
}

export function getMaterialKind(files: readonly Pick<SelectedFile, 'source'>[]): MaterialKind {
  return files[0]?.source === 'pdf' ? 'pdf' : 'image';
}

/** Returns the files that one visit to Upload Material has picked. Hashing starts at once. */
export function createSelectionStore(services: MaterialServices): StoreApi<Selection> {
  const { materialPicker, localFiles } = services;
  const startHashing = createHashQueue(localFiles);

  async function encodePhoto(photo: PickedFile): Promise<string> {
    const encoded = await materialPicker.encodePhoto(photo).catch((error: unknown) => {
      throw new AppError('file_damaged', 'The photo could not be decoded', { cause: error });
    });
    if (isImageTooSmall(encoded)) {
      throw new AppError('image_too_small', `The photo is ${encoded.width} by ${encoded.height}`);
    }
    return encoded.uri;
  }

  return createStore<Selection>((set, get) => {
    async function openPicker(source: FileSource, isReplacing: boolean): Promise<PickedFile[]> {
      if (source === 'pdf') return materialPicker.pickPdf();
      if (!(await materialPicker.requestAccess(source))) {
        set({ deniedSource: source });
        return [];
      }
      const freeCount = MATERIAL_LIMITS.maxImageCount - get().files.length;
      return materialPicker.pickPhotos(source, isReplacing ? 1 : freeCount);
    }

    async function addFile(
      picked: PickedFile,
      source: FileSource,
      replacedFile?: SelectedFile,
    ): Promise<void> {
      const uri = source === 'pdf' ? picked.uri : await encodePhoto(picked);
      const sizeBytes = await localFiles.getSize(uri);
      const otherFiles = get().files.filter((file) => file !== replacedFile);
      const fileSizes = [...otherFiles.map((file) => file.sizeBytes), sizeBytes];
      const refusalCode = findSizeRefusal(getMaterialKind([{ source }]), fileSizes);
      if (refusalCode) throw new AppError(refusalCode, `fileSizes ${fileSizes} were refused`);

      const hashTask = startHashing(picked.uri, (fraction) =>
        set({ hashFractions: { ...get().hashFractions, [uri]: fraction } }),
      );
      const newFile = { uri, name: picked.name, source, sizeBytes, hashTask };
      replacedFile?.hashTask.cancel();
      set({
        files: replacedFile
          ? get().files.map((file) => (file === replacedFile ? newFile : file))
          : [...otherFiles, newFile],
      });
    }

    function reportError(error: unknown): void {
      set({ errorCode: getErrorCode(error) });
    }

    return {
      files: [],
      hashFractions: {},
      isPicking: false,
      errorCode: null,
      deniedSource: null,

      async pickFiles(source, replacedFile) {
        if (get().isPicking) return;
        set({ isPicking: true, errorCode: null, deniedSource: null });
        const pickedFiles = await openPicker(source, replacedFile !== undefined).catch(reportError);
        // One at a time bounds memory, and a refused photo does not lose the others.
        for (const picked of pickedFiles ?? []) {
          await addFile(picked, source, replacedFile).catch(reportError);
        }
        set({ isPicking: false });
      },

      removeFile(removedFile) {
        removedFile.hashTask.cancel();
        set({ files: get().files.filter((file) => file !== removedFile), errorCode: null });
      },

      async getSha256() {
        return combineHashes(await Promise.all(get().files.map((file) => file.hashTask.result)));
      },

      cancelHashing: () => get().files.forEach((file) => file.hashTask.cancel()),
    };
  });
}
