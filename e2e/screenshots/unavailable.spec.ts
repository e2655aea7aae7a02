import { getChildCollectionPath } from '@pagesprout/domain/paths';
import { test } from '@playwright/test';

import { admin } from '../../dev/testing/admin';
import {
  createSubjectInNewFamily,
  createTestMaterial,
  createTestQuestions,
} from '../../dev/testing/records';
import { captureScreen } from '../helpers/capture';
import { getByTestId, getByText, openChildTab, signInParent } from '../helpers/parent';

/** Each screen is the last that `testIds` open, pressed in order from the Subjects tab. */
const TEST_IDS_BY_SCREEN = {
  'materials-subject': ['subjects-subject-card'],
  'materials-status': ['subjects-subject-card', 'subject-material-card'],
  review: ['tab-review'],
  'review-page': ['tab-review', 'source-excerpt-action'],
  progress: ['tab-progress'],
  'childMode-devices': ['tab-devices'],
};

async function openSubjectsTab(page) {
  const subject = await createSubjectInNewFamily();
  await createTestQuestions(await createTestMaterial(subject), [{}]);
  await signInParent(page, subject);
  await openChildTab(page, 'Mia', 'subjects');
  return subject;
}

for (const [screenName, testIds] of Object.entries(TEST_IDS_BY_SCREEN)) {
  test(`${screenName} while its data does not arrive`, async ({ page, context }) => {
    await openSubjectsTab(page);
    for (const testId of testIds.slice(0, -1)) await getByTestId(page, testId).click();
    await getByTestId(page, testIds.at(-1)).waitFor();
    // A route that is never fulfilled leaves each request pending.
    await page.route(/google\.firestore|materials-getPageImageUrl/, () => {});
    await getByTestId(page, testIds.at(-1)).click();
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await captureScreen(page, `${screenName}-loading`);

    await context.setOffline(true);
    await getByText(page, "We couldn't load this").waitFor();
    await captureScreen(page, `${screenName}-error`);
  });
}

test('a screen that throws on a malformed document', async ({ page }) => {
  const subject = await openSubjectsTab(page);
  // Expo's development overlay would cover the recovery screen.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await admin.firestore
    .doc(`${getChildCollectionPath(subject, 'subjects')}/${subject.subjectId}`)
    .update({ name: { text: 'Science' } });
  await getByTestId(page, 'crash-screen').waitFor();
  await captureScreen(page, 'accounts-crash');
});
