import { getMaterialPath } from '@pagesprout/domain/material';
import { FAIL_REASONS } from '@pagesprout/domain/materialFailure';
import { test } from '@playwright/test';

import { createPagePhoto } from '../../dev/fixtures/photoPage';
import { createProseLines, createRandom } from '../../dev/fixtures/photoText';
import { buildSampleWorksheet } from '../../dev/fixtures/sampleWorksheet';
import { admin } from '../../dev/testing/admin';
import {
  createSubjectInNewFamily,
  createTestChild,
  createTestFamily,
  createTestMaterial,
  createTestSubject,
} from '../../dev/testing/records';
import { captureScreen } from '../helpers/capture';
import { pickFiles } from '../helpers/materials';
import { getButton, getByTestId, getByText, openChildTab, signInParent } from '../helpers/parent';

const UPLOAD_ROUTE = '**/materials-uploadMaterial';
const LONGEST_TITLE = 'Électricité, magnetism and simple circuits: revision booklet';

async function createPhoto(seed, longSide = 2000) {
  const lines = createProseLines(createRandom(seed), 4);
  const buffer = await createPagePhoto(lines, {}, { seed, longSide, rotationDegrees: 2 });
  return { name: `page-${seed}.jpg`, mimeType: 'image/jpeg', buffer };
}

async function createPdf() {
  const buffer = Buffer.from(await buildSampleWorksheet());
  return { name: 'science_revision.pdf', mimeType: 'application/pdf', buffer };
}

test('Upload Material', async ({ page, context }) => {
  const family = await createTestFamily({ tier: 'family' });
  const mia = await createTestChild(family);
  await createTestChild(family, { name: 'Theo', colour: 'teal' });
  for (const name of ['Science', 'Maths', 'History']) await createTestSubject(mia, { name });
  await signInParent(page, family);
  await openChildTab(page, 'Mia', 'subjects');
  await getByText(page, 'Science').click();
  await getByText(page, 'No schoolwork yet').waitFor();
  await captureScreen(page, 'materials-subject-empty');

  await getByTestId(page, 'subject-add-material').click();
  await getByText(page, /uploads used/).waitFor();
  await captureScreen(page, 'materials-upload-empty');

  // Granting one permission denies all others.
  await context.grantPermissions(['notifications']);
  await getByTestId(page, 'upload-source-camera').click();
  await getButton(page, 'Open settings').waitFor();
  await captureScreen(page, 'materials-upload-denied');

  await pickFiles(page, 'upload-source-library', [await createPhoto(1), await createPhoto(2)]);
  await getButton(page, 'Make questions from 2 pages').waitFor();
  await captureScreen(page, 'materials-upload-photos');

  await pickFiles(page, 'upload-add-library', await createPhoto(3, 800));
  await getByText(page, /too small to read/).waitFor();
  await captureScreen(page, 'materials-upload-refused');

  await page.route(UPLOAD_ROUTE, () => {});
  await getByTestId(page, 'upload-submit').click();
  await getByText(page, 'Uploading').waitFor();
  await captureScreen(page, 'materials-upload-sending');
  await getByTestId(page, 'upload-cancel').click();

  await page.route(UPLOAD_ROUTE, (route) => route.abort());
  await getByTestId(page, 'upload-submit').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'materials-upload-failed');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await getButton(page, 'Retry').click();
  await getByTestId(page, 'material-status-review').waitFor({ timeout: 120_000 });
  await captureScreen(page, 'materials-status-photos');

  for (const isRepeat of [false, true]) {
    await getButton(page, 'Back').click();
    await getByTestId(page, 'subject-add-material').click();
    await pickFiles(page, 'upload-source-pdf', await createPdf());
    await getByTestId(page, 'upload-submit').waitFor();
    if (!isRepeat) await captureScreen(page, 'materials-upload-pdf');
    await getByTestId(page, 'upload-submit').click();
    await getByTestId(page, isRepeat ? 'dialog' : 'material-status-review').waitFor();
    await captureScreen(page, isRepeat ? 'materials-upload-duplicate' : 'materials-status-ready');
  }

  await getByTestId(page, 'dialog-cancel').click();
  await context.setOffline(true);
  await getByText(page, "You're offline").waitFor();
  await captureScreen(page, 'materials-upload-offline');
});

test('Upload Material at the limit, with no subject', async ({ page }) => {
  const uploadUsage = { lifetimeCount: 3, monthKey: '', monthCount: 0 };
  const family = await createTestFamily({ uploadUsage });
  await createTestChild(family, { name: 'Maximiliana-Joséphine Fairweat' });
  await signInParent(page, family);
  await getButton(page, 'Add schoolwork').click();
  await getButton(page, 'Maths').waitFor();
  await captureScreen(page, 'materials-upload-first');
  const photo = await createPhoto(1, 1400);
  await pickFiles(page, 'upload-source-library', Array(10).fill(photo));
  await getButton(page, 'Make questions from 10 pages').waitFor();
  await captureScreen(page, 'materials-upload-limit');
});

test('Subject and Material Status', async ({ page }) => {
  const subject = await createSubjectInNewFamily();
  await createTestMaterial(subject, { title: LONGEST_TITLE, pages: 30, questionCount: 25 });
  await createTestMaterial(subject, { title: 'Rocks and soils', kind: 'image', status: 'failed' });
  const material = await createTestMaterial(subject, {
    status: 'processing',
    pages: 6,
    progress: { stage: 'reading', completedPageCount: 4 },
  });
  await signInParent(page, subject);
  await openChildTab(page, 'Mia', 'subjects');
  await getByText(page, 'Science').click();
  await getByText(page, 'The Water Cycle').waitFor();
  await captureScreen(page, 'materials-subject-filled');
  await getByTestId(page, 'subject-rename').click();
  await getByTestId(page, 'subject-sheet-name').fill('Nature studies');
  await captureScreen(page, 'materials-subject-rename');
  await getByTestId(page, 'subject-sheet-save').click();
  await page.getByRole('heading', { name: 'Nature studies' }).waitFor();
  await getByTestId(page, 'subject-delete').click();
  await captureScreen(page, 'materials-subject-delete');
  await getByTestId(page, 'dialog-cancel').click();

  async function captureStatus(name, fields, expectedText) {
    await admin.firestore.doc(getMaterialPath(material)).update(fields);
    await getByText(page, expectedText).waitFor();
    await captureScreen(page, `materials-status-${name}`);
  }

  await getByText(page, 'The Water Cycle').click();
  await captureStatus('reading', { status: 'processing' }, 'Page 5 of 6');
  await captureStatus('writing', { progress: { stage: 'writing' } }, "Writing Mia's questions");
  for (const [failCode, failReason] of Object.entries(FAIL_REASONS)) {
    await captureStatus(`failed-${failCode}`, { status: 'failed', failCode }, failReason);
  }
  await captureStatus('failed-no-retries', { retryCount: 3 }, 'No retries left');
  await captureStatus(
    'partial',
    {
      status: 'review_ready',
      title: LONGEST_TITLE,
      questionCount: 3,
      unreadablePageNumbers: [2, 5],
    },
    '3 questions made',
  );

  await getByTestId(page, 'material-status-rename').click();
  await captureScreen(page, 'materials-status-rename');
  await getButton(page, 'Close').click();
  await getByTestId(page, 'material-status-delete').click();
  await captureScreen(page, 'materials-status-delete');
});
