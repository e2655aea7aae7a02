import { test } from '@playwright/test';

import { createTestChild, createTestFamily, createTestSubject } from '../../dev/testing/records';
import { captureScreen } from '../helpers/capture';
import { getButton, getByTestId, getByText, openChildTab, signInParent } from '../helpers/parent';
import { createPlayHistory } from '../helpers/progress';

test('progress', async ({ page, context }) => {
  const child = await createTestChild(await createTestFamily());
  const subject = await createTestSubject(child);
  await createTestSubject(child, { name: 'Maths' });
  await createTestSubject(child, { name: 'History' });
  await signInParent(page, child);
  await openChildTab(page, 'Mia', 'progress');
  await getByText(page, 'No rounds played yet').waitFor();
  await captureScreen(page, 'progress-empty');

  await createPlayHistory(subject);
  await getByText(page, '14 of 19 right first time').waitFor();
  await getByText(page, /Played today/).waitFor();
  await captureScreen(page, 'progress-filled');
  await getByTestId(page, 'progress-last-sync').scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-rounds');

  await getByText(page, 'Circuits').click();
  await getByTestId(page, 'concept-question').nth(4).waitFor();
  await captureScreen(page, 'progress-concept');
  await getByTestId(page, 'concept-question').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-concept-answers');

  await getButton(page, 'Back').click();
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Maths' }).click();
  await getByText(page, "We couldn't load this").waitFor();
  await captureScreen(page, 'progress-offline');
});
