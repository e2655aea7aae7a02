import { test } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { createTestChild, createTestFamily, createTestSubject } from '../../dev/testing/records';
import { captureScreen } from '../helpers/capture';
import { getButton, getByTestId, getByText, openChildTab, signInParent } from '../helpers/parent';

const LONG_NAME = 'Wilhelmina-Éloïse Featherstone';
const LONG_SUBJECT = 'Personal, Social and Health Éducation 2B';
const SUBJECT_NAMES =
  'Maths English History Geography French Computing Music Art Spelling Biology Physics'.split(' ');

test('a new family', async ({ page, context }) => {
  await signInParent(page, await createTestFamily());
  await getByText(page, 'Add your first child').waitFor();
  await captureScreen(page, 'family-home-empty');

  await getByTestId(page, 'home-next-step').click();
  await getByTestId(page, 'child-form-save').click();
  await captureScreen(page, 'family-child-form-invalid');
  await getByTestId(page, 'child-form-name').fill('Mia');
  await page.getByRole('radio', { name: 'Year 4' }).click();
  await getButton(page, 'Close').click();
  await captureScreen(page, 'family-child-form-discard');
  await getByTestId(page, 'dialog-cancel').click();
  await getByTestId(page, 'child-form-save').click();

  await openChildTab(page, 'Mia', 'subjects');
  await captureScreen(page, 'family-subjects-empty');
  await getByTestId(page, 'subjects-add-subject').click();
  await getButton(page, 'Science').click();
  await captureScreen(page, 'family-subject-sheet');
  await context.setOffline(true);
  await getByTestId(page, 'subject-sheet-save').click();
  await captureScreen(page, 'family-subject-sheet-offline');
});

test('a family in term time', async ({ page, context }) => {
  const family = await createTestFamily({ tier: 'family' });
  const mia = await createTestChild(family, {
    roundCount: 23,
    lastPlayedAt: subDays(new Date(), 1),
  });
  const theo = await createTestChild(family, {
    name: 'Theo',
    schoolYear: 7,
    colour: 'teal',
    lastPlayedAt: new Date(),
  });
  await createTestSubject(theo, { approvedCount: 20 });
  await createTestSubject(mia, {
    approvedCount: 31,
    pendingCount: 12,
    firstAttemptCorrect: 21,
    firstAttemptTotal: 27,
    masteredCount: 4,
  });
  await createTestSubject(mia, { name: 'Maths', approvedCount: 24 });
  await createTestSubject(mia, { name: 'History', approvedCount: 3 });

  await signInParent(page, family);
  await getByText(page, 'Theo').waitFor();
  await captureScreen(page, 'family-home-filled');
  await context.setOffline(true);
  await captureScreen(page, 'family-home-offline');
  await context.setOffline(false);

  await openChildTab(page, 'Mia', 'subjects');
  await captureScreen(page, 'family-subjects-filled');
  await getButton(page, 'Edit Mia').click();
  await captureScreen(page, 'family-child-form-edit');
  await getByTestId(page, 'child-form-delete').click();
  await captureScreen(page, 'family-child-form-delete');
});

test('the longest content', async ({ page }) => {
  const family = await createTestFamily({ tier: 'family' });
  const child = await createTestChild(family, {
    name: LONG_NAME,
    schoolYear: 13,
    roundCount: 1200,
  });
  for (const [name, colour] of Object.entries({
    Zoë: 'teal',
    Ali: 'blue',
    Bo: 'pink',
    Sam: 'orange',
  })) {
    await createTestChild(family, { name, colour, schoolYear: null });
  }
  await createTestSubject(child, { name: LONG_SUBJECT, pendingCount: 125, approvedCount: 5 });
  for (const name of SUBJECT_NAMES) await createTestSubject(child, { name });

  await signInParent(page, family);
  await getByText(page, LONG_NAME).waitFor();
  await captureScreen(page, 'family-home-longest');
  await openChildTab(page, LONG_NAME, 'subjects');
  await captureScreen(page, 'family-subjects-longest');
});

test('an unreachable database', async ({ page }) => {
  // A route that is never fulfilled leaves each request pending.
  await page.route(/google\.firestore/, () => {});
  await signInParent(page, await createTestFamily());
  await captureScreen(page, 'family-home-loading');
  await getByText(page, "We couldn't load this").waitFor();
  await captureScreen(page, 'family-home-error');
});
