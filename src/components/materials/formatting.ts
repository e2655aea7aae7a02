import { i18n } from '../../i18n';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Returns "340 KB" or "2.5 MB". */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? i18n.t('materials.upload.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) })
    : i18n.t('materials.upload.megabytes', { size: Number((sizeBytes / MEGABYTE).toFixed(1)) });
}

/** Returns "2", "2 and 5" or "2, 5 and 7". */
export function formatPageNumbers(pageNumbers: readonly number[]): string {
  if (pageNumbers.length < 2) return pageNumbers.join();
  return i18n.t('materials.status.pageList', {
    earlierPages: pageNumbers.slice(0, -1).join(', '),
    lastPage: pageNumbers.at(-1),
  });
}
