import { formatDecimal } from '../formatNumber';
import { getText, hasRateWord, isPortion } from './storyChecks';
import { getLemma } from './storyWords';
import type { Quantity, Story } from './types';

const EACH_STATEMENT =
  /^(?:each (\w+) (?:has|had|holds|contains|costs?) \S+(?: \w+)?|there (?:are|were) \S+ \w+ (?:in|on) each (\w+))$/;

/** Rewrites amounts in pence as pounds when `story` has both. */
export function convertPenceToPounds(story: Story): Story {
  if (!story.quantities.some(({ unit }) => unit === '£')) return story;
  const quantities = story.quantities.map((quantity) => {
    const value = quantity.value.div(100);
    return quantity.unit === 'p'
      ? { ...quantity, value, digits: formatDecimal(value, 2) ?? '', unit: '£' }
      : quantity;
  });
  return { ...story, quantities };
}

/** True for "4 bags of 6 pears", "3 pens at £2 each" and "4 bags. Each bag holds 6 pears". */
function isRateOf(count: Quantity, rate: Quantity): boolean {
  const lead = count.before.join(' ');
  if (
    count.unit ||
    count.noun === '' ||
    rate.noun === '' ||
    isPortion(count) ||
    isPortion(rate) ||
    hasRateWord(lead)
  )
    return false;
  if (count.clause !== rate.clause) {
    const [, subject, object] = EACH_STATEMENT.exec(getText(rate)) ?? [];
    return getLemma(subject ?? object ?? '') === count.noun && !hasRateWord(getText(count));
  }
  const link = rate.before.join(' ');
  const tail = rate.after.join(' ');
  if (link === 'of') return !hasRateWord(tail);
  return (
    /^(?:at|for|costing|with|that cost|which cost)$/.test(link) &&
    /^(?:(?:in|on) )?each(?: \w+)?$/.test(tail) &&
    (!/each \w/.test(tail) || getLemma(rate.after.at(-1) ?? '') === count.noun)
  );
}

/** Replaces each count of groups and the rate after it with one quantity, their product. */
export function multiplyGroups(story: Story): Story {
  const quantities: Quantity[] = [];
  for (const rate of story.quantities) {
    const count = quantities.at(-1);
    if (!count || count.clause.isQuestion || !isRateOf(count, rate)) {
      quantities.push(rate);
      continue;
    }
    const digits = `${count.digits} × ${rate.digits}`;
    const words = [...count.before, digits, ...rate.modifiers, rate.noun, count.noun];
    quantities[quantities.length - 1] = {
      ...rate,
      value: count.value.mul(rate.value),
      digits: `(${digits})`,
      before: count.before,
      after: [],
      clause: { ...count.clause, words },
    };
  }
  return { ...story, quantities };
}
