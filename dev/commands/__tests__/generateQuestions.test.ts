import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, describe, expect, it } from 'vitest';

import { buildPdf } from '../../fixtures/pdfDocument';

const COMMAND_PATH = path.join(import.meta.dirname, '../generateQuestions.ts');
const directory = await mkdtemp(path.join(tmpdir(), 'pagesprout-'));

afterAll(() => rm(directory, { recursive: true }));

function runCommand(...commandArguments) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', COMMAND_PATH, ...commandArguments],
    {
      env: { ...process.env, INIT_CWD: directory },
    },
  );
}

describe('generate:questions --json', () => {
  it("prints only the verdict on a file in the caller's directory", async () => {
    const sums = [3, 4, 6, 8, 9].map((factor) => `${factor} × 7 = ____`);
    const pdf = await buildPdf(sums.map((text) => ({ type: 'paragraph', text })));
    await writeFile(path.join(directory, 'sums.pdf'), pdf);
    const { stdout } = await runCommand('sums.pdf', '--school-year', '4', '--json');
    expect(JSON.parse(stdout)).toMatchObject({
      status: 'review_ready',
      pages: [{ pageNumber: 1, text: sums.join('\n') }],
    });
  });

  it('reports a refused file as a verdict', async () => {
    await writeFile(path.join(directory, 'empty.pdf'), '');
    const { stdout } = await runCommand('empty.pdf', '--json');
    expect(JSON.parse(stdout)).toEqual({
      status: 'failed',
      failReason: 'the file is empty',
      pages: [],
      questions: [],
    });
  });

  it('exits with an error for a school year out of range', async () => {
    await expect(runCommand('sums.pdf', '--school-year', '14')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('--school-year must be an integer from 1 to 13'),
    });
  });
});
