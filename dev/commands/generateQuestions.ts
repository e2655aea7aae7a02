import { parseArgs } from 'node:util';

import { CHILD_LIMITS } from '@pagesprout/domain/limits';

import { exitWithError, resolveArgumentPath } from '../evaluation/commandLine';
import { processFile, type ReportedQuestion, type Verdict } from '../evaluation/processFile';

const USAGE = 'Usage: npm run generate:questions -- FILE [--school-year N] [--json]';

function parseSchoolYear(argument: string | undefined): number | null {
  if (argument === undefined) return null;
  const { minSchoolYear, maxSchoolYear } = CHILD_LIMITS;
  const schoolYear = Number(argument);
  if (!Number.isInteger(schoolYear) || schoolYear < minSchoolYear || schoolYear > maxSchoolYear) {
    throw new RangeError(
      `--school-year must be an integer from ${minSchoolYear} to ${maxSchoolYear}, got "${argument}"`,
    );
  }
  return schoolYear;
}

function formatQuestion(question: ReportedQuestion, index: number): string {
  return [
    `${index + 1}. [${question.concept}] ${question.stem}`,
    ...question.options.map(
      (option, optionIndex) => `   ${optionIndex === question.correctIndex ? '✓' : '·'} ${option}`,
    ),
    `   Explanation: ${question.explanation}`,
    `   Page ${question.sourcePage}: ${question.sourceExcerpt}`,
  ].join('\n');
}

function formatVerdict({ status, failReason, pages, questions }: Verdict): string {
  if (status === 'failed') return `failed: ${failReason}`;
  const summary = `${status}: ${questions.length} question(s) from ${pages.length} page(s)`;
  return [...questions.map(formatQuestion), summary].join('\n\n');
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'school-year': { type: 'string' }, json: { type: 'boolean' } },
  });
  const [file] = positionals;
  if (!file || positionals.length > 1) throw new Error(USAGE);
  const verdict = await processFile(
    resolveArgumentPath(file),
    parseSchoolYear(values['school-year']),
  );
  console.log(values.json ? JSON.stringify(verdict, null, 2) : formatVerdict(verdict));
}

runCommand().catch(exitWithError);
