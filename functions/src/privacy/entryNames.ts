import { normalizeText } from '@pagesprout/domain/text';

const MAX_LABEL_LENGTH = 40;

/**
 * Returns a directory name that is safe on any file system, whatever `label` holds. The number
 * from `index` keeps siblings distinct and avoids reserved names.
 */
export function getDirectoryName(index: number, label: string): string {
  const words = normalizeText(label.replace(/[^\p{L}\p{M}\p{N}_-]/gu, ' '));
  const shortLabel = [...words].slice(0, MAX_LABEL_LENGTH).join('');
  return `${String(index + 1).padStart(2, '0')} ${shortLabel}`.trim();
}
