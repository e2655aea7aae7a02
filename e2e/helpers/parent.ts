/** Returns the visible element with `testId`. Screens lower in the stack stay in the page. */
export function getByTestId(page, testId) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function getByText(page, text) {
  return page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export async function signInParent(page, { email, password }) {
  await page.goto('/');
  await getByTestId(page, 'welcome-parent').click();
  await getByTestId(page, 'auth-switch-mode').click();
  await getByTestId(page, 'auth-email').fill(email);
  await getByTestId(page, 'auth-password').fill(password);
  await getByTestId(page, 'auth-submit').click();
  await getByTestId(page, 'home-screen').waitFor();
}

/** Opens a tab of Child Detail from Home: `subjects`, `review`, `progress` or `devices`. */
export async function openChildTab(page, childName, tabName) {
  await getByTestId(page, 'home-child-card').filter({ hasText: childName }).click();
  await getByTestId(page, `tab-${tabName}`).click();
}
