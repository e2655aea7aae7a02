import { formatQrPayload } from '@pagesprout/domain/device';
import { revokeDevice } from '@pagesprout/functions/pairing/devices';
import { expect, test } from '@playwright/test';

import { admin } from '../../dev/testing/admin';
import { createTestOffer, createUnknownSecret, redeemTestCode } from '../../dev/testing/pairing';
import {
  createTestChild,
  createTestDevice,
  createTestFamily,
  createTestMaterial,
  createTestQuestions,
  createTestSubject,
} from '../../dev/testing/records';
import { captureScreen } from '../helpers/capture';
import {
  answerQuestion,
  continueRound,
  finishRound,
  openPairScreen,
  pairChildDevice,
  readPairingCode,
  startRound,
  typePairingCode,
} from '../helpers/childMode';
import { getButton, getByTestId, getByText, openChildTab, signInParent } from '../helpers/parent';

const MINUTE_MS = 60_000;

const SCIENCE_QUESTIONS = [
  [
    'What is the change from a liquid into a gas called?',
    'Evaporation',
    'Condensation',
    'Freezing',
  ],
  ['What is the change from a solid into a liquid called?', 'Melting', 'Boiling', 'Freezing'],
  ['What is the change from a gas into a liquid called?', 'Condensation', 'Melting', 'Boiling'],
  ['Which living thing starts every food chain?', 'A producer', 'A predator', 'A consumer'],
  ['What do we call an animal that is hunted?', 'Prey', 'A predator', 'A producer'],
  ['Which part opens and closes a circuit?', 'A switch', 'A bulb', 'A buzzer'],
].map(([stem, ...options], index) => ({
  stem,
  options,
  explanation: `${options[0]} is the one. Your worksheet describes it on the first page.`,
  concept: ['Changes of state', 'Food chains', 'Circuits'][Math.floor(index / 2.5)],
}));

const fillText = (prefix, length) =>
  `${prefix} ${'évaporation changes warm water into vapour '.repeat(10)}`.slice(0, length).trim();

const LONGEST_QUESTIONS = [1, 2, 3, 4, 5].map((number) => ({
  stem: fillText(`Question ${number}:`, 300),
  options: ['First', 'Second', 'Third', 'Fourth'].map((prefix) => fillText(prefix, 120)),
  explanation: fillText('Because', 400),
  concept: fillText(`Concept ${number}`, 60),
}));

async function addSubject(child, name, contents) {
  const material = await createTestMaterial(await createTestSubject(child, { name }));
  const overrides = contents.map((content) => ({ ...content, status: 'approved' }));
  return createTestQuestions(material, overrides);
}

async function scanPayload(page, payload) {
  await getByTestId(page, 'preview-qr-payload').fill(payload);
  await getByTestId(page, 'preview-qr-payload').press('Enter');
}

test('pairing and playing', async ({ page, context }) => {
  const child = await createTestChild(await createTestFamily({ tier: 'family' }));
  await openPairScreen(page);
  const { code } = await createTestOffer(child, 11 * MINUTE_MS);
  await typePairingCode(page, code.slice(0, 3));
  await captureScreen(page, 'childMode-pair-typing');
  await typePairingCode(page, code.slice(3));
  await getByText(page, 'Code expired').waitFor();
  await captureScreen(page, 'childMode-pair-expired');

  const heldRoutes = [];
  await context.route('**/pairing-syncDevice', (route) => heldRoutes.push(route));
  await typePairingCode(page, (await createTestOffer(child)).code);
  await expect.poll(() => heldRoutes.length).toBe(1);
  await captureScreen(page, 'childMode-home-loading');
  await heldRoutes[0].abort();
  await getByText(page, "We can't get your questions").waitFor();
  await captureScreen(page, 'childMode-home-error');
  await context.unrouteAll();
  await getByTestId(page, 'child-home-refresh').click();
  await getByText(page, 'Ask a grown-up to add questions').waitFor();
  await captureScreen(page, 'childMode-home-empty');

  const questions = await addSubject(child, 'Science', SCIENCE_QUESTIONS);
  await getByTestId(page, 'child-home-refresh').click();
  await getByTestId(page, 'child-home-subject').waitFor();
  await captureScreen(page, 'childMode-home-one-subject');
  await addSubject(child, 'Maths', Array(5).fill({}));
  await addSubject(child, 'French', Array(5).fill({}));
  await page.reload();
  await getByTestId(page, 'child-home-subject').nth(2).waitFor();
  await captureScreen(page, 'childMode-home-filled');

  await startRound(page, 'Science');
  await captureScreen(page, 'childMode-round-question');
  await answerQuestion(page, questions, true);
  await captureScreen(page, 'childMode-round-correct');
  await continueRound(page);
  await answerQuestion(page, questions, false);
  await captureScreen(page, 'childMode-round-mistake');
  await getByTestId(page, 'round-flag').click();
  await captureScreen(page, 'childMode-round-flagged');
  await continueRound(page);
  for (let index = 2; index < questions.length; index++) {
    await answerQuestion(page, questions, true);
    await continueRound(page);
  }
  await getByTestId(page, 'round-read-aloud').click();
  await captureScreen(page, 'childMode-round-comeback');
  await finishRound(page, questions);
  await captureScreen(page, 'childMode-summary-playful');

  await getByTestId(page, 'summary-done').click();
  await context.setOffline(true);
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
  await getByText(page, /You're offline/).waitFor();
  await captureScreen(page, 'childMode-home-offline');
  await getByTestId(page, 'child-leave').click();
  await captureScreen(page, 'childMode-leave-sheet');
});

test('the longest content, for an older child with siblings', async ({ page }) => {
  const family = await createTestFamily({ tier: 'family' });
  const name = 'Zoë-Alexandrina Featherstonhaü';
  const child = await createTestChild(family, { name, schoolYear: 8, colour: 'teal' });
  const subjectName = 'Religious Education and Philosophy: Term';
  const questions = await addSubject(child, subjectName, LONGEST_QUESTIONS);
  await addSubject(child, 'Geography', Array(5).fill({}));
  await pairChildDevice(page, (await createTestOffer(child)).code);
  await getByTestId(page, 'child-home-subject').nth(1).waitFor();
  await captureScreen(page, 'childMode-home-longest');

  await startRound(page, subjectName);
  await captureScreen(page, 'childMode-round-longest');
  await answerQuestion(page, questions, false);
  await captureScreen(page, 'childMode-round-longest-mistake');
  await continueRound(page);
  await finishRound(page, questions);
  await captureScreen(page, 'childMode-summary-plain');
  await getByTestId(page, 'summary-done').click();

  for (const profile of [{ name: 'Mia' }, { name: 'Leo', colour: 'orange' }]) {
    await getByTestId(page, 'child-home-switch').click();
    await getByTestId(page, 'player-picker-add').click();
    await typePairingCode(
      page,
      (await createTestOffer(await createTestChild(family, profile))).code,
    );
  }
  await getByTestId(page, 'child-home-switch').click();
  await captureScreen(page, 'childMode-picker');
});

test('revocation, scanning and the lock', async ({ page }) => {
  const child = await createTestChild(await createTestFamily());
  const { code, deviceId } = await createTestOffer(child);
  await pairChildDevice(page, code);
  await getByTestId(page, 'child-home-refresh').waitFor();
  await revokeDevice(admin, { ...child, deviceId });
  await getByTestId(page, 'child-home-refresh').click();
  await getByTestId(page, 'pair-screen').waitFor();
  await captureScreen(page, 'childMode-pair-revoked');

  await page.evaluate(() => localStorage.setItem('dev/isQrCameraDenied', 'true'));
  await getByTestId(page, 'pair-switch-input').click();
  await captureScreen(page, 'childMode-scan-denied');
  await getButton(page, 'Open settings').click();
  await getByTestId(page, 'pair-switch-input').click();
  await getByTestId(page, 'pair-switch-input').click();
  await captureScreen(page, 'childMode-scan-ready');
  for (let missCount = 0; missCount < 5; missCount++) {
    await scanPayload(page, formatQrPayload(createUnknownSecret()));
    await getByText(page, /isn't right|short break/).waitFor();
  }
  await captureScreen(page, 'childMode-pair-locked');
});

test("the parent's devices", async ({ page }) => {
  const child = await createTestChild(await createTestFamily());
  await signInParent(page, child);
  await openChildTab(page, 'Mia', 'devices');
  await getByText(page, 'No devices yet').waitFor();
  await captureScreen(page, 'childMode-devices-empty');

  const code = await readPairingCode(page);
  await captureScreen(page, 'childMode-offer-open');
  await redeemTestCode({ code }, { label: "Mia's iPad" });
  await getByTestId(page, 'pair-device-done').waitFor();
  await captureScreen(page, 'childMode-offer-paired');
  await getByTestId(page, 'pair-device-done').click();

  await createTestDevice(child, { label: fillText('Tablet', 60) });
  await getByTestId(page, 'devices-device').nth(1).waitFor();
  await captureScreen(page, 'childMode-devices-filled');
  await getByTestId(page, 'devices-revoke').first().click();
  await captureScreen(page, 'childMode-devices-revoke');
  await getByTestId(page, 'dialog-cancel').click();
  await getByTestId(page, 'play-here').click();
  await captureScreen(page, 'childMode-devices-play-here');
  await getByTestId(page, 'dialog-cancel').click();

  await readPairingCode(page);
  await page.clock.setSystemTime(Date.now() + 11 * MINUTE_MS);
  await getByText(page, 'Code expired').waitFor();
  await captureScreen(page, 'childMode-offer-expired');
});
