import { HOUR } from '@faodoi/core/time/units';
import { expect, test } from 'vitest';
import { VIEWPORTS } from '../../support/browser';
import { countTo } from '../../support/chat';
import { fillThreads } from '../../support/chatData';
import { detection } from '../../support/hotspotServer';
import { drawnMap } from '../../support/map';
import { setUpStage } from './stage';

const FIRE = detection({ lat: 18.8, lon: 99.5 });
const stage = setUpStage({ detections: [FIRE] });

test('a thread names the operator, marks what was read and what came late, and keeps markup as text', async (t) => {
  const markup = '<img src=x onerror="document.title=1"> <b>ไฟ</b> {{n}} $t(chat.send) 👨‍🚒';
  const [crew, operator] = [await stage.crew('Reading crew'), await stage.operator('Night desk')];
  await operator.send(crew.threadId, { text: markup, ageMs: HOUR });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const phone = await stage.open(t, crew.user, '/chat', { permissions, timezoneId: 'America/New_York' });

  const [{ createdAt, writtenAt }] = await crew.history(crew.threadId);
  const inBangkok = (time: string) =>
    new Date(time).toLocaleTimeString('en-GB', { timeZone: 'Asia/Bangkok', timeStyle: 'short' });
  expect((await phone.message(markup).innerText()).split('\n')).toEqual([
    'Night desk',
    markup,
    expect.stringMatching(`^Written .*${inBangkok(writtenAt)}$`),
    inBangkok(createdAt),
  ]);
  expect(await phone.log.locator('img, b').count()).toBe(0);

  await phone.button(markup).click();
  await phone.button('Copy text').click();
  await phone.sees('Copied');
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(markup);

  await phone.write('On our way');
  await phone.marked('On our way', 'Sent');
  operator.emit({ type: 'message.read', threadId: crew.threadId, upTo: 2 });
  await phone.marked('On our way', 'Read');
});

test('older pages and new messages do not move what is being read', async (t) => {
  const [crew, operator] = [await stage.crew('Scrolling crew'), await stage.operator()];
  for (const n of countTo(70)) {
    await (n % 2 ? crew : operator).send(crew.threadId, { text: `Line ${n}.${' more'.repeat((n % 5) * 4)}` });
  }
  const phone = await stage.open(t, crew.user, '/chat');
  const topOf = async (text: string) => Math.round((await phone.log.getByText(text).boundingBox())!.y);
  await phone.connected();
  expect(await topOf('Line 70.')).toBeLessThan(VIEWPORTS.phone.height);
  expect(await phone.message().count()).toBe(30);

  let before = 0;
  await phone.page.route(/before=41/, async (route) => {
    before = await topOf('Line 42.');
    await route.continue();
  });
  await phone.log.getByText('Line 41.').scrollIntoViewIfNeeded();
  await expect.poll(() => phone.message().count()).toBe(60);
  expect(await topOf('Line 42.')).toBe(before);

  await operator.send(crew.threadId, { text: 'Pull back to the road' });
  await phone.button('1 new message').waitFor();
  await expect.poll(() => topOf('Line 42.')).toBe(before);
  await phone.button('1 new message').click();
  await phone.button('1 new message').waitFor({ state: 'detached' });
  expect(await topOf('Pull back to the road')).toBeLessThan(VIEWPORTS.phone.height);

  phone.link.cut();
  await phone.log.getByText('Line 12.').scrollIntoViewIfNeeded();
  await phone.log.getByText('Internet required').waitFor();
  phone.link.restore();
  await phone.button('Load earlier messages').click();
  await expect.poll(() => phone.message().count()).toBe(71);
});

test('after missing 200 messages a member sees the newest, and the rest as they scroll', async (t) => {
  const crew = await stage.crew('Absent crew');
  await crew.say('Going out of signal');
  const phone = await stage.open(t, crew.user, '/chat');
  await phone.message('Going out of signal').waitFor();
  phone.link.cut();
  await fillThreads(stage.server().app.db, [crew.user.userId], 199);
  await (await stage.operator()).send(crew.threadId, { text: 'Report when you can' });
  phone.link.restore();

  await phone.message('Report when you can').waitFor();
  expect(await phone.message().count()).toBe(30);
  await expect
    .poll(async () => {
      await phone.log.evaluate((log) => log.scrollTo({ top: -log.scrollHeight }));
      return phone.message().count();
    })
    .toBe(201);
});

test('a member sends a hotspot to control from its sheet', async (t) => {
  const crew = await stage.crew('Spotting crew');
  const phone = await stage.open(t, crew.user, '/');
  const map = drawnMap(phone.page);
  await expect.poll(map.dots).toHaveLength(1);
  await map.tap(FIRE);
  await phone.button('Send to control').click();
  await phone.marked('18.80000, 99.50000', 'Sent');
  expect(await phone.button(/^Show on map/).count()).toBe(1);
  expect(await crew.texts()).toEqual([expect.stringContaining('NOAA-20')]);
});

test('the limit shows before it is hit, and a longer text is kept whole but not sent', async (t) => {
  const crew = await stage.crew('Wordy crew');
  const phone = await stage.open(t, crew.user, '/chat');
  await phone.box.fill(' \n\u200b');
  expect(await phone.button('Send').isDisabled()).toBe(true);
  await phone.box.fill('ก'.repeat(1900));
  await phone.sees('1,900 / 2,000');
  await phone.box.fill('🔥'.repeat(2001));
  await phone.sees('Too long to send: 2,001 / 2,000');
  expect(await phone.button('Send').isDisabled()).toBe(true);
  await phone.box.press('Backspace');
  await phone.button('Send').click();
  await expect.poll(crew.texts).toEqual(['🔥'.repeat(2000)]);
});

test('a message that the device cannot save stays in the box', async (t) => {
  const crew = await stage.crew('Full crew');
  const phone = await stage.open(t, crew.user, '/chat');
  await phone.box.fill('Two injured');
  await phone.page.evaluate(() => {
    IDBObjectStore.prototype.put = function () {
      this.transaction.abort();
    };
  });
  await phone.button('Send').click();
  await phone.sees('could not be saved on this device');
  expect(await phone.box.inputValue()).toBe('Two injured');
});

test('a quick reply goes once for a double tap, and a position goes as a place on the map', async (t) => {
  const [crew, operator] = [await stage.crew('Gloved crew'), await stage.operator()];
  const geolocation = { latitude: 18.19393, longitude: 98.5877, accuracy: 12 };
  const phone = await stage.open(t, crew.user, '/chat', { geolocation, viewport: VIEWPORTS.small });
  const reply = (name: string) =>
    phone.page.getByRole('group', { name: 'Quick replies' }).getByRole('button', { name });

  await reply('Acknowledged').evaluate((pill: HTMLElement) => [pill.click(), pill.click()]);
  await phone.button('Show all quick replies').click();
  await reply('Need reinforcements').click();
  await operator.send(crew.threadId, { text: 'Call 081 234 5678' });
  await phone.context.grantPermissions(['geolocation']);
  await reply('Send my position').click();

  await phone.message('47Q 456400 E 2011690 N').getByText('Hot, Chiang Mai').waitFor();
  await phone.marked('My position', 'Sent');
  expect((await crew.texts()).filter((text) => !text.startsWith('Call'))).toEqual([
    'Acknowledged',
    'Need reinforcements',
    expect.stringMatching(/^My position at \d\d:\d\d \(±12 m\)\n.*\n18\.19393, 98\.58770$/),
  ]);
  await expect.poll(async () => (await crew.json('/me')).lastLocation?.lat).toBe(18.19393);

  await phone.button(/^Show on map/).click();
  await expect
    .poll(() => drawnMap(phone.page).marks('place'))
    .toEqual([{ lat: expect.closeTo(18.194, 2), lon: expect.closeTo(98.588, 2) }]);

  await phone.button('Close').click();
  await operator.send(crew.threadId, { text: 'Stay there' });
  await phone.button('Chat, 1 unread').click();
  await phone.sees('Unread messages');
  await expect.poll(async () => (await crew.threads())[0].unreadForMember).toBe(0);
});
