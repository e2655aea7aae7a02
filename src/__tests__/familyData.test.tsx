import { getFamilyCollectionPath, getFamilyPath } from '@pagesprout/domain/paths';
import { screen, waitFor } from '@testing-library/react-native';
import JSZip from 'jszip';

import { admin } from '../../dev/testing/admin';
import { createTestFamily } from '../../dev/testing/records';
import { editStoredToken } from './helpers/editStoredToken';
import { fillField, pressButton, pressTestId } from './helpers/interactions';
import { createTestPhone, launchParentPhone } from './helpers/testPhone';

async function openSetting(testId) {
  await pressTestId('home-settings');
  await pressTestId(testId);
}

async function launchWithOldSignIn(family) {
  const phone = await launchParentPhone(family);
  await screen.findByTestId('home-screen');
  await phone.quit();
  editStoredToken(phone, { claims: { auth_time: 1 } });
  await phone.launch();
}

async function confirmPassword(password) {
  await fillField('Password', password);
  await pressButton('Continue');
}

async function submitDeletion() {
  await openSetting('settings-delete');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}

async function hasFamily(family) {
  return (await admin.firestore.doc(getFamilyPath(family)).get()).exists;
}

describe('Export data', () => {
  it('shares a zip file once it is ready', async () => {
    const { shareZip } = (await launchParentPhone(await createTestFamily())).services.fileSharer;
    await openSetting('settings-export');
    await pressButton('Create export');
    await pressButton('Save or share');

    await waitFor(() => expect(shareZip).toHaveBeenCalled());
    const download = await fetch(shareZip.mock.calls[0][0]);
    const zip = await JSZip.loadAsync(Buffer.from(await download.arrayBuffer()));
    expect(Object.keys(zip.files)).toContain('family.json');
  });

  it.each([
    ['queued', 1, 'Packing your data'],
    ['queued', -1, "We couldn't make your export"],
    ['ready', -1, 'Your export has expired'],
  ])('shows a %s job that expires in %i hours as "%s"', async (status, hourCount, title) => {
    const family = await createTestFamily();
    const now = new Date();
    const expiresAt = new Date(now.getTime() + hourCount * 3_600_000);
    await admin.firestore
      .collection(getFamilyCollectionPath(family, 'exportJobs'))
      .add({ status, expiresAt, fileRef: null, volumes: [], startedAt: now, createdAt: now });
    await launchParentPhone(family);
    await openSetting('settings-export');

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('asks for the password when the last sign-in is old', async () => {
    const family = await createTestFamily();
    await launchWithOldSignIn(family);
    await openSetting('settings-export');
    await pressButton('Create export');
    await confirmPassword(family.password);

    expect(await screen.findByText('Your export is ready')).toBeOnTheScreen();
  });
});

describe('Delete all family data', () => {
  it('is disabled until DELETE is typed', async () => {
    await launchParentPhone(await createTestFamily());
    await openSetting('settings-delete');
    await fillField('Type DELETE to confirm', 'DELET');

    expect(screen.getByTestId('delete-family-submit')).toBeDisabled();
  });

  it('deletes the family and signs the parent out', async () => {
    const family = await createTestFamily();
    await launchParentPhone(family);
    await submitDeletion();

    expect(await screen.findByText(/Your account is closed/)).toBeOnTheScreen();
    expect(await hasFamily(family)).toBe(false);
  });

  it('deletes nothing after a wrong password', async () => {
    const family = await createTestFamily();
    await launchWithOldSignIn(family);
    await submitDeletion();
    await confirmPassword('incorrect');

    await screen.findByText(/email and password don't match/);
    expect(await hasFamily(family)).toBe(true);
  });

  it('asks an Apple account to sign in with Apple first', async () => {
    await createTestPhone().launch();
    await pressButton("I'm a parent");
    await pressButton('Continue with Apple');
    await submitDeletion();
    await pressButton('Continue with Apple');

    expect(await screen.findByText(/Your account is closed/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('opens the terms, which include the educational-use notice', async () => {
    await launchParentPhone(await createTestFamily());
    await openSetting('settings-terms');

    expect(await screen.findByTestId('legal-screen')).toHaveTextContent(/educational study tool/);
  });
});
