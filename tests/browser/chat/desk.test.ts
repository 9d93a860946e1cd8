import { HOUR, MINUTE } from '@faodoi/core/time/units';
import { expect, test } from 'vitest';
import { seriousFindings } from '../../support/accessibility';
import { placeMember } from '../../support/accounts';
import { VIEWPORTS } from '../../support/browser';
import { plainPhoto } from '../../support/chat';
import { createCrews, fillThreads } from '../../support/chatData';
import { detection } from '../../support/hotspotServer';
import { drawnMap } from '../../support/map';
import { setUpStage } from './stage';

const FIRE = detection({ lat: 18.8, lon: 99.5 });
let minutesBack = 0;
const stage = setUpStage({ detections: [FIRE], now: () => Date.now() - minutesBack * MINUTE });
const AT_DESK = { viewport: VIEWPORTS.desktop };

test('the desk holds list, thread and map together, and sends a hotspot to the nearest crew', async (t) => {
  const { app } = stage.server();
  const [far, near, operator] = [
    await stage.crew('Far crew'),
    await stage.crew('Near crew'),
    await stage.operator(),
  ];
  const farPlace = { lat: 17.6, lon: 99 };
  await placeMember(app, far.user, { ...farPlace, ageMs: 0 });
  await placeMember(app, near.user, { lat: 18.8, lon: 100.3, ageMs: 3.2 * HOUR });
  await far.say('Need water');
  const desk = await stage.open(t, operator.user, '/crews', AT_DESK);
  const map = drawnMap(desk.page);
  await expect.poll(() => desk.page.title()).toBe('(1) Faodoi');
  await expect.poll(() => map.marks('team')).toHaveLength(2);
  const canvas = await desk.page.locator('canvas').elementHandle();

  await map.tap(farPlace);
  await desk.message('Need water').waitFor();
  await expect.poll(() => desk.page.title()).toBe('Faodoi');
  await desk.page.keyboard.insertText('A truck is coming');
  await desk.box.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await desk.page.keyboard.press('Shift+Enter');
  await desk.page.keyboard.insertText('Wait at the road');
  await desk.page.keyboard.press('Enter');
  await expect.poll(far.texts).toEqual(['Need water', 'A truck is coming\nWait at the road']);
  await desk.box.fill('For the far crew only');

  await map.tap(FIRE);
  await desk.button('Send to a crew').click();
  const picker = desk.page.getByRole('dialog', { name: 'Send to' });
  await expect
    .poll(() => picker.getByRole('radio').allTextContents())
    .toEqual([expect.stringMatching(/^Near crew84 km.*3 h ago$/), expect.stringMatching(/^Far crew143 km/)]);
  await picker.getByRole('radio', { name: 'Near crew' }).click();
  await picker.getByRole('textbox', { name: 'Add an order' }).fill('Check this one');
  expect(await seriousFindings(desk.page)).toEqual([]);
  await picker.getByRole('button', { name: 'Send' }).click();
  await desk.marked('Check this one', 'Sent');
  expect(await near.texts()).toEqual([expect.stringMatching(/^Check this one\n.*18\.80000, 99\.50000/s)]);
  expect(await desk.box.inputValue()).toBe('');

  await desk.button(/^Far crew/).click();
  await desk.message('Need water').waitFor();
  await expect.poll(() => desk.box.inputValue()).toBe('For the far crew only');
  expect(await canvas.isVisible()).toBe(true);
});

test('on a phone the list is live, leads to a thread, and puts the crews on the map', async (t) => {
  const [silent, asking, operator] = [
    await stage.crew('Ridge silent'),
    await stage.crew('Ridge asking', { phone: '0812345670' }),
    await stage.operator(),
  ];
  minutesBack = 12;
  await operator.send(silent.threadId, { text: 'Go to 18.52140, 98.39020' });
  minutesBack = 0;
  const phone = await stage.open(t, operator.user, '/crews', {
    viewport: VIEWPORTS.small,
    colorScheme: 'dark',
  });
  const search = phone.page.getByRole('textbox', { name: 'Search' });
  const rows = () => phone.crewRow().allTextContents();
  await search.fill(' RIDGE ');
  await expect
    .poll(rows)
    .toEqual([
      expect.stringMatching(/^Ridge silent.*Not seen for 1\d min$/),
      expect.stringMatching(/^Ridge asking.*none yet$/),
    ]);

  const place = { lat: 19.4, lon: 98.4 };
  await placeMember(stage.server().app, asking.user, { ...place, ageMs: 5.2 * HOUR });
  const { photoId } = await asking.upload(await plainPhoto().toBuffer());
  await asking.send(asking.threadId, { photoId, text: 'Which way?' });
  await expect
    .poll(async () => (await rows())[0])
    .toMatch(/^Ridge asking.*5 h agoPhoto · Which way\?1Waiting/);
  expect(await seriousFindings(phone.page)).toEqual([]);

  await search.fill('๐๘๑-๒๓๔ ๕๖๗๐');
  await expect.poll(rows).toHaveLength(1);
  await phone.button(/^Ridge asking/).click();
  await phone.button('Reply “Acknowledged”').click();
  await phone.marked('Acknowledged', 'Sent');
  expect(await seriousFindings(phone.page)).toEqual([]);
  await phone.button('Back').click();
  await expect.poll(rows).toEqual([expect.stringMatching(/Control: Acknowledged$/)]);

  await phone.button('Show on map').click();
  const pins = () => drawnMap(phone.page).marks('team');
  await expect
    .poll(pins)
    .toContainEqual({ lat: expect.closeTo(place.lat, 1), lon: expect.closeTo(place.lon, 1) });
  await phone.button('Crews. Clear').click();
  await expect.poll(pins).toEqual([]);
});

test('a hidden tab notifies, and marks nothing read until it is looked at', async (t) => {
  const [crew, operator] = [await stage.crew('Pocket crew'), await stage.operator()];
  const phone = await stage.open(t, crew.user, '/chat');
  await phone.connected();
  const setVisibility = (value: string) =>
    phone.page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  // Headless Chromium has nowhere to show one.
  const notices = await phone.page.evaluateHandle(`(() => {
    const open = new Set();
    window.Notification = class {
      static permission = 'granted';
      constructor(title, { body }) { open.add(Object.assign(this, { title, body })); }
      close() { open.delete(this); }
    };
    return open;
  })()`);
  const shown = () =>
    notices.evaluate((open: Set<Notification>) => [...open].map(({ title, body }) => [title, body]));

  await setVisibility('hidden');
  await operator.send(crew.threadId, { text: 'Return to base' });
  await expect.poll(shown).toEqual([['Central control', 'Return to base']]);
  await expect.poll(() => phone.page.title()).toBe('(1) Faodoi');
  expect(await crew.threads()).toMatchObject([{ unreadForMember: 1 }]);

  await setVisibility('visible');
  await expect.poll(crew.threads).toMatchObject([{ unreadForMember: 0 }]);
  await expect.poll(shown).toEqual([]);
});

test('a list that is not live says so, and so does an order to a crew that left meanwhile', async (t) => {
  const [crew, operator] = [await stage.crew('Departing crew'), await stage.operator()];
  const phone = await stage.open(t, operator.user, '/health');
  phone.link.cut();
  await phone.page.goto('/crews');
  await phone.sees('The team could not be loaded');
  phone.link.restore();
  await phone.button(/^Departing crew/).click();

  phone.link.cut();
  await phone.write('Are you there?');
  await phone.button('Back').click();
  await phone.sees('This list may be out of date');
  await crew.request('/me/deletion-request', { method: 'POST' });
  phone.link.restore();
  await phone.sees('the crew’s account is closed: 1');
  await phone.button('Discard').click();
  await phone.button('Discard').waitFor({ state: 'detached' });
  expect(await phone.crewRow('Departing crew').count()).toBe(0);
});

test('of 1,000 crews only those near the screen are drawn, and any can be found', async (t) => {
  const { db } = stage.server().app;
  await fillThreads(
    db,
    (await createCrews(db, 1000)).map(({ userId }) => userId),
    1,
  );
  const phone = await stage.open(t, (await stage.operator()).user, '/crews');
  await phone.crewRow('ชุดปฏิบัติการ').first().waitFor();
  expect(await phone.crewRow().count()).toBeLessThan(60);
  await phone.page.getByRole('textbox', { name: 'Search' }).fill('987');
  await expect
    .poll(() => phone.crewRow().allTextContents())
    .toEqual([expect.stringMatching(/^ชุดปฏิบัติการ 987/)]);
});
