// What is left of a user's chat, on the device and on the server, once they have gone.
import { readdir } from 'node:fs/promises';
import { DAY } from '@faodoi/core/time/units';
import type { Page } from 'playwright-core';
import { expect, test, type TestContext } from 'vitest';
import { purgeAccounts } from '../../../server/accounts/purge';
import { httpAs, plainPhoto } from '../../support/chat';
import { logInWithForm } from '../../support/signIn';
import { chatOn, setUpStage } from './stage';

let daysAhead = 0;
const stage = setUpStage({ now: () => Date.now() + daysAhead * DAY });

/** Everything that the browser stores for the app, as text. */
const storedOn = async (page: Page) => JSON.stringify(await page.context().storageState({ indexedDB: true }));

/** A member with a photo sent and a photo received, and then with no signal, a message unsent and a draft. */
async function usedPhone(t: TestContext, name: string) {
  const [crew, operator] = [await stage.crew(name), await stage.operator()];
  const phone = await stage.open(t, crew.user, '/chat');
  await phone.sendPhoto(await plainPhoto(300, 200).toBuffer(), 'Private photo');
  await phone.marked('Private photo', 'Sent');
  const { photoId } = await operator.upload(await plainPhoto(200, 100).toBuffer());
  await operator.send(crew.threadId, { photoId, text: 'Private order' });
  await phone.photoWidth('Private order');

  phone.link.cut();
  await phone.write('Private and unsent');
  await phone.box.fill('Private draft');
  expect(await storedOn(phone.page)).toContain('Private and unsent');
  const texts = async () => (await operator.history(crew.threadId)).map(({ text }) => text);
  return { crew, phone, texts };
}

const confirm = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').getByRole('button', { name }).click();

test('acceptance 12: Data deletion, with messages and photos', async (t) => {
  const { app, storage } = stage.server();
  const files = async () =>
    (await readdir(storage.env.PHOTO_DIR, { recursive: true, withFileTypes: true })).filter((entry) =>
      entry.isFile(),
    ).length;
  const filesBefore = await files();
  const { crew, phone } = await usedPhone(t, 'Leaving crew');
  phone.link.restore();
  await phone.page.goto('/profile');
  await phone.button('Request data deletion').click();
  await confirm(phone.page, 'Delete my data');

  await phone.button('Log in').waitFor();
  await expect.poll(() => storedOn(phone.page)).not.toMatch(new RegExp(`Private|${crew.user.userId}`));
  const profile = app.db.selectFrom('users').selectAll().where('id', '=', crew.user.userId);
  expect(await profile.execute()).toMatchObject([{ deletion_due_at: expect.any(Date) }]);
  expect(await files()).toBe(filesBefore + 4);

  daysAhead = 8;
  t.onTestFinished(() => void (daysAhead = 0));
  await purgeAccounts(app);
  expect(
    await app.db.selectFrom('messages').selectAll().where('thread_id', '=', crew.threadId).execute(),
  ).toEqual([]);
  expect(await files()).toBe(filesBefore);
});

test('logging out warns of an unsent message, and the next user finds nothing in any tab', async (t) => {
  const { crew, phone, texts } = await usedPhone(t, 'First crew');
  const tab = chatOn(await phone.context.newPage());
  await tab.page.goto('/profile');
  await tab.button('Log out').click();
  await expect.poll(() => tab.page.getByRole('dialog').innerText()).toContain('1 message has not been sent');
  await confirm(tab.page, 'Log out');
  await phone.button('Log in').waitFor();
  await expect.poll(() => storedOn(phone.page)).not.toMatch(new RegExp(`Private|${crew.user.userId}`));
  await tab.page.close();

  const next = await stage.crew('Second crew');
  phone.link.restore();
  await phone.button('Log in').click();
  await logInWithForm(phone.page, next.user);
  await phone.button('Chat').click();
  await phone.sees('No messages yet');
  expect(await phone.box.inputValue()).toBe('');
  await phone.write('Hello');
  await expect.poll(next.texts).toEqual(['Hello']);
  expect(await texts()).toEqual(['Private photo', 'Private order']);
});

test('an unsent message outlasts an ended sign-in, and goes at the next login', async (t) => {
  const { crew, phone, texts } = await usedPhone(t, 'Expired crew');
  await httpAs(stage.server().url, crew.user).request('/auth/logout', { method: 'POST' });
  phone.link.restore();
  await logInWithForm(phone.page, crew.user);
  await expect.poll(texts).toEqual(['Private photo', 'Private order', 'Private and unsent']);
});
