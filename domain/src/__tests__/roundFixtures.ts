export const DAY_MS = 24 * 60 * 60 * 1000;
export const NOW = Date.UTC(2027, 0, 13, 12);

/** Returns questions with the ids `${prefix}0`, `${prefix}1` and so on. Option 0 is correct. */
export function createQuestions(prefix, count, overrides = {}) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${prefix}${index}`,
    stem: `Question ${prefix}${index}?`,
    options: ['Right', 'Wrong', 'Other'],
    correctIndex: 0,
    explanation: 'Because.',
    concept: 'Melting',
    revision: 1,
    answerKeyVersion: 0,
    createdAt: 0,
    ...overrides,
  }));
}

export function createHistory(questions, ageDays, wasCorrect) {
  return Object.fromEntries(questions.map(({ id }) => [id, [NOW - ageDays * DAY_MS, wasCorrect]]));
}

export function createContext(questions, overrides = {}, seed = 1) {
  let state = seed;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  return { questions, history: {}, needsPracticeConcepts: [], now: NOW, random, ...overrides };
}
