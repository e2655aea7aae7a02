import { solveCalculation } from './arithmetic/solveCalculation';
import { removeAnswer } from './numberTasks/readTask';
import { DECIMAL, FRACTION } from './reading/numberLiteral';
import { parseExpression } from './reading/parseExpression';
import { tokenize } from './reading/tokenize';
import type { Problem, SheetItem } from './types';

const FIRST = `(?<a>[£$€]?${DECIMAL})`;
const SECOND = `(?<b>[£$€]?${DECIMAL})`;

const SIGNED_FIRST = `(?<a>[£$€−]?${DECIMAL})`;
const SIGNED_SECOND = `(?<b>[£$€−]?${DECIMAL})`;

function compileTemplates(
  templates: readonly (readonly [string, ...string[]])[],
): [RegExp, ...string[]][] {
  return templates.map(([source, ...rest]) => [new RegExp(`^${source}$`, 'i'), ...rest]);
}

/** A phrase, its calculation and its wording in the stem, with `A` and `B` for its numbers. */
const PHRASES = compileTemplates([
  [`(?:the )?total of ${FIRST} and ${SECOND}`, 'A + B', 'the total of A and B'],
  [`add ${FIRST} (?:and|to) ${SECOND}`, 'A + B', 'A + B'],
  [`(?:the )?product of ${SIGNED_FIRST} and ${SIGNED_SECOND}`, 'A × B', 'the product of A and B'],
  [`multiply ${FIRST} (?:by|and) ${SECOND}`, 'A × B', 'A × B'],
  [`divide ${FIRST} by ${SECOND}`, 'A ÷ B', 'A ÷ B'],
  [`(?:the )?sum of ${SIGNED_FIRST} and ${SIGNED_SECOND}`, 'A + B', 'the sum of A and B'],
  [`${SIGNED_FIRST} added to ${SIGNED_SECOND}`, 'B + A', 'A added to B'],
  [`(?:subtract|take) ${FIRST} (?:away )?from ${SECOND}`, 'B − A', 'B − A'],
  [`(?:the )?difference between ${FIRST} and ${SECOND}`, 'A − B', 'the difference between A and B'],
  [`(?:the )?difference between ${FIRST} and ${SECOND}`, 'B − A', 'the difference between A and B'],
  [`${FIRST} more than ${SIGNED_SECOND}`, 'B + A', 'A more than B'],
  [`${FIRST} (?:less|fewer) than ${SIGNED_SECOND}`, 'B − A', 'A less than B'],
  [`(?:the )?quotient of ${FIRST} and ${SECOND}`, 'A ÷ B', 'A ÷ B'],
  [`(?:double|twice) ${FIRST}`, 'A + A', 'double A'],
  [`(?:half of|halve) ${FIRST}`, '1/2 of A', 'half of A'],
]);

/** One to three words that add no quantity, comparison or negation to a story problem. */
const WORD = String.raw`(?!(?:each|every|half|twice|double|dozen|pairs?|times|more|fewer|less|not|no|all|some|and|but|one|two|three|four|five|six|seven|eight|nine|ten)\b)[a-z]+`;
const WORDS = `${WORD}(?: ${WORD}){0,2}`;
const OWNER = String.raw`(?<owner>${WORDS}) (?:has|had|have|buys|bought|bakes|baked|picks|picked)`;
const THEN = String.raw`(?:\. (?:he|she|they|I|\k<owner>)(?: then)?| and(?: then)?)`;
const LOSES = '(?:gives|gave|eats|ate|loses|lost|sells|sold|uses|used|spends|spent)(?: away)?';
const SUBJECT = String.raw`(?:does|do|did|will|has) (?:he|she|they|I|\k<owner>)`;
const HOW_MUCH = String.raw`How (?:many|much)(?: \k<things>| money)?`;
const LEFT = `${HOW_MUCH} (?:(?:are|is|were|was)|${SUBJECT} (?:have|got)) left\\?`;
const HOLDING = `${OWNER} ${FIRST}(?: (?<things>${WORDS}))?`;

/** A whole story problem with two numbers, and the calculation that answers it. */
const STORIES = compileTemplates([
  [
    `${HOLDING}${THEN} ${LOSES} ${SECOND}(?: \\k<things>| of them)?(?: away)?(?: (?:to|on) ${WORDS})?\\. ${LEFT}`,
    'A − B',
  ],
  [
    `${HOLDING}${THEN} ${LOSES} (?<b>${FRACTION}|\\d\\d?%) of (?:it|them)(?: on ${WORDS})?\\. ${LEFT}`,
    'A − (B × A)',
  ],
  [
    `${HOLDING}${THEN} (?:buys|bought|finds|found|gets|got|wins|won|picks|picked|is given) ${SECOND} more(?: \\k<things>)?\\. ${HOW_MUCH} ${SUBJECT} have (?:now|altogether|in total|in all)\\?`,
    'A + B',
  ],
  [
    `${WORDS} has ${FIRST} (?<things>${WORDS})(?:\\.| and) ${WORDS} has ${SECOND}(?: \\k<things>)?\\. ${HOW_MUCH} (?:do they have|are there) (?:altogether|in total|in all)\\?`,
    'A + B',
  ],
  [
    `There are ${FIRST} (?<things>${WORDS}) (?:in|on) (?:a|one|each|every) (?<group>${WORD})\\. ${HOW_MUCH} (?:are |will )?(?:there )?(?:be )?(?:in|on) ${SECOND} \\k<group>e?s\\?`,
    'A × B',
  ],
  [
    `(?:A|One|Each) (?<group>${WORD}) (?:holds|has|contains) ${FIRST} (?<things>${WORDS})\\. ${HOW_MUCH} (?:are )?(?:there )?(?:in|on) ${SECOND} \\k<group>e?s\\?`,
    'A × B',
  ],
  [
    `${WORDS} (?:has|buys|bought) ${FIRST} (?<group>${WORD}?)e?s(?: of ${WORD})?\\. Each \\k<group>e? (?:holds|has|contains) ${SECOND} (?<things>${WORDS})\\. ${HOW_MUCH} (?:are there|does ${WORD} have)(?: altogether| in total| in all)\\?`,
    'A × B',
  ],
  [
    `(?:An?|One|Each) (?<group>${WORDS}) costs ${FIRST}\\. (?:How much (?:do|will|would)|What is the cost of) ${SECOND} \\k<group>e?s(?: cost)?\\?`,
    'A × B',
  ],
  [
    `(?:${WORDS} shares )?${FIRST}(?: (?<things>${WORDS}?))?(?: (?:are|is) shared)? equally (?:between|among) ${SECOND} ${WORD}\\. ${HOW_MUCH} (?:does|do|will) (?:each(?: ${WORD})?|they each) (?:get|receive)\\?`,
    'A ÷ B',
  ],
]);

function fillTemplate(template: string, { a = '', b = '' }: Record<string, string>): string {
  return template.replace(/\b[AB]\b/g, (name) => (name === 'A' ? a : b));
}

function solveTemplate(
  calculation: string,
  groups: Record<string, string>,
  schoolYear: number | null,
): Problem | null {
  const text = fillTemplate(calculation, groups).replace(/ (−[\d,.]+)/, ' ($1)');
  const expression = parseExpression(tokenize(text, 'units'));
  const problem = expression && solveCalculation(expression, schoolYear);
  const isSigned = Object.values(groups).some((value) => value?.startsWith('−'));
  return problem && (isSigned || !problem.answer.startsWith('−')) ? problem : null;
}

/** Solves a calculation in words, such as "10 more than 45" or "Find the product of 6 and 7". */
export function solvePhrase(
  { text, instruction, title }: SheetItem,
  schoolYear: number | null,
): Problem[] {
  const phrase = removeAnswer(text.replace(/^(?:what is|find|work out|calculate) /i, '')).replace(
    /[.?]$/,
    '',
  );
  const [verb] =
    /^(?:double|halve)(?= (?:these|each|the))(?!.*\b(?:and|or) (?:double|halve))/i.exec(
      instruction,
    ) ?? [];
  // Under "Divide", "56/7" is a division and not a fraction.
  const isDivision = /\bdivide\b/i.test(instruction) && !/fraction/i.test(instruction + title);
  const fullPhrase =
    verb && /^\d/.test(phrase)
      ? `${verb} ${phrase}`
      : phrase.replace(/^(\d+) ?\/ ?(\d+)$/, (text, a: string, b: string) =>
          isDivision && Number(a) % Number(b) === 0 ? `divide ${a} by ${b}` : text,
        );
  return PHRASES.flatMap(([pattern, calculation = '', wording = '']) => {
    const groups = pattern.exec(fullPhrase)?.groups;
    const problem = groups && solveTemplate(calculation, groups, schoolYear);
    if (!problem) return [];
    const concept = groups.b === undefined ? 'Doubling and halving' : problem.concept;
    return { ...problem, stem: `What is ${fillTemplate(wording, groups)}?`, concept };
  });
}

/** Solves a story problem only when a template accounts for every one of its words. */
export function solveStoryProblem({ text }: SheetItem): Problem[] {
  const stem = text.replace(/\? .*$/, '?');
  return STORIES.flatMap(([pattern, calculation = '']) => {
    const groups = pattern.exec(stem)?.groups;
    if (!groups) return [];
    const rate = calculation.includes('(') ? solveTemplate('B of A', groups, null) : null;
    const problem = rate
      ? solveTemplate('A − B', { ...groups, b: rate.answer }, null)
      : solveTemplate(calculation, groups, null);
    const isCountable = problem && /^(?:[£$€][\d,.]+|[\d,]+)$/.test(problem.answer);
    if (!problem || !isCountable) return [];
    const firstStep = rate ? `${groups.b} of ${groups.a} is ${rate.answer}. ` : '';
    const calculationText = problem.stem.replace(/^What is (.*)\?$/, '$1');
    const explanation = `${firstStep}Work out ${calculationText}. ${problem.explanation}`;
    return { ...problem, stem, explanation, concept: 'Word problems' };
  });
}
