import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled button called `name`, then presses it. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressTestId(testId) {
  fireEvent.press(await screen.findByTestId(testId));
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens a tab of Child Detail from Home: `subjects`, `review`, `progress` or `devices`. */
export async function openChildTab(childName, tabName) {
  await pressText(childName);
  await pressTestId(`tab-${tabName}`);
}
