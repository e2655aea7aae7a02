import { getChildPath } from '@pagesprout/domain/paths';
import { revokeDevice } from '@pagesprout/functions/pairing/devices';
import { screen, waitFor, within } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';
import { BackHandler } from 'react-native';

import { admin } from '../../dev/testing/admin';
import { listChildEntities } from '../../dev/testing/entities';
import { createTestOffer, createUnknownSecret, redeemTestCode } from '../../dev/testing/pairing';
import { createTestChild, createTestFamily } from '../../dev/testing/records';
import { waitForTriggers } from '../../dev/testing/waitForTriggers';
import {
  captureAppState,
  createChildWithQuestions,
  launchChildPhone,
  launchPairScreen,
  listStoredKeys,
  openScanner,
  scanSecret,
  typeCode,
} from './helpers/childMode';
import { fillField, openChildTab, pressButton, pressTestId } from './helpers/interactions';
import { createTestPhone, launchParentPhone } from './helpers/testPhone';

const MINUTE_MS = 60_000;

async function createChild() {
  return createTestChild(await createTestFamily({ tier: 'family' }));
}

async function enterParentPassword(password) {
  await pressTestId('child-leave');
  await fillField('Password', password);
  await pressTestId('leave-submit');
}

describe('Pair', () => {
  it('pairs with a typed code and stays in child mode after a restart', async () => {
    const { code } = await createTestOffer(await createChild());
    const phone = await launchPairScreen();

    await typeCode(code);
    await screen.findByText('Ask a grown-up to add questions');
    await phone.launch();

    expect(await screen.findByText('Hi, Mia!')).toBeOnTheScreen();
  });

  it('acceptance check 7: a code over 10 minutes old shows "Code expired" and creates no device', async () => {
    const child = await createChild();
    const { code } = await createTestOffer(child, 10 * MINUTE_MS + 1000);
    await launchPairScreen();

    await typeCode(code);

    expect(await screen.findByText('Code expired')).toBeOnTheScreen();
    expect(await listChildEntities(child, 'devices')).toEqual([]);
  });

  it('locks typing and scanning after five wrong entries, also after a restart', async () => {
    const phone = await launchPairScreen();
    await openScanner();
    for (let missCount = 0; missCount < 5; missCount++) {
      await scanSecret(createUnknownSecret());
      await screen.findByText(/isn't right|short break/);
    }
    await screen.findByText('Time for a short break');
    await waitFor(() =>
      expect(phone.services.storage.values.get('childMode/installation')).not.toMatch(/Until":0/),
    );

    await phone.launch();
    await pressTestId('welcome-child-device');

    expect(await screen.findByText(/try again in 15 minutes/)).toBeOnTheScreen();
    expect(screen.queryByTestId('pair-key-1')).toBeNull();
    expect(screen.queryByText('Scan the QR code')).toBeNull();
  });

  it('explains a denied camera and links to the settings', async () => {
    const { qrScanner } = (await launchPairScreen()).services;
    qrScanner.requestPermission.mockResolvedValue(false);

    await pressButton('Scan the QR code');
    await pressButton('Open settings');

    expect(screen.getByText('The camera is switched off')).toBeOnTheScreen();
    expect(qrScanner.openSettings).toHaveBeenCalled();
  });

  it("keeps a sibling's pairing when one child is deleted", async () => {
    const mia = await createChild();
    const leo = await createTestChild(mia, { name: 'Leo' });
    const { phone } = await launchChildPhone(mia);
    await pressTestId('child-home-switch');
    await pressTestId('player-picker-add');
    await openScanner();
    await scanSecret((await createTestOffer(leo)).secret);
    await screen.findByText('Hi, Leo!');
    await screen.findByText('Ask a grown-up to add questions');

    await admin.firestore.doc(getChildPath(mia)).delete();
    await phone.launch();

    await screen.findByText("Who's playing?");
    await waitFor(() => expect(screen.queryByText('Mia')).toBeNull());
    expect(screen.getByText('Leo')).toBeOnTheScreen();
  });

  it("acceptance check 12: a revoked device's next launch shows Pair, with its cache cleared", async () => {
    const { child } = await createChildWithQuestions(5);
    const { phone, deviceId } = await launchChildPhone(child);
    await screen.findByText('Start round');
    await phone.quit();
    await waitForTriggers(child);

    const parentPhone = await launchParentPhone(child);
    await openChildTab('Mia', 'devices');
    await pressButton('Revoke Kitchen tablet');
    await pressTestId('dialog-confirm');
    await screen.findByText('Kitchen tablet revoked');
    await parentPhone.quit();
    await phone.launch();

    expect(await screen.findByTestId('pair-screen')).toBeOnTheScreen();
    await waitFor(() => expect(listStoredKeys(phone, deviceId)).toEqual([]));
  });

  it('hides platform sign-in from a child whose device was revoked', async () => {
    const child = await createChild();
    const { phone, deviceId } = await launchChildPhone(child);
    await screen.findByText('Ask a grown-up to add questions');
    await revokeDevice(admin, { ...child, deviceId });
    await phone.launch();

    await pressButton("I'm a grown-up");
    await pressTestId('welcome-parent');

    await screen.findByTestId('auth-email');
    expect(screen.queryByRole('button', { name: /Google|Apple/ })).toBeNull();
  });
});

describe('Leaving child mode', () => {
  it('is not possible with the back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchChildPhone(await createChild());

    const [, handleBackPress] = addListener.mock.lastCall;

    expect(handleBackPress()).toBe(false);
    expect(screen.getByText('Hi, Mia!')).toBeOnTheScreen();
  });

  it('refuses a wrong password and offers a reset', async () => {
    await launchChildPhone(await createChild());

    await enterParentPassword('not the password');
    await screen.findByText("That password isn't right.");
    await pressButton('Forgotten your password?');

    expect(await screen.findByText(/emailed you a link/)).toBeOnTheScreen();
    expect(screen.queryByTestId('home-screen')).toBeNull();
  });

  it("returns a child's device to child mode on restart", async () => {
    const child = await createChild();
    const { phone } = await launchChildPhone(child);
    await enterParentPassword(child.password);
    await screen.findByTestId('home-screen');

    await phone.launch();

    expect(await screen.findByText('Hi, Mia!')).toBeOnTheScreen();
  });

  it("signs the parent out of a child's device after 5 minutes in the background", async () => {
    const setAppState = captureAppState();
    const child = await createChild();
    const { phone } = await launchChildPhone(child);
    await enterParentPassword(child.password);
    await screen.findByTestId('home-screen');

    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 5 * MINUTE_MS);
    const backgrounding = setAppState('background');
    clock.mockRestore();
    await backgrounding;
    await setAppState('active');

    expect(await screen.findByText('Hi, Mia!')).toBeOnTheScreen();
    await waitFor(() =>
      expect(phone.services.getFirebaseClient('parent').auth.currentUser).toBeNull(),
    );
  });

  it('ends child mode for good when the parent revokes this device', async () => {
    const child = await createChild();
    const { phone, deviceId } = await launchChildPhone(child);
    await enterParentPassword(child.password);
    await screen.findByTestId('home-screen');
    await openChildTab('Mia', 'devices');

    await pressButton('Revoke Kitchen tablet');
    await pressTestId('dialog-confirm');
    await waitFor(() => expect(listStoredKeys(phone, deviceId)).toEqual([]));
    await phone.launch();

    expect(await screen.findByTestId('welcome-screen')).toBeOnTheScreen();
  });
});

describe("The parent's phone", () => {
  it('confirms live when a device redeems the code on screen', async () => {
    const child = await createChild();
    await launchParentPhone(child);
    await openChildTab('Mia', 'devices');
    await pressButton('Pair a device');
    const codeBoxes = await screen.findByTestId('pair-device-code');
    expect(within(screen.getByRole('timer')).getByText(/^(10:00|9:\d\d)$/)).toBeOnTheScreen();

    const code = codeBoxes.props['aria-label'].replaceAll(' ', '');
    await redeemTestCode({ code });

    expect(await screen.findByText('Test tablet is paired')).toBeOnTheScreen();
  });

  it.each(['devices-pair', 'play-here'])('asks for a missing password at %s', async (testId) => {
    const { familyId } = await createChild();
    const claims = { role: 'parent', familyId };
    const phone = createTestPhone();
    const { auth } = phone.services.getFirebaseClient('parent');
    await signInWithCustomToken(auth, await admin.auth.createCustomToken(familyId, claims));
    await phone.launch();
    await openChildTab('Mia', 'devices');

    await pressTestId(testId);

    expect(await screen.findByTestId('set-password-sheet')).toBeOnTheScreen();
  });

  it('"Play here" signs the parent out, and the password restores the session', async () => {
    const child = await createChild();
    const phone = await launchParentPhone(child);
    await openChildTab('Mia', 'devices');
    await pressTestId('play-here');
    await pressTestId('dialog-confirm');
    await screen.findByText('Hi, Mia!');
    await waitFor(() =>
      expect(phone.services.getFirebaseClient('parent').auth.currentUser).toBeNull(),
    );

    await enterParentPassword(child.password);
    await screen.findByTestId('home-child-card');
    await phone.launch();

    expect(await screen.findByTestId('home-child-card')).toBeOnTheScreen();
  });
});
