import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharer {
  /** Downloads the zip file at `url` and opens the share sheet for it. */
  shareZip(url: string, fileName: string): Promise<void>;
  /** Deletes the downloads, which must outlive the share sheet for the receiving app to read. */
  clearDownloads(): void;
}

export function createNativeFileSharer(): FileSharer {
  const directory = new Directory(Paths.cache, 'exports');
  return {
    async shareZip(url, fileName) {
      directory.create({ idempotent: true });
      const destination = new File(directory, fileName);
      await File.downloadFileAsync(url, destination, { idempotent: true });
      await shareAsync(destination.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
    },
    clearDownloads() {
      if (directory.exists) directory.delete();
    },
  };
}
