import { formatQrPayload } from '@pagesprout/domain/device';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createTestOffer } from '../../../dev/testing/pairing';
import {
  createTestChild,
  createTestFamily,
  createTestMaterial,
  createTestQuestions,
  createTestSubject,
} from '../../../dev/testing/records';
import { pressButton, pressTestId } from './interactions';
import { createTestPhone } from './testPhone';

/** Creates a child with `questionCount` Science questions. `getOverrides` receives each index. */
export async function createChildWithQuestions(
  questionCount,
  getOverrides = (_index) => ({}),
  childOverrides = {},
) {
  const child = await createTestChild(await createTestFamily({ tier: 'family' }), childOverrides);
  const material = await createTestMaterial(await createTestSubject(child));
  const questions = await createTestQuestions(
    material,
    Array.from({ length: questionCount }, (_, index) => ({
      status: 'approved',
      ...getOverrides(index),
    })),
  );
  return { child: material, questions };
}

export async function launchPairScreen(phoneOptions = {}) {
  const phone = createTestPhone(phoneOptions);
  await phone.launch();
  await pressTestId('welcome-child-device');
  return phone;
}

export async function typeCode(code) {
  for (const digit of code) await pressButton(digit);
}

export async function scanSecret(secret) {
  await act(async () => {
    fireEvent(screen.getByTestId('test-viewfinder'), 'scan', formatQrPayload(secret));
  });
}

export async function openScanner() {
  await pressButton('Scan the QR code');
  await screen.findByTestId('test-viewfinder');
}

/** Pairs a new phone through the Pair screen and waits for Child Home. */
export async function launchChildPhone(child, phoneOptions = {}) {
  const { secret, deviceId } = await createTestOffer(child);
  const phone = await launchPairScreen(phoneOptions);
  await openScanner();
  await scanSecret(secret);
  await screen.findByTestId('child-home-screen');
  return { phone, deviceId };
}

export async function pullToRefresh() {
  await act(() => screen.UNSAFE_getByProps({ refreshing: false }).props.onRefresh());
}

/** Returns the number of the open question, which `createTestQuestions` puts in its stem. */
export function getQuestionNumber() {
  return Number(/\d+/.exec(screen.getByTestId('round-stem').props.children)[0]);
}

/** Chooses the option `Right N` or `Wrong N` and returns N. */
export async function answerQuestion(choice = 'Right') {
  const questionNumber = getQuestionNumber();
  const option = screen
    .getAllByTestId('round-option')
    .find((element) => within(element).queryByText(`${choice} ${questionNumber}`));
  await waitFor(() => expect(option).toBeEnabled());
  fireEvent.press(option);
  return questionNumber;
}

export async function continueRound() {
  await waitFor(() => expect(screen.getByTestId('round-next')).toBeEnabled());
  await pressTestId('round-next');
}

export async function playQuestions(questionCount, choice = 'Right') {
  for (let index = 0; index < questionCount; index++) {
    await answerQuestion(choice);
    await continueRound();
  }
}

/** Returns a function that reports an app state to the listeners added from now on. */
export function captureAppState() {
  const listeners = new Set<(appState: string) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (appState) => act(async () => [...listeners].forEach((listener) => listener(appState)));
}

export function listStoredKeys(phone, deviceId) {
  return [...phone.services.storage.values.keys()].filter((key) => key.includes(deviceId));
}
