import type { Page } from 'playwright-core';
import { savedSignIn } from './accountData';
import type { TestUser } from './accounts';

/** Leaves the browser as an earlier login would have, without the form and its location report. */
export async function signInDevice(page: Page, { token, headers }: Pick<TestUser, 'token' | 'headers'>) {
  const profile = await (await page.request.get('/me', { headers, failOnStatusCode: true })).json();
  await page.goto('/health');
  await page.evaluate(([key, record]) => localStorage.setItem(key, record), savedSignIn({ token, profile }));
}

/** Fills in and sends the open Login screen, in English. */
export async function logInWithForm(
  page: Page,
  { username, password }: Pick<TestUser, 'username' | 'password'>,
) {
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Log in', exact: true }).click();
}
