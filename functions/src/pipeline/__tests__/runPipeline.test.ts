import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { buildPdf } from '../../../../dev/fixtures/pdfDocument';
import { runPipeline } from '../runPipeline';

const OPTIONS = { schoolYear: 4, subjectName: null, existingConcepts: [] };
const SUMS = ['6 × 7 = ____', '8 × 9 = ____', '4 × 12 = ____', '7 × 8 = ____', '9 × 6 = ____'];

const pdf = await buildPdf([
  { type: 'heading', text: 'Homework' },
  { type: 'page_break' },
  { type: 'list', items: SUMS, isNumbered: true },
]);

describe('runPipeline', () => {
  it('renders only the pages that a question cites', async () => {
    const { pages } = await runPipeline({ files: [pdf], ...OPTIONS });
    expect(pages.map((page) => page.image?.height)).toEqual([undefined, 1400]);
  });

  it('locates the excerpt of each question on its page', async () => {
    const { questions } = await runPipeline({ files: [pdf], ...OPTIONS });
    const [first, second] = ['6 × 7', '8 × 9'].map(
      (sum) => questions.find((question) => question.sourceExcerpt.includes(sum)).sourceBounds,
    );
    expect(first).toHaveLength(1);
    expect(first[0].y + first[0].height).toBeLessThan(second[0].y);
  });

  it('locates each sentence of a cited page', async () => {
    const { pages } = await runPipeline({ files: [pdf], ...OPTIONS });
    expect(pages[1].image.sentences).toEqual(
      SUMS.map((sum) => ({ text: expect.stringContaining(sum), bounds: [expect.any(Object)] })),
    );
  });

  it('reports each page, then the writing stage', async () => {
    const events = [];
    await runPipeline({ files: [pdf], ...OPTIONS }, (progress) => events.push(progress));
    expect(events).toEqual([
      { stage: 'reading', completedPageCount: 1 },
      { stage: 'reading', completedPageCount: 2 },
      { stage: 'writing' },
    ]);
  });

  it('fails a blank PDF for having no questions', async () => {
    const result = await runPipeline({ files: [await buildPdf([])], ...OPTIONS });
    expect(result).toMatchObject({ status: 'failed', failCode: 'no_questions' });
  });

  it('fails a black photo as unreadable', async () => {
    const photo = await sharp({
      create: { width: 800, height: 1000, channels: 3, background: 'black' },
    })
      .jpeg()
      .toBuffer();
    expect(await runPipeline({ files: [photo], ...OPTIONS })).toMatchObject({
      status: 'failed',
      failCode: 'unreadable',
    });
  });
});
