import { createWordSet } from '../../language/tokens';
import { getText, HOLDING_VERBS, isPartitive } from './storyChecks';
import type { Quantity } from './types';

export const GAIN_VERBS = createWordSet(
  'buy find get win pick receive earn collect make bake cook catch save grow gather',
);
export const LOSS_VERBS = createWordSet(
  'give eat sell spend lose use break donate drink pay lend pop remove spill',
);
const VANISHING_VERBS = createWordSet('die melt burst pop escape');
const DEPARTURE =
  /\b(?:(?:fl[yei]\w*|sw[ia]m\w*|r[ua]ns?|walk\w*|hop\w*|go|goes|went|get|gets|got|dr[io]ves?|f[ae]ll\w*) (?:away|off|home)|(?:threw|throws?|took|takes?|taken|cuts?) (?:away|out|off))\b/;
const ARRIVAL = /\b(?:join\w*|arrive[sd]?|(?:get|gets|got) on)\b/;

export function isStartingAmount({ clause, noun }: Quantity): boolean {
  const isPurchase = noun === 'money' && clause.verb === 'buy';
  return !isPurchase && (HOLDING_VERBS.has(clause.verb) || GAIN_VERBS.has(clause.verb));
}

/** True for an amount that is in a place or a thing, so that anybody can add to it or take from it. */
function isShared({ clause, before, after, unit, noun }: Quantity): boolean {
  const isSizeOfThing =
    /^(?:an?|the) .*(?:is|was|holds|contains)$/.test(before.join(' ')) &&
    unit !== null &&
    noun !== 'money';
  const isInObject =
    /^(?:on|in) it$/.test(after.join(' ')) || (noun === 'page' && clause.verb === 'have');
  return clause.subject === 'there' || clause.subject === '' || isSizeOfThing || isInObject;
}

/** Returns whether `change` adds to or takes from the amount `start`, or null when it is unclear. */
export function getSign(start: Quantity, change: Quantity): '+' | '−' | null {
  const { subject, verb } = change.clause;
  const text = getText(change);
  if (subject === '') {
    if (
      DEPARTURE.test(text) ||
      VANISHING_VERBS.has(verb) ||
      (LOSS_VERBS.has(verb) &&
        /^(?:of them )?(?:is|are|was|were) (?!given (?:to|by))/.test(change.after.join(' ')))
    )
      return '−';
    return isShared(start) && ARRIVAL.test(text) ? '+' : null;
  }
  if (subject !== start.clause.subject && !isShared(start)) {
    const isGift =
      verb === 'give' &&
      /^(?:him|her|me)$/.test(change.before.filter((word) => word !== 'another').at(-1) ?? '');
    return isGift ? '+' : null;
  }
  if (/\b(?:is|was|are|were) given\b/.test(text)) return isShared(start) ? null : '+';
  if (start.noun === 'money' && verb === 'buy') return '−';
  if (start.noun === 'money' && verb === 'sell') return null;
  if (LOSS_VERBS.has(verb) || DEPARTURE.test(text) || (verb === 'read' && start.noun === 'page'))
    return '−';
  if (start.noun === 'money' && /^(?:for|at|worth|costing)$/.test(change.before.at(-1) ?? ''))
    return null;
  return GAIN_VERBS.has(verb) && !isShared(start) && !isPartitive(change) ? '+' : null;
}
