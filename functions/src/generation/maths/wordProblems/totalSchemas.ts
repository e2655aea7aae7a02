import { toSingular } from '../../language/inflection';
import { getAncestors, getNounSynset, getSenses } from '../../language/wordNet';
import {
  asksForNounOf,
  asksOnlyAbout,
  countsSameNoun,
  getAction,
  getResultKind,
  hasRateWord,
  isPartitive,
  isPlainAmount,
  listLemmas,
  PRICE_VERBS,
  TOTAL_QUESTION,
} from './storyChecks';
import { getLemma } from './storyWords';
import type { Quantity, Schema, Story } from './types';

function isKindOf(noun: string, category: string): boolean {
  if (/^(?:boy|girl)$/.test(noun)) return /^(?:child|pupil|student|person|people)$/.test(category);
  return getSenses(noun, 'noun')
    .slice(0, 2)
    .some(({ synsetOffset }) =>
      getAncestors(getNounSynset(synsetOffset)).some(({ words }) =>
        words.includes(toSingular(category)),
      ),
    );
}

/** True when the question names, in the role that `getRole` reads, every quantity or none. */
function namesAllOrNone(
  { quantities, question }: Story,
  getRole: (quantity: Quantity) => string[],
): boolean {
  const named = quantities.map((quantity) =>
    getRole(quantity)
      .filter((lemma) => question.lemmas.includes(lemma))
      .sort()
      .join(),
  );
  if (new Set(named).size === 1) return true;
  return / and /.test(question.text) && !named.includes('') && new Set(named).size === named.length;
}

/** Amounts of one kind are given, and the question asks for their total. */
export const solveTotal: Schema = (story) => {
  const { quantities, question, remarks } = story;
  const [first] = quantities;
  if (
    !first ||
    remarks.length > 0 ||
    !quantities.every(isPlainAmount) ||
    hasRateWord(question.text)
  )
    return null;
  const action = getAction(first);
  const isSpending = action === 'cost' && question.lemmas.some((lemma) => PRICE_VERBS.has(lemma));
  // Without "in all", two amounts owned could be one amount at two times, unless their kinds differ.
  const areDistinctKinds =
    new Set(quantities.map(({ noun, modifiers }) => [noun, ...modifiers].join())).size ===
      quantities.length && quantities.every(({ modifiers }) => modifiers.length > 0);
  const isRepeatedAction =
    action !== 'have' &&
    question.lemmas.includes(action) &&
    quantities.every(
      ({ clause }) => clause.subject === first.clause.subject && clause.subject !== '',
    );
  if (
    !(TOTAL_QUESTION.test(question.text) || isSpending || areDistinctKinds || isRepeatedAction) ||
    /\b(?:more|than|left|still|need)\b/.test(question.text)
  )
    return null;
  if (
    action === '' ||
    quantities.some((quantity) => getAction(quantity) !== action || isPartitive(quantity))
  )
    return null;

  const isOneKind =
    quantities.every((quantity) => countsSameNoun(first, quantity)) && asksForNounOf(story, first);
  const isOneCategory =
    question.noun !== '' &&
    quantities.every(
      ({ noun, unit }) => !unit && noun !== question.noun && isKindOf(noun, question.noun),
    );
  const asksAboutAction =
    action === 'have' || action === 'cost' || question.lemmas.includes(action);
  const hasOneSubject = quantities.every(({ clause }) => clause.subject === first.clause.subject);
  if (!(isOneKind || isOneCategory) || !asksAboutAction) return null;
  if (!hasOneSubject && action !== 'cost' && /\b(?:he|she|i)\b/.test(question.text)) return null;
  const listOtherLemmas = (quantity: Quantity): string[] =>
    listLemmas(quantity).filter(
      (lemma) =>
        ![
          quantity.clause.subject,
          quantity.clause.verb,
          first.noun,
          ...quantity.modifiers,
        ].includes(lemma),
    );
  const roles = [
    ({ clause }: Quantity) => (action === 'cost' ? [] : [clause.subject]),
    ({ modifiers }: Quantity) => modifiers,
    listOtherLemmas,
  ];
  const known = [
    ...quantities.flatMap(listLemmas),
    question.noun,
    ...(action === 'cost' ? PRICE_VERBS : []),
  ];
  if (!asksOnlyAbout(story, known) || !roles.every((getRole) => namesAllOrNone(story, getRole)))
    return null;

  const terms = quantities.map(({ digits }) => digits);
  const formula = terms.join(' + ');
  return {
    rule: 'Add the amounts to find the total',
    formula,
    mistakes: [
      terms.length > 2 ? terms.slice(0, -1).join(' + ') : terms.join(' − '),
      `${formula} − 10`,
      `${formula} + 10`,
    ],
    ...getResultKind(first),
  };
};

/** A whole and some of its parts are given, and the question asks for "the rest". */
export const solveRest: Schema = (story) => {
  const { quantities, question, remarks } = story;
  const [whole, ...parts] = quantities;
  const description = /^the rest (?:of (?:them|the \w+) )?(?:are|were|is|was) (\w+)$/.exec(
    remarks.join(' '),
  )?.[1];
  if (!whole || !description || !quantities.every(isPlainAmount) || whole.noun === '') return null;
  const isPart = (part: Quantity): boolean =>
    part.before.length === 0 && part.clause.verb === 'be' && countsSameNoun(whole, part);
  const isAsked =
    question.lemmas.includes(getLemma(description)) &&
    asksOnlyAbout(story, [...listLemmas(whole), getLemma(description)]);
  if (!parts.every(isPart) || !isAsked || !/^how many (?!more|fewer)/.test(question.text))
    return null;
  const terms = quantities.map(({ digits }) => digits);
  return {
    rule: 'Take the known parts away from the whole',
    formula: terms.join(' − '),
    mistakes: [terms.join(' + '), `${terms.join(' − ')} + 10`],
    ...getResultKind(whole),
  };
};
