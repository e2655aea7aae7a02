import { getChildCollectionPath } from '@pagesprout/domain/paths';
import { expect, test } from '@playwright/test';

import { buildSampleWorksheet } from '../../dev/fixtures/sampleWorksheet';
import { admin } from '../../dev/testing/admin';
import { closeTestClients, signInTestParent } from '../../dev/testing/clients';
import {
  createSubjectInNewFamily,
  createTestChild,
  createTestFamily,
  createTestMaterial,
  createTestQuestions,
  createTestSubject,
} from '../../dev/testing/records';
import { uploadAndProcess } from '../../dev/testing/uploads';
import { captureScreen } from '../helpers/capture';
import { getButton, getByTestId, getByText, openChildTab, signInParent } from '../helpers/parent';

function repeatText(text, length) {
  return text.repeat(length).slice(0, length).trim();
}

const LONGEST_QUESTION = {
  stem: repeatText('Which of these explains why a puddle disappears on a warm day? ', 300),
  options: ['Évaporation', 'Condensation', 'Precipitation', 'Infiltration'].map((word) =>
    repeatText(`${word} moves the water somewhere else. `, 120),
  ),
  explanation: repeatText('Warm water turns into a gas and mixes with the air. ', 400),
  concept: repeatText('Changes of state and the water cycle ', 60),
  sourceExcerpt: repeatText('The Sun warms the puddle until it has gone. ', 300),
};

async function chooseFilter(page, name, label) {
  await getByTestId(page, `review-filter-${name}`).click();
  await page.getByRole('radio', { name: label }).click();
}

/** The list recycles its cells, so their order in the document is not their order on screen. */
async function getTopCard(page) {
  const cards = getByTestId(page, 'review-card');
  const tops = await cards.evaluateAll((items) =>
    items.map((item) => item.getBoundingClientRect().y),
  );
  expect(new Set(tops).size, 'no two cards overlap').toBe(tops.length);
  return cards.nth(tops.indexOf(Math.min(...tops)));
}

/** Moves the fingers through the points that `getTouchPoints` returns for steps 0 to 10. */
async function performGesture(page, getTouchPoints) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: getTouchPoints(step) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.afterAll(closeTestClients);

test('review', async ({ page, context }) => {
  const child = await createTestChild(await createTestFamily({ tier: 'family' }));
  const subject = await createTestSubject(child);
  const files = [await buildSampleWorksheet()];
  await signInParent(page, child);
  await openChildTab(page, 'Mia', 'review');
  await getByTestId(page, 'review-empty').waitFor();
  await captureScreen(page, 'review-empty');

  const parent = await signInTestParent(child);
  const uploadedMaterial = await uploadAndProcess(parent, {
    ...subject,
    files,
    title: 'The Water Cycle',
  });
  await getByText(page, /The Water Cycle · page/)
    .first()
    .waitFor();
  await captureScreen(page, 'review-pending');

  await page.route('**/media/links/*', (route) => route.abort());
  await getButton(page, 'View page').first().click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'review-page-image-failed');
  await page.unroute('**/media/links/*');
  await getButton(page, 'Retry').click();
  await getByTestId(page, 'page-highlight').first().waitFor();
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await captureScreen(page, 'review-page-highlighted');
  await getButton(page, 'Zoom out').click();
  await captureScreen(page, 'review-page-whole');
  const highlight = getByTestId(page, 'page-highlight').first();
  const unzoomedBox = await highlight.boundingBox();
  const [x, y] = [unzoomedBox.x + unzoomedBox.width / 2, unzoomedBox.y];
  await performGesture(page, (step) =>
    [-1, 1].map((side, id) => ({ id, x: x + side * (15 + 5 * step), y })),
  );
  await captureScreen(page, 'review-page-pinched');
  const pinchedBox = await highlight.boundingBox();
  expect(pinchedBox.width).toBeGreaterThan(unzoomedBox.width);
  await performGesture(page, (step) => [{ x: 250 - 10 * step, y: 300 }]);
  await expect.poll(async () => (await highlight.boundingBox()).x).toBeLessThan(pinchedBox.x);
  await page.mouse.dblclick(150, 300, { delay: 30 });
  await expect
    .poll(async () => (await highlight.boundingBox()).width)
    .toBeLessThan(pinchedBox.width);
  await getButton(page, 'Back').click();

  await getByTestId(page, 'review-approve').first().click();
  await getByTestId(page, 'toast').waitFor();
  await captureScreen(page, 'review-approved');
  await getByTestId(page, 'toast').waitFor({ state: 'hidden' });
  await (await getTopCard(page)).getByTestId('review-reject').click();
  await page.getByRole('radio', { name: 'Too easy' }).click();
  await captureScreen(page, 'review-reject-sheet');
  await getByTestId(page, 'reject-confirm').click();
  await getByTestId(page, 'toast').waitFor({ state: 'hidden' });

  await (await getTopCard(page)).getByTestId('review-edit').click();
  await getByTestId(page, 'editor-stem').waitFor();
  await captureScreen(page, 'review-editor-filled');
  await getButton(page, 'Choose a concept').click();
  await page.getByRole('radio', { checked: true }).nth(1).waitFor();
  await captureScreen(page, 'review-editor-concepts');
  await getButton(page, 'Close').last().click();
  while (await getButton(page, 'Remove option 2').isVisible()) {
    await getButton(page, 'Remove option 2').click();
  }
  await getByTestId(page, 'editor-save').click();
  await getByText(page, '2–4 options required').waitFor();
  await captureScreen(page, 'review-editor-invalid');
  await getButton(page, 'Close').click();
  await getByTestId(page, 'dialog-confirm').click();

  await getByTestId(page, 'review-filter-list').click();
  await captureScreen(page, 'review-filter-sheet');
  await page.getByRole('radio', { name: 'Rejected' }).click();
  await getByText(page, 'Your reason: Too easy').waitFor();
  await captureScreen(page, 'review-rejected');
  await chooseFilter(page, 'list', 'Pending');

  await getByTestId(page, 'review-approve-all').click();
  await getByTestId(page, 'dialog').waitFor();
  await captureScreen(page, 'review-approve-all');
  await getByTestId(page, 'dialog-confirm').click();
  await getByTestId(page, 'devices-pair').waitFor();
  await getByTestId(page, 'toast').waitFor();
  await captureScreen(page, 'review-finished');

  const title = repeatText('Year 4 autumn term science homework booklet ', 60);
  const material = await createTestMaterial(subject, { title });
  const [longestQuestion] = await createTestQuestions(material, [
    LONGEST_QUESTION,
    { status: 'approved', flaggedAt: new Date() },
  ]);
  await admin.firestore
    .doc(`${getChildCollectionPath(material, 'materials')}/${material.materialId}/pages/1`)
    .set({ pageNumber: 1, text: `Puddles\n${LONGEST_QUESTION.sourceExcerpt}`, image: null });
  await getByTestId(page, 'review-flag-banner').waitFor();
  await getByTestId(page, 'toast').waitFor({ state: 'hidden' });
  await captureScreen(page, 'review-longest');
  await chooseFilter(page, 'subject', 'Science');
  await chooseFilter(page, 'material', title);
  await getByTestId(page, 'review-edit').scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-longest-end');
  await getButton(page, 'View page').click();
  await getByText(page, 'Puddles').waitFor();
  await captureScreen(page, 'review-page-text');
  await getButton(page, 'Back').click();
  await getByTestId(page, 'review-edit').click();
  await getByTestId(page, 'editor-stem').waitFor();
  await captureScreen(page, 'review-editor-longest');
  await admin.firestore
    .doc(`${getChildCollectionPath(material, 'questions')}/${longestQuestion.id}`)
    .update({ revision: 1 });
  await getByTestId(page, 'editor-save').click();
  await getButton(page, 'Load the latest version').waitFor();
  await captureScreen(page, 'review-editor-stale');
  await getButton(page, 'Close').click();

  await getByTestId(page, 'review-flag-banner').click();
  await getButton(page, 'Looks right').waitFor();
  await captureScreen(page, 'review-flagged');
  await context.setOffline(true);
  await getByTestId(page, 'review-screen').getByTestId('offline-banner').waitFor();
  await getButton(page, 'Looks right').click();
  await captureScreen(page, 'review-offline');
  await context.setOffline(false);
  await getByTestId(page, 'review-screen')
    .getByTestId('offline-banner')
    .waitFor({ state: 'hidden' });

  await getByTestId(page, 'toast').waitFor({ state: 'hidden' });
  await getByTestId(page, 'tab-subjects').click();
  await getByTestId(page, 'subjects-subject-card').click();
  await getByText(page, 'The Water Cycle').click();
  await getByTestId(page, 'material-status-write').click();
  await getByTestId(page, 'write-sentence').first().waitFor();
  await captureScreen(page, 'review-write-sentences');
  await getByTestId(page, 'write-sentence').nth(2).click();
  await captureScreen(page, 'review-write-form');
  await getButton(page, 'Close').click();
  await createTestQuestions(
    { ...subject, materialId: uploadedMaterial.id },
    Array(10).fill({ origin: 'parent' }),
  );
  await getByTestId(page, 'material-status-write').click();
  await getByText(page, "That's the most you can add").waitFor();
  await captureScreen(page, 'review-write-limit');
});

test('a queue longer than one page', async ({ page }) => {
  const subject = await createSubjectInNewFamily();
  await createTestQuestions(await createTestMaterial(subject), Array(45).fill({}));
  await signInParent(page, subject);
  await openChildTab(page, 'Mia', 'review');
  await getByTestId(page, 'review-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    expect(await getByText(page, 'What is the answer to question 45?').count()).toBe(1);
  }).toPass({ intervals: [300], timeout: 60_000 });
  await captureScreen(page, 'review-second-page');
});
