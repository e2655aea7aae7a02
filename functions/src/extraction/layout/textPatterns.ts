export const ANSWER_LINE = '____';

const BULLET = /^[•◦▪▫■□●○◆◇♦❖►▸▶➢➤✓✔☐❑·∙*\uFFFD]$/u;
const ENUMERATOR =
  /^(____)?(\d{1,3}\)|\d{1,2}\.\)?|\(\d{1,2}\)|Q\d{1,2}[.):]?|\(?[a-jA-H]\.|\(?[a-zA-Z]\)|\(?[ivx]{1,4}[.)])$/;
const DASH = /^[-–—]$/;
const OPERATOR = /^[-+−–×x÷=<>≤≥:/→]$/;
const SENTENCE_END = /[.!?:…][)\]"'’”]*[⁰¹²³⁴-⁹]*$/;
const OPEN_ENDING =
  /(,|\p{L}-|\s(a|an|the|of|to|in|on|at|by|for|from|with|into|and|or|but|that|which|is|are|was|were|as|than|its|their))$/u;

export function isEnumerator(word: string): boolean {
  return ENUMERATOR.test(word);
}

/** Returns whether `word` can only introduce a list item when it starts a line. */
export function isListMarker(word: string): boolean {
  return BULLET.test(word) || ENUMERATOR.test(word);
}

/** Returns whether the line `text` starts with a number or letter that labels what follows. */
function startsEnumeratedItem(text: string): boolean {
  const [first = '', second] = text.replace(/^____ /, '').split(' ', 2);
  return (ENUMERATOR.test(first) && second !== undefined) || /^\d{1,2}[.)]\p{Lu}/u.test(first);
}

/** Returns whether the line `text` starts with a list marker and has content after it. */
export function startsListItem(text: string): boolean {
  const [first = '', second = ''] = text.split(' ', 2);
  if (BULLET.test(first)) return second !== '' && !isOperator(second);
  if (DASH.test(first)) return /^\p{L}/u.test(second);
  return startsEnumeratedItem(text) || (first === 'o' && /^\p{Lu}/u.test(second));
}

export function isOperator(word: string): boolean {
  return OPERATOR.test(word);
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text);
}

/** Returns whether `text` ends with a comma, a hyphen or a word that cannot end a phrase. */
export function endsMidPhrase(text: string): boolean {
  return OPEN_ENDING.test(text);
}

export function startsLowerCase(text: string): boolean {
  return /^[("'‘“/]*\p{Ll}/u.test(text);
}

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}
