import { GAIN_VERBS, getSign, isStartingAmount, LOSS_VERBS } from './gainsAndLosses';
import {
  asksForNounOf,
  asksOnlyAbout,
  countsSameNoun,
  getResultKind,
  getText,
  hasRateWord,
  isPlainAmount,
  isPortion,
  listLemmas,
} from './storyChecks';
import { getLemma } from './storyWords';
import type { Quantity, Schema, Story } from './types';

const REMAINDER_QUESTION = /\b(?:left(?! (?:the|at|early))|remain\w*|still)\b/;

/** False when a pronoun in the question could mean somebody who was given something. */
function asksAboutOwner(story: Story): boolean {
  const pronoun = /\b(?:he|she|they)\b/.exec(story.question.text)?.[0];
  if (!pronoun || REMAINDER_QUESTION.test(story.question.text)) return true;
  const gifts = story.quantities.filter(({ clause }) =>
    /^(?:give|lend|sell|pay)$/.test(clause.verb),
  );
  return gifts.every(
    ({ clause }) =>
      clause.words.includes(pronoun) || clause.subject !== story.quantities[0]?.clause.subject,
  );
}

/** An amount goes up or down, and the question asks what it is in the end. */
export const solveChange: Schema = (story) => {
  const { quantities, question, remarks } = story;
  const [start, ...changes] = quantities;
  if (!start || remarks.length > 0 || !quantities.every(isPlainAmount) || !isStartingAmount(start))
    return null;
  const isOfSameKind = (change: Quantity): boolean =>
    countsSameNoun(start, change) &&
    change.modifiers.every((word) => start.modifiers.includes(word));
  const signs = changes.map((change) => (isOfSameKind(change) ? getSign(start, change) : null));
  const asksForEnd = signs.includes('−')
    ? REMAINDER_QUESTION.test(question.text) ||
      /\b(?:have|there|are)\b.*\bnow\b/.test(question.text)
    : /\b(?:have|there|are)\b.*\b(?:now|altogether|in all|in total)\b/.test(question.text);
  const known = listLemmas(start).filter((lemma) => lemma !== start.clause.verb);
  if (/\bleft to \w+$/.test(question.text)) known.push(...changes.map(({ clause }) => clause.verb));
  if (story.introduction.some((word) => LOSS_VERBS.has(getLemma(word)))) return null;
  if (
    signs.includes(null) ||
    !asksForEnd ||
    /\b(?:more|than)\b/.test(question.text) ||
    hasRateWord(question.text)
  )
    return null;
  if (!asksForNounOf(story, start) || !asksOnlyAbout(story, known) || !asksAboutOwner(story))
    return null;

  const createFormula = (operators: readonly (string | null)[]): string =>
    [start.digits, ...operators.map((sign, index) => `${sign} ${changes[index]?.digits}`)].join(
      ' ',
    );
  const actions = [...new Set(signs)].map((sign) =>
    sign === '+' ? 'add what is gained' : 'take away what goes',
  );
  return {
    rule: `Start with the first amount, then ${actions.join(' and ')}`,
    formula: createFormula(signs),
    mistakes: [
      createFormula(signs.map((sign) => (sign === '+' ? '−' : '+'))),
      createFormula(signs.slice(0, -1)),
    ],
    ...getResultKind(start),
  };
};

/** An amount and what is left of it are given, and the question asks how much has gone. */
export const solveMissingChange: Schema = (story) => {
  const [start, end, other] = story.quantities;
  if (
    !start ||
    !end ||
    other ||
    !isPlainAmount(start) ||
    !isStartingAmount(start) ||
    isPortion(end)
  )
    return null;
  const lossVerb = story.question.lemmas.find((lemma) => LOSS_VERBS.has(lemma));
  const endText = getText(end);
  const isEnd =
    !end.clause.isQuestion &&
    /\b(?:ha[sd]|have|is|are|was|were)\b.*\bleft\b/.test(endText) &&
    !hasRateWord(endText);
  const lossVerbs = [...story.remarks, ...end.before]
    .map(getLemma)
    .filter((lemma) => LOSS_VERBS.has(lemma) || GAIN_VERBS.has(lemma));
  if (
    !lossVerb ||
    !isEnd ||
    lossVerbs.join() !== lossVerb ||
    /\b(?:more|than|each)\b/.test(story.question.text)
  )
    return null;
  if (
    !countsSameNoun(start, end) ||
    !asksForNounOf(story, start) ||
    story.remarks.filter((word) => word === 'some').length > 1
  )
    return null;
  return {
    rule: 'Take what is left away from the first amount',
    formula: `${start.digits} − ${end.digits}`,
    mistakes: [`${start.digits} + ${end.digits}`, end.digits],
    ...getResultKind(start),
  };
};

/** A fraction or a percentage of an amount is given, and the question asks for it or for the rest. */
export const solvePortion: Schema = (story) => {
  const { quantities, question, remarks } = story;
  const [whole, portion, other] = quantities;
  if (
    !whole ||
    !portion ||
    other ||
    !isPlainAmount(whole) ||
    !isPortion(portion) ||
    portion.value.gte(1)
  )
    return null;
  const isOfWhole = /^of (?:it|them|these|(?:the|his|her|their|my) (\w+))\b|^(?:are|were)\b/.exec(
    portion.clause.words.slice(portion.before.length + 1).join(' '),
  );
  if (
    !isOfWhole ||
    (isOfWhole[1] && getLemma(isOfWhole[1]) !== whole.noun) ||
    portion.clause.isQuestion
  )
    return null;
  if (
    remarks.length > 0 ||
    hasRateWord(question.text + getText(portion)) ||
    /\b(?:more|than|altogether|total|all)\b/.test(question.text)
  )
    return null;
  const part =
    portion.unit === '%'
      ? `${whole.digits} ÷ 100 × ${portion.digits}`
      : `${whole.digits} ÷ ${portion.value.d}${portion.value.n === 1n ? '' : ` × ${portion.value.n}`}`;
  const rest = `${whole.digits} − ${part}`;
  const finding = `Find ${portion.digits}${portion.unit === '%' ? '%' : ''} of the amount`;
  const kind = getResultKind(whole);
  if (REMAINDER_QUESTION.test(question.text)) {
    const isLoss = isStartingAmount(whole) && getSign(whole, portion) === '−';
    return isLoss && asksForNounOf(story, whole) && asksOnlyAbout(story, listLemmas(whole))
      ? {
          rule: `${finding}, then take it away`,
          formula: rest,
          mistakes: [part, `${whole.digits} + ${part}`],
          ...kind,
        }
      : null;
  }
  const ownLemmas = listLemmas(portion).filter((lemma) => !listLemmas(whole).includes(lemma));
  const namesPortion = question.lemmas.some((lemma) => ownLemmas.includes(lemma));
  const isAsked = asksForNounOf(story, whole) || ownLemmas.includes(question.noun);
  return namesPortion && isAsked && asksOnlyAbout(story, [...listLemmas(whole), ...ownLemmas])
    ? {
        rule: finding,
        formula: part,
        mistakes: [rest, `${whole.digits} ÷ ${portion.value.d}`, `${part} × 2`],
        ...kind,
      }
    : null;
};

/** Things are bought with a larger amount, and the question asks for the change. */
export const solveCashChange: Schema = ({ quantities, question, remarks }) => {
  if (!/^how much change\b/.test(question.text) || remarks.length > 0) return null;
  const isPayment = ({ before, after, clause }: Quantity): boolean =>
    /^(?:note|bill|coin)$/.test(after[0] ?? '')
      ? /^(?:a|an)$/.test(before.at(-1) ?? '')
      : /\bpa(?:y|ys|id) with$/.test(before.join(' ')) ||
        (clause.isQuestion && before.at(-1) === 'from');
  const [payment, otherPayment] = quantities.filter(isPayment);
  const prices = quantities.filter((quantity) => quantity !== payment);
  const isPrice = (price: Quantity): boolean =>
    isPlainAmount(price) &&
    /^(?:buy|cost|spend)$/.test(price.clause.verb) &&
    countsSameNoun(payment ?? price, price);
  if (payment?.noun !== 'money' || otherPayment || !prices.every(isPrice)) return null;
  const cost =
    prices.length === 1 ? prices[0]?.digits : `(${prices.map(({ digits }) => digits).join(' + ')})`;
  const formula = `${payment.digits} − ${cost}`;
  return {
    rule: 'The change is the money handed over minus the cost',
    formula,
    mistakes: [
      `${formula} + ${payment.unit === 'p' ? 10 : 1}`,
      `${cost}`,
      `${payment.digits} + ${cost}`,
    ],
    unit: payment.unit,
  };
};
