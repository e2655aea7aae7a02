import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { buildSampleWorksheet } from '../../dev/fixtures/sampleWorksheet';
import { admin } from '../../dev/testing/admin';
import { listChildEntities } from '../../dev/testing/entities';
import { captureScreen } from '../helpers/capture';
import {
  answerQuestion,
  continueRound,
  finishRound,
  pairChildDevice,
  readPairingCode,
  startRound,
} from '../helpers/childMode';
import { uploadFile } from '../helpers/materials';
import { getButton, getByTestId, getByText } from '../helpers/parent';

const EDITED_STEM = 'Which of these did we talk about at tea time?';

/** Returns JOURNEY_MATERIAL, a path to any schoolwork, or else that of a sample worksheet. */
async function getMaterialPath() {
  if (process.env.JOURNEY_MATERIAL) return process.env.JOURNEY_MATERIAL;
  const filePath = test.info().outputPath('worksheet.pdf');
  await writeFile(filePath, await buildSampleWorksheet());
  return filePath;
}

async function listStoredQuestions(email) {
  const { familyId } = (await admin.auth.getUserByEmail(email)).customClaims;
  const [child] = await admin.firestore.collection(`families/${familyId}/children`).listDocuments();
  return listChildEntities({ familyId, childId: child.id }, 'questions');
}

test("a new parent's PDF becomes a played round and progress", async ({ page, browser }) => {
  const email = `parent-${randomUUID()}@example.com`;
  const childPage = await (await browser.newContext()).newPage();

  await test.step('sign up', async () => {
    await page.goto('/');
    await getByTestId(page, 'welcome-parent').click();
    await getByTestId(page, 'auth-email').fill(email);
    await getByTestId(page, 'auth-password').fill('a-long-password');
    await getByTestId(page, 'auth-submit').click();
    await expect(getByText(page, 'Add your first child')).toBeVisible();
  });

  await test.step('add a child', async () => {
    await getByTestId(page, 'home-next-step').click();
    await getByTestId(page, 'child-form-name').fill('Mia');
    await page.getByRole('radio', { name: 'Year 6' }).click();
    await getByTestId(page, 'child-form-save').click();
  });

  await test.step('upload the material', async () => {
    await getButton(page, 'Add schoolwork').click();
    await getButton(page, 'Science').click();
    await expect(page.getByRole('radio', { name: 'Science' })).toBeChecked();
    await uploadFile(page, await getMaterialPath());
    await captureScreen(page, '1-material-ready');
    await getByTestId(page, 'material-status-review').click();
  });

  await test.step('edit one question, reject one and approve the rest', async () => {
    await getByTestId(page, 'review-edit').first().waitFor();
    await captureScreen(page, '2-review');
    await getByTestId(page, 'review-edit').first().click();
    await getByTestId(page, 'editor-stem').fill(EDITED_STEM);
    await getByTestId(page, 'editor-save').click();
    const editedCard = getByTestId(page, 'review-card').filter({ hasText: EDITED_STEM });
    await editedCard.getByTestId('review-reject').click();
    await getByTestId(page, 'reject-confirm').click();
    await expect(editedCard).toHaveCount(0);
    await getByTestId(page, 'review-approve-all').click();
    await getByTestId(page, 'dialog-confirm').click();
    await expect(getByTestId(page, 'review-empty')).toBeVisible();
  });

  await test.step("pair the child's device", async () => {
    const code = await readPairingCode(page);
    await captureScreen(page, '3-pair-device');
    await pairChildDevice(childPage, code);
    await getByTestId(page, 'pair-device-done').click();
    await expect(getByText(childPage, 'Start round')).toBeVisible();
    await captureScreen(childPage, '4-child-home');
  });

  await test.step('play a round with one mistake', async () => {
    const questions = await listStoredQuestions(email);
    const approvedQuestions = questions.filter(({ status }) => status === 'approved');
    await startRound(childPage, 'Science');
    const missedQuestion = await answerQuestion(childPage, approvedQuestions, false);
    await expect(getByText(childPage, missedQuestion.explanation)).toBeVisible();
    await captureScreen(childPage, '5-round-mistake');
    await continueRound(childPage);
    await finishRound(childPage, approvedQuestions);
    await expect(getByTestId(childPage, 'summary-score')).toContainText('7');
    await captureScreen(childPage, '6-round-summary');
  });

  await test.step('see the progress', async () => {
    await getByTestId(page, 'tab-progress').click();
    await expect(getByText(page, '7 of 8 right first time')).toBeVisible();
    await captureScreen(page, '7-progress');
  });
});
