import { randomUUID } from 'node:crypto';

import { getFamilyCollectionPath, getFamilyPath } from '@pagesprout/domain/paths';
import { test } from '@playwright/test';

import { BILLING_OUTCOME_KEY, BILLING_RECEIPTS_KEY } from '../../dev/fakes/fakeBilling';
import { admin } from '../../dev/testing/admin';
import { createTestChild, createTestFamily } from '../../dev/testing/records';
import { captureScreen } from '../helpers/capture';
import { getButton, getByTestId, getByText, signInParent } from '../helpers/parent';

const HOUR_MS = 3_600_000;

function setStoredValue(page, key, value) {
  return page.evaluate(([name, text]) => localStorage.setItem(name, text), [key, value]);
}

async function captureAfter(page, text, name) {
  await getByText(page, text).first().waitFor();
  await captureScreen(page, `accounts-${name}`);
}

async function press(page, ...testIds) {
  for (const testId of testIds) await getByTestId(page, testId).click();
}

function addExportJob(family, status, { hoursToExpiry = 1, volumeCount = 0 } = {}) {
  const now = new Date();
  const volumes = Array.from({ length: volumeCount }, (_value, index) => ({
    fileRef: `${index}`,
    fileName: `${index}.zip`,
    sizeBytes: 30_000_000 - index * 4_000_000,
    url: '/',
  }));
  return admin.firestore.collection(getFamilyCollectionPath(family, 'exportJobs')).add({
    status,
    volumes,
    fileRef: null,
    startedAt: now,
    createdAt: now,
    expiresAt: new Date(now.getTime() + hoursToExpiry * HOUR_MS),
  });
}

test('onboarding and an account with no password', async ({ page }) => {
  await page.goto('/');
  await captureAfter(page, "I'm a parent", 'welcome');
  await press(page, 'welcome-parent');
  await captureAfter(page, 'Continue with Apple', 'auth-sign-up');
  await press(page, 'auth-submit');
  await captureAfter(page, /Enter an email address/, 'auth-invalid');

  await press(page, 'auth-switch-mode');
  await getByTestId(page, 'auth-email').fill('sam@example.com');
  await getByTestId(page, 'auth-password').fill('incorrect');
  await press(page, 'auth-submit');
  await captureAfter(page, /don't match/, 'auth-wrong-password');
  await press(page, 'auth-forgot-password');
  await captureAfter(page, 'Send the link', 'auth-reset');
  await press(page, 'reset-password-submit');
  await captureAfter(page, /on its way/, 'auth-reset-sent');
  await getButton(page, 'Done').click();

  await page.route('**/families-createFamily', () => undefined);
  const request = page.waitForRequest('**/families-createFamily');
  await press(page, 'auth-apple');
  await request;
  await captureAfter(page, 'Getting things ready', 'opening-loading');
  await page.route('**/families-createFamily', (route) => route.abort());
  await page.reload();
  await captureAfter(page, "We couldn't open your account", 'opening-error');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await getButton(page, 'Retry').click();

  await press(page, 'home-settings');
  await getByText(page, 'Free').waitFor();
  await press(page, 'settings-set-password');
  await captureAfter(page, 'Save password', 'settings-set-password');
  await getButton(page, 'Close').click();
  await press(page, 'settings-delete');
  await captureAfter(page, "This can't be undone", 'delete-empty');
  await getByTestId(page, 'delete-family-confirmation').fill('DELETE');
  await press(page, 'delete-family-submit');
  await captureAfter(page, "Confirm it's you", 'delete-confirm-apple');
  await press(page, 'auth-apple');
  await captureAfter(page, /Your account is closed/, 'welcome-deleted');
});

test('Access', async ({ page, context }) => {
  const family = await createTestChild(await createTestFamily());
  await signInParent(page, family);
  await setStoredValue(page, BILLING_OUTCOME_KEY, 'unavailable');
  await press(page, 'home-add-child');
  await captureAfter(page, /store isn't available/, 'access-unavailable');
  await setStoredValue(page, BILLING_OUTCOME_KEY, 'purchased');
  await getButton(page, 'Retry').click();
  await captureAfter(page, /£7.99/, 'access-child-limit');

  const messages = { pending: /waiting/, cancelled: /cancelled/, refused: /didn't accept/ };
  for (const [outcome, message] of Object.entries(messages)) {
    await setStoredValue(page, BILLING_OUTCOME_KEY, outcome);
    await press(page, 'access-buy');
    await captureAfter(page, message, `access-${outcome}`);
  }
  await setStoredValue(page, BILLING_RECEIPTS_KEY, '[]');
  await press(page, 'access-restore');
  await captureAfter(page, /didn't find a plan/, 'access-nothing-to-restore');

  await getButton(page, 'Close').click();
  await press(page, 'home-settings', 'settings-plan');
  await admin.firestore
    .doc(getFamilyPath(family))
    .update({ 'uploadUsage.lifetimeCount': 27, 'uploadUsage.monthCount': 27 });
  await captureAfter(page, /plan has ended/, 'access-lapsed');
  await setStoredValue(page, BILLING_OUTCOME_KEY, 'purchased');
  await press(page, 'access-plan-family', 'access-buy');
  await captureAfter(page, "There's room for the whole family", 'access-subscribed');
  await context.setOffline(true);
  await captureAfter(page, "You're offline", 'access-offline');
});

test('Settings and export', async ({ page }) => {
  const family = await createTestFamily({}, `alexandra.${randomUUID()}@example.com`);
  await signInParent(page, family);
  await press(page, 'home-settings');
  await captureAfter(page, 'Free', 'settings');
  await press(page, 'settings-sign-out');
  await captureAfter(page, 'Sign out?', 'settings-sign-out');
  await press(page, 'dialog-cancel', 'settings-privacy');
  await captureAfter(page, 'What we keep', 'legal-privacy');
  await getButton(page, 'Close').click();
  await press(page, 'settings-terms');
  await captureAfter(page, 'What Pagesprout is', 'legal-terms');
  await getButton(page, 'Close').click();

  await press(page, 'settings-export');
  await captureAfter(page, 'Take a copy of everything', 'export-empty');
  const error = { status: 'FAILED_PRECONDITION', details: { code: 'recent_sign_in_required' } };
  await page.route(
    '**/privacy-requestExport',
    (route) => route.fulfill({ status: 400, json: { error } }),
    { times: 1 },
  );
  await press(page, 'export-create');
  await captureAfter(page, "Confirm it's you", 'export-confirm-password');
  await getByTestId(page, 'confirm-identity-password').fill(family.password);
  await press(page, 'confirm-identity-submit');
  await captureAfter(page, 'Your export is ready', 'export-ready');
  await Promise.all([page.waitForEvent('download'), press(page, 'export-share')]);

  await addExportJob(family, 'queued');
  await captureAfter(page, 'Packing your data', 'export-queued');
  await addExportJob(family, 'ready', { volumeCount: 3 });
  await captureAfter(page, 'Part 1 of 3', 'export-split');
  await addExportJob(family, 'failed');
  await captureAfter(page, "We couldn't make your export", 'export-failed');
  await addExportJob(family, 'ready', { hoursToExpiry: -1 });
  await captureAfter(page, 'Your export has expired', 'export-expired');
});
