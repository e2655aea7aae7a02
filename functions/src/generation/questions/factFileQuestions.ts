import type { StudyText } from '../analysis/studyText';
import { findOtherValues, getDigitCount, writeQuantity } from '../distractors/numberDistractors';
import type { Distractor } from '../distractors/types';
import type { Attribute } from '../facts/factFiles';
import { getContentStems, getOverlap } from '../language/contentWords';
import { isPlural } from '../language/inflection';
import { restoreCase } from '../terms/casing';
import { findThesaurusEntry } from '../thesaurus/thesaurus';
import { writeCellStatement } from './cellStems';
import type { Draft } from './draft';

const MEASUREMENT = /^((?:about|around|approx\.|up to|over) )?(\d[\d,]*(?:\.\d+)?)(\D*)$/i;
/** Nobody is expected to remember more significant digits than this. */
const MAX_DIGIT_COUNT = 4;
const LIFE_DATE_LABEL = /^(born|died|date of birth)$/;

function writeEntity({ entity, label }: Attribute, text: StudyText): string {
  const isAnimal = /^(habitat|diet|prey|predators?|life ?span|animal group)$/.test(label);
  const words = restoreCase(entity, text);
  const isCommon = /^(?!the )\p{Ll}/u.test(words) || (isAnimal && !/^the /.test(words));
  return isCommon && !isPlural(words) ? `the ${words}` : words;
}

function writeStem(label: string, entity: string): string {
  if (/birth/.test(label)) return `Where was ${entity} born?`;
  if (label.endsWith(' for')) return `What is ${entity} ${label}?`;
  if (label === 'continent') return `Which continent is ${entity} in?`;
  if (/^(job|occupation|nationality)$/.test(label)) return `What was ${entity}'s ${label}?`;
  if (/^(founder|author)$/.test(label)) return `Who was the ${label} of ${entity}?`;
  const [, counted] = /^number of (.+)$/.exec(label) ?? [];
  if (counted) return `How many ${counted} ${isPlural(entity) ? 'do' : 'does'} ${entity} have?`;
  const preposition = /^\w+est /.test(label) ? 'in' : 'of';
  return `What ${isPlural(label) ? 'are' : 'is'} the ${label} ${preposition} ${entity}?`;
}

/** Returns other amounts for a measurement, or the thesaurus's alternatives to a word or a name. */
function findAlternatives({ label, value }: Attribute): string[] {
  const [, qualifier = '', digits, unit = ''] = MEASUREMENT.exec(value) ?? [];
  if (digits) {
    const amount = Number(digits.replaceAll(',', ''));
    if (getDigitCount(amount) > MAX_DIGIT_COUNT) return [];
    return findOtherValues({
      value: amount,
      unit,
      isApproximate: qualifier !== '',
      statement: value,
    }).map((other) => qualifier + writeQuantity(other, unit));
  }
  const stems = getContentStems(label);
  const entry =
    findThesaurusEntry(value, 'name', stems) ?? findThesaurusEntry(value, 'noun', stems);
  return entry?.alternatives ?? [];
}

/** Returns questions on the lines of fact files. Other files' values for the label come first. */
export function writeFactFileDrafts(attributes: readonly Attribute[], text: StudyText): Draft[] {
  const describe = (attribute: Attribute): string =>
    writeCellStatement({
      attribute: attribute.label,
      entity: writeEntity(attribute, text),
      value: attribute.value,
    });
  return attributes
    .filter(({ label }) => !LIFE_DATE_LABEL.test(label))
    .map((attribute) => {
      const { entity, label, value, passage, source } = attribute;
      const stated: Distractor[] = attributes
        .filter((other) => other.label === label && other.entity !== entity)
        .filter((other) => getOverlap(getContentStems(value), getContentStems(other.value)) <= 0.5)
        .map((other) => ({ text: other.value, contrast: describe(other) }));
      const otherLine = attributes.find((other) => other.entity === entity && other !== attribute);
      return {
        memoryAid: otherLine && describe(otherLine),
        fact: { passage, source, statement: describe(attribute) },
        stem: writeStem(label, writeEntity(attribute, text)),
        answer: value,
        distractors: [...stated, ...findAlternatives(attribute).map((other) => ({ text: other }))],
        factKey: `cell:${entity}:${label}`,
        form: 'fact_file',
        features: [MEASUREMENT.test(value) ? 'fact_file:number' : 'fact_file:words'],
      };
    });
}
