import { joinSpans } from '../analysis/clauses';
import type { Sentence } from '../analysis/sentences';
import { findTokenIndex, isWord, type Token } from '../language/tokens';
import { getSemanticClass } from '../terms/semanticClass';
import type { Person } from './types';

const MAX_CONTEXT_SENTENCE_COUNT = 3;

function findFiniteVerbIndex(tokens: readonly Token[]): number {
  return findTokenIndex(tokens, ({ isFinite }) => isFinite === true);
}

function isOtherPerson({ tag, isPlural, lemma }: Token): boolean {
  return tag === 'noun' && !isPlural && getSemanticClass(lemma) === 'person';
}

/** Returns the person who is the subject of `sentence`, unless it mentions anyone else. */
function findSolePerson({ text, tokens }: Sentence, people: readonly Person[]): Person | undefined {
  const [person, other] = people.filter(({ surname }) => text.includes(surname));
  const subjectEnd = findFiniteVerbIndex(tokens);
  const isSubject = tokens.slice(0, subjectEnd).some((token) => token.text === person?.surname);
  return isSubject && !other && !tokens.slice(subjectEnd).some(isOtherPerson) ? person : undefined;
}

/** Replaces a subject "he" or "she" with the surname of the preceding sentences' only person. */
export function resolvePronouns(
  sentences: readonly Sentence[],
  people: readonly Person[],
): Sentence[] {
  let focus: { person: Person; index: number; origin: Sentence } | undefined;
  return sentences.map((sentence, index) => {
    const { tokens, text } = sentence;
    const pronoun = tokens
      .slice(0, findFiniteVerbIndex(tokens))
      .find((token) => isWord(token, 'he', 'she'));
    const current = focus && index - focus.index <= MAX_CONTEXT_SENTENCE_COUNT ? focus : undefined;
    const person = findSolePerson(sentence, people);
    const hasOtherPerson =
      tokens.some(isOtherPerson) || people.some(({ surname }) => text.includes(surname));
    if (person) focus = { person, index, origin: sentence };
    else if (hasOtherPerson || !pronoun) focus = undefined;
    const source = current && joinSpans(current.origin.source, sentence.source);
    const isNamedFirst = tokens.some(
      ({ tag, start }) => tag === 'proper' && start < (pronoun?.start ?? 0),
    );
    if (
      !pronoun ||
      !source ||
      !sentence.isStatement ||
      isNamedFirst ||
      text.includes(current.person.surname)
    )
      return sentence;
    const { surname } = current.person;
    const name: Token = { ...pronoun, tag: 'proper', text: surname, lower: surname.toLowerCase() };
    return {
      ...sentence,
      source,
      text: `${text.slice(0, pronoun.start)}[${surname}]${text.slice(pronoun.end)}`,
      tokens: tokens.map((token) => (token === pronoun ? name : token)),
    };
  });
}
