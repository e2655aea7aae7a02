import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { PROJECT_ID } from '../../dev/environment';
import { admin } from '../../dev/testing/admin';
import { createTestChild, createTestFamily } from '../../dev/testing/records';
import { writePlatformSignInLock } from '../services/accounts/platformSignInLock';
import { editStoredToken } from './helpers/editStoredToken';
import { fillField, pressButton, pressTestId } from './helpers/interactions';
import { createTestPhone, launchParentPhone } from './helpers/testPhone';

function createCredentials() {
  return { email: `parent-${randomUUID()}@example.com`, password: 'long enough' };
}

async function openSignUp(phone = createTestPhone()) {
  await phone.launch();
  await pressButton("I'm a parent");
  return phone;
}

async function openSignIn(phone = createTestPhone()) {
  await openSignUp(phone);
  await pressTestId('auth-switch-mode');
  return phone;
}

async function submitCredentials({ email, password }) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressTestId('auth-submit');
}

async function signOut() {
  await pressTestId('home-settings');
  await pressTestId('settings-sign-out');
  await pressTestId('dialog-confirm');
}

async function listSentEmailTypes(email) {
  const host = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const response = await fetch(`http://${host}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const { oobCodes } = await response.json();
  return oobCodes.filter((code) => code.email === email).map((code) => code.requestType);
}

function failRequests(urlPart) {
  const sendRequest = globalThis.fetch;
  return jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      String(url).includes(urlPart)
        ? Promise.reject(new TypeError('Network request failed'))
        : sendRequest(url, options),
    );
}

afterEach(() => globalThis.fetch.mockRestore?.());

describe('Welcome', () => {
  it('shows the educational-use notice on first launch', async () => {
    await createTestPhone().launch();
    expect(await screen.findByText(/educational study tool/)).toBeOnTheScreen();
  });
});

describe('signing up', () => {
  it('opens Home and sends a verification email', async () => {
    const credentials = createCredentials();
    await openSignUp();
    await submitCredentials(credentials);

    expect(await screen.findByText('Add your first child')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await listSentEmailTypes(credentials.email)).toEqual(['VERIFY_EMAIL']),
    );
  });

  it('says when the email address has an account', async () => {
    await openSignUp();
    await submitCredentials(await createTestFamily());

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });

  it('completes on the next launch when it is interrupted before the family exists', async () => {
    const phone = await openSignUp();
    const failure = failRequests('families-createFamily');
    await submitCredentials(createCredentials());
    await screen.findByText("We couldn't open your account");

    failure.mockRestore();
    await phone.launch();

    expect(await screen.findByText('Add your first child')).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  it('accepts an email address with stray spaces and capitals', async () => {
    const { email, password } = await createTestChild(await createTestFamily());
    await openSignIn();
    await submitCredentials({ email: ` ${email.toUpperCase()} `, password });

    expect(await screen.findByText('Mia')).toBeOnTheScreen();
  });

  it('shows an inline error for a wrong password and signs nobody in', async () => {
    const phone = await openSignIn();
    await submitCredentials({ ...(await createTestFamily()), password: 'incorrect' });

    expect(await screen.findByText(/email and password don't match/)).toBeOnTheScreen();
    expect(phone.services.getFirebaseClient('parent').auth.currentUser).toBeNull();
  });

  it('shows an inline error when the service is unreachable', async () => {
    await openSignIn();
    failRequests('identitytoolkit');
    await submitCredentials(createCredentials());

    expect(await screen.findByText(/can't reach Pagesprout/)).toBeOnTheScreen();
  });

  it('emails a link for a forgotten password', async () => {
    const { email } = await createTestFamily();
    await openSignIn();
    await fillField('Email', email);
    await pressButton('Forgotten your password?');
    await pressButton('Send the link');

    await screen.findByText(/a link is on its way/);
    expect(await listSentEmailTypes(email)).toEqual(['PASSWORD_RESET']);
  });

  it("registers the phone for the family's notifications", async () => {
    const family = await createTestFamily();
    await launchParentPhone(family);

    await waitFor(async () =>
      expect(await admin.notifier.listRegistrations(family.familyId)).toHaveLength(1),
    );
  });
});

describe('Apple and Google', () => {
  it.each(['Apple', 'Google'])('lets an account made with %s add a password', async (name) => {
    const phone = await openSignUp();
    await pressButton(`Continue with ${name}`);
    await pressTestId('home-settings');
    await pressTestId('settings-set-password');
    await fillField('New password', 'long enough');
    await pressButton('Save password');

    await screen.findByText('Password saved');
    expect(screen.queryByTestId('settings-set-password')).toBeNull();
    const { uid } = phone.services.getFirebaseClient('parent').auth.currentUser;
    expect((await admin.auth.getUser(uid)).passwordHash).toBeDefined();
  });

  it('hides both after child mode, until a password has been entered', async () => {
    const phone = createTestPhone();
    await writePlatformSignInLock(phone.services.storage, true);
    await openSignIn(phone);
    expect(screen.queryByText(/Continue with/)).toBeNull();

    await submitCredentials(await createTestFamily());
    await signOut();
    await pressButton("I'm a parent");

    expect(await screen.findAllByText(/Continue with/)).toHaveLength(2);
  });
});

describe('the session', () => {
  it('opens Home on an offline launch with an expired ID token', async () => {
    const phone = await launchParentPhone(await createTestFamily());
    await screen.findByText('Add your first child');
    await phone.quit();
    editStoredToken(phone, { expirationTime: 1 });
    failRequests('http');
    await phone.setOffline(true);

    await phone.launch();

    await screen.findByTestId('home-screen');
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('leaves nothing of a family for the next account', async () => {
    const child = await createTestChild(await createTestFamily());
    const phone = await launchParentPhone(child);
    await screen.findByText('Mia');
    await signOut();
    await pressButton("I'm a parent");
    await submitCredentials(createCredentials());

    await screen.findByText('Add your first child');
    expect(screen.queryByText('Mia')).toBeNull();
    expect([...phone.services.storage.values].join()).not.toContain(child.familyId);
    expect(phone.services.fileSharer.clearDownloads).toHaveBeenCalled();
  });
});
