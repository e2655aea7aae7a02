import { extractPages } from '../extraction/extractPages';
import { getPageText } from '../extraction/pageText';
import type { ExtractedPage } from '../extraction/types';
import { generateQuestions } from '../generation/generateQuestions';
import type { GeneratedQuestion } from '../generation/types';
import { getSourceBounds } from './sourceBounds';
import type { PipelineInput, PipelineProgress, PipelineQuestion, PipelineResult } from './types';

function locateQuestion(
  { source, ...question }: GeneratedQuestion,
  pages: ExtractedPage[],
): PipelineQuestion {
  const block = pages[source.pageNumber - 1]?.blocks[source.blockIndex];
  if (!block) {
    throw new RangeError(`pageNumber ${source.pageNumber} has no blockIndex ${source.blockIndex}`);
  }
  return { ...question, sourceBounds: getSourceBounds(block, source) };
}

/** Turns the files of one material into questions, with the text and image of their pages. */
export async function runPipeline(
  { files, ...generationOptions }: PipelineInput,
  onProgress?: (progress: PipelineProgress) => void,
): Promise<PipelineResult> {
  const extraction = await extractPages(files, (completedPageCount) =>
    onProgress?.({ stage: 'reading', completedPageCount }),
  );
  const { unreadablePageNumbers } = extraction;
  const pages = extraction.pages.map((page) => ({
    pageNumber: page.pageNumber,
    text: getPageText(page),
  }));

  const hasText = pages.some((page) => page.text !== '');
  const usedOcr = extraction.pages.some((page) => page.source === 'ocr');
  if (!hasText) {
    const failCode = usedOcr ? 'unreadable' : 'no_questions';
    return { status: 'failed', failCode, pages, unreadablePageNumbers };
  }

  onProgress?.({ stage: 'writing' });
  const generation = generateQuestions({ pages: extraction.pages, ...generationOptions });
  if (generation.status === 'failed') {
    // When most pages were unreadable, that explains the lack of questions better than the rest does.
    const failCode =
      unreadablePageNumbers.length > pages.length / 2 ? 'unreadable' : generation.failCode;
    return { status: 'failed', failCode, pages, unreadablePageNumbers };
  }

  const questions = generation.questions.map((question) =>
    locateQuestion(question, extraction.pages),
  );
  const citedPageNumbers = new Set(questions.map((question) => question.sourcePage));
  const pagesWithImages = await Promise.all(
    pages.map(async (page) =>
      citedPageNumbers.has(page.pageNumber)
        ? { ...page, image: await extraction.renderPageImage(page.pageNumber) }
        : page,
    ),
  );
  return { status: 'review_ready', questions, pages: pagesWithImages, unreadablePageNumbers };
}
