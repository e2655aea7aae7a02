import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatQrPayload, parseQrPayload } from '../device';
import { CACHE_LIMITS, mergeHistory, trimCachedSubjects } from '../playCache';
import { getWeekDays } from '../playOverview';
import { createQuestions, DAY_MS, NOW } from './roundFixtures';

describe('trimCachedSubjects', () => {
  it('trims a large subject and keeps a small one whole', () => {
    const small = { subjectId: 'a', questionsVersion: '1', questions: createQuestions('a', 20) };
    const large = { ...small, subjectId: 'b', questions: createQuestions('b', 6000) };

    const trimmed = trimCachedSubjects([large, small]);

    expect(trimmed[1]).toBe(small);
    expect(trimmed[0].questions[0].id).toBe('b0');
    expect(JSON.stringify(trimmed).length).toBeLessThanOrEqual(CACHE_LIMITS.maxQuestionBytes);
  });
});

describe('mergeHistory', () => {
  const summary = { questionId: 'q', lastSeenAt: NOW - DAY_MS, wasLastAttemptCorrect: false };

  it.each([
    ['replaces an earlier local answer', NOW - 2 * DAY_MS, false],
    ['keeps a later local answer', NOW - 1000, true],
    ['replaces a local answer dated in the future', NOW + DAY_MS, false],
  ])('%s', (_name, localSeenAt, expectedResult) => {
    expect(mergeHistory({ q: [localSeenAt, true] }, [summary], NOW).q[1]).toBe(expectedResult);
  });
});

describe('getWeekDays', () => {
  it('runs from Monday to Sunday and ignores other weeks', () => {
    const days = getWeekDays('2027-01-10', ['2027-01-03', '2027-01-04', '2027-01-10']);

    expect(days.map((day) => Number(day.hasPlayed)).join('')).toBe('1000001');
    expect(days.findIndex((day) => day.isToday)).toBe(6);
  });
});

describe('parseQrPayload', () => {
  const secret = '0123456789abcdef'.repeat(2);

  it('reads a formatted secret, whatever its case and surrounding spaces', () => {
    expect(parseQrPayload(` ${formatQrPayload(secret).toUpperCase()}\n`)).toBe(secret);
  });

  it('returns null for any other text', () => {
    const text = fc.string({ unit: 'binary', maxLength: 31 });
    const payloads = fc.oneof(text, text.map(formatQrPayload), fc.webUrl());

    fc.assert(
      fc.property(payloads, (payload) => parseQrPayload(payload) === null),
      { seed: 5, numRuns: 500 },
    );
  });
});
