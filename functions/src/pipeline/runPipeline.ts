import { extractPages } from '../extraction/extractPages';
import { getPageText } from '../extraction/pageText';
import type { ExtractedPage } from '../extraction/types';
import { generateQuestions } from '../generation/generateQuestions';
import type { GeneratedQuestion } from '../generation/types';
import { locateSentences } from './locateSentences';
import { getSourceBounds } from './sourceBounds';
import type {
  PipelineInput,
  PipelinePage,
  PipelineProgress,
  PipelineQuestion,
  PipelineResult,
} from './types';

function toTextPage(page: ExtractedPage): PipelinePage {
  return { pageNumber: page.pageNumber, text: getPageText(page) };
}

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
  const pages = extraction.pages.map(toTextPage);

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
    extraction.pages.map(async (page) => {
      const textPage = toTextPage(page);
      if (!citedPageNumbers.has(page.pageNumber)) return textPage;
      const image = await extraction.renderPageImage(page.pageNumber);
      return { ...textPage, image: { ...image, sentences: locateSentences(page) } };
    }),
  );
  return { status: 'review_ready', questions, pages: pagesWithImages, unreadablePageNumbers };
}
