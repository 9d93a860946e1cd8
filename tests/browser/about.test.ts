import { expect, test } from 'vitest';
import { ownServer, withBrowser } from './mapScreen/harness';

const open = withBrowser();

test('acceptance 11: About page', async () => {
  const { page, context, button, sees } = await open((await ownServer()).url);
  // The source's page is answered here, so that the test reaches no other host.
  await context.route(/^https:/, (route) => route.fulfill({ contentType: 'text/html', body: 'The source' }));
  await page.goto('/');
  await button('About the app and data sources').click();
  await sees('This app does not represent any government body. Its data supports operations only.');

  const [source] = await Promise.all([context.waitForEvent('page'), button(/^NASA FIRMS/).click()]);
  await expect.poll(() => source.url()).toBe('https://earthdata.nasa.gov/firms');
});

test('the support contact is the server’s setting, and none is made up', async () => {
  const contactOn = async (env) => {
    const { page } = await open((await ownServer({ env })).url);
    await page.goto('/about');
    return () => page.getByRole('heading', { name: 'Support' }).locator('..').textContent();
  };
  await expect
    .poll(await contactOn({ SUPPORT_CONTACT: 'help@fire.example' }))
    .toBe('Supporthelp@fire.example');
  await expect.poll(await contactOn({})).toContain('No contact has been set');
});

test('a chosen language and theme outrank the device’s, and survive a restart', async () => {
  const { page, sees } = await open((await ownServer()).url);
  await page.goto('/about');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'ไทย' }).click();
  await page.reload();
  await sees(/^รุ่น \d+\.\d+\.\d+$/);
  await expect
    .poll(() => page.locator('html').evaluate(({ lang, style }) => [lang, style.colorScheme]))
    .toEqual(['th', 'dark']);
});
