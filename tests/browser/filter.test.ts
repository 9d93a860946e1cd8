import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer, withBrowser } from './mapScreen/harness';

const open = withBrowser();
let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

async function openFilter() {
  const device = await open(server.url);
  const { page, button } = device;
  await page.goto('/filter');
  const picker = page.getByRole('dialog');
  return {
    ...device,
    picker,
    async search(level, text) {
      await button(new RegExp(`^${level} `)).click();
      await picker.getByRole('textbox').fill(text);
    },
    pick: (name) => picker.getByRole('button', { name }).click(),
    async shows(...values) {
      for (const [index, level] of ['Province', 'District', 'Sub-district'].entries())
        await expect.poll(() => button(new RegExp(`^${level} `)).textContent()).toBe(level + values[index]);
    },
  };
}

test('a sub-district fills in its district and province, and another province clears them', async () => {
  const filter = await openFilter();
  await filter.search('Sub-district', ' ต.หางดง');
  await filter.pick('Hot › Chiang Mai');
  await filter.shows('Chiang Mai', 'Hot', 'Hang Dong');

  await filter.search('Sub-district', '');
  await filter.pick('All sub-districts');
  await filter.shows('Chiang Mai', 'Hot', 'All sub-districts');

  await filter.search('Province', 'MAEHONGSON');
  await filter.page.keyboard.press('Enter');
  await filter.shows('Mae Hong Son', 'All districts', 'All sub-districts');
});

test('a name typed into the wrong picker is still found, and an unknown one is explained', async () => {
  const filter = await openFilter();
  await filter.search('Province', 'Phuket');
  await filter.sees('No area has that name');
  await filter.picker.getByRole('textbox').fill('omkoi');
  await filter.pick(/^Omkoi \S+ · Chiang Mai$/);
  await filter.shows('Chiang Mai', 'Omkoi', 'All sub-districts');
});

test('offline, the filter cannot be applied, and the choices wait for the signal', async () => {
  const { page, context, button, sees, shows } = await openFilter();
  await shows('All provinces', 'All districts', 'All sub-districts');
  await page.getByRole('radio', { name: 'Night' }).press('Space');
  await context.setOffline(true);
  await sees('Internet required');
  expect(await button('View results on map').isDisabled()).toBe(true);

  await context.setOffline(false);
  await expect.poll(() => button('View results on map').isEnabled()).toBe(true);
  expect(await page.getByRole('radio', { name: 'Night' }).isChecked()).toBe(true);
});
