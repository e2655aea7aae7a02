import { MATERIAL_LIMITS } from './limits';
import { normalizeText } from './text';

/** Returns `text` as a title within the length limit. The result is empty when `text` is blank. */
function toTitle(text: string): string {
  return normalizeText(text)
    .slice(0, MATERIAL_LIMITS.maxTitleLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

/** Returns the title for a PDF called `fileName`: "water_cycle.pdf" gives "Water cycle". */
export function getFileTitle(fileName: string): string {
  const baseName = fileName.replace(/\.pdf$/i, '').replace(/_|%20/g, ' ');
  // Hyphens separate words only in a name that has no spaces.
  const words = normalizeText(baseName.includes(' ') ? baseName : baseName.replaceAll('-', ' '));
  return toTitle(words.charAt(0).toUpperCase() + words.slice(1));
}

/** Returns the most frequent of `concepts` as a title. A tie selects the earliest. */
export function getConceptTitle(concepts: readonly string[]): string {
  const countUses = (concept: string): number => concepts.filter((tag) => tag === concept).length;
  const [mainConcept = ''] = [...concepts].sort(
    (left, right) => countUses(right) - countUses(left),
  );
  return toTitle(mainConcept);
}
