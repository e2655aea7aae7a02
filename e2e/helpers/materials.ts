import { getByTestId } from './parent';

/** Presses the control `testId` and gives `files` (paths or payloads) to the picker that it opens. */
export async function pickFiles(page, testId, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await getByTestId(page, testId).click();
  await (await fileChooser).setFiles(files);
}

/** From Upload Material, with a subject chosen, uploads a PDF or photo and waits for its questions. */
export async function uploadFile(page, filePath) {
  const source = filePath.endsWith('.pdf') ? 'pdf' : 'library';
  await pickFiles(page, `upload-source-${source}`, filePath);
  await getByTestId(page, 'upload-submit').click();
  await getByTestId(page, 'material-status-review').waitFor();
}
