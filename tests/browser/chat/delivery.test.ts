// These wait on real time and a real slow link, so they run side by side.
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { plainPhoto } from '../../support/chat';
import { chatOn, setUpStage } from './stage';

const stage = setUpStage();

test.concurrent(
  'a 400 kB photo gets through at 50 kbit/s, and text sent after it arrives first',
  async (t) => {
    const noise = { type: 'gaussian', mean: 128, sigma: 50 } as const;
    const grain = sharp({ create: { width: 1000, height: 890, channels: 3, background: 'grey', noise } });
    const crew = await stage.crew('Slow crew');
    const phone = await stage.open(t, crew.user, '/chat');
    await phone.connected();

    phone.link.limitUplink(50_000);
    await phone.sendPhoto(await grain.jpeg({ quality: 95 }).toBuffer(), 'The ridge');
    await phone.write('Wind is turning');
    await crew.heard({ type: 'message.new', text: 'The ridge' });

    await phone.marked('The ridge', 'Sent');
    expect(await crew.texts()).toEqual(['Wind is turning', 'The ridge']);
    // Whole, and only once.
    expect(phone.link.slowBytes()).toBeGreaterThan(400_000);
    expect(phone.link.slowBytes()).toBeLessThan(480_000);
  },
  240_000,
);

test.concurrent('acceptance 9: Offline send', async (t) => {
  const [crew, operator] = [await stage.crew('Offline crew'), await stage.operator()];
  const desk = await stage.open(t, operator.user, `/crews/${crew.threadId}`);
  const phone = await stage.open(t, crew.user, '/chat');
  await Promise.all([phone.connected(), desk.sees('No messages yet')]);

  phone.link.cut();
  await phone.context.setOffline(true);
  await phone.sees('No connection');
  await phone.write('Fire on the east slope');
  await phone.marked('Fire on the east slope', 'Sending');
  await phone.write('Sent by mistake');
  await phone.marked('Fire on the east slope', 'Failed');
  await phone.message('Sent by mistake').getByRole('button', { name: 'Discard' }).click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await phone.message('Sent by mistake').waitFor({ state: 'detached' });
  expect(await crew.texts()).toEqual([]);

  phone.link.restore();
  await phone.context.setOffline(false);
  await phone.button('Retry').click();
  await desk.message('Fire on the east slope').waitFor();
  await phone.marked('Fire on the east slope', 'Read');
  expect(await crew.texts()).toEqual(['Fire on the east slope']);
});

test.concurrent(
  'what was written offline survives a reload, and arrives once without a tap, even from two tabs',
  async (t) => {
    const crew = await stage.crew('Reloading crew');
    const phone = await stage.open(t, crew.user, '/chat');
    await phone.write('Leaving the station');
    await phone.marked('Leaving the station', 'Sent');

    phone.link.cut();
    await phone.write('Smoke ahead');
    await phone.sendPhoto(await plainPhoto(800, 600).toBuffer(), 'From the road');
    await phone.box.fill('Half a thou');
    const tab = chatOn(await phone.context.newPage());
    await tab.page.goto('/chat');
    await tab.message('Smoke ahead').waitFor();
    await phone.page.reload();

    await phone.marked('Leaving the station', 'Sent');
    await phone.message('Smoke ahead').waitFor();
    expect(await phone.photoWidth('From the road')).toBe(800);
    await expect.poll(() => phone.box.inputValue()).toBe('Half a thou');
    await tab.write('From the other tab');
    expect(await crew.texts()).toEqual(['Leaving the station']);

    phone.link.restore();
    for (const view of [phone, tab]) {
      await view.marked('From the road', 'Sent');
      await expect.poll(() => view.message().count()).toBe(4);
    }
    expect(await crew.texts()).toEqual([
      'Leaving the station',
      'Smoke ahead',
      'From the other tab',
      'From the road',
    ]);
  },
);
