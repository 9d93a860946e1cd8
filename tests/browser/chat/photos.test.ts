import { expect, test } from 'vitest';
import { plainPhoto } from '../../support/chat';
import { setUpStage } from './stage';

const stage = setUpStage();

test('acceptance 8: Photo message', async (t) => {
  const [crew, operator] = [await stage.crew('Photo crew'), await stage.operator()];
  const desk = await stage.open(t, operator.user, `/crews/${crew.threadId}`);
  const phone = await stage.open(t, crew.user, '/chat');
  await desk.sees('No messages yet');
  const addresses: string[] = [];
  desk.page.on('request', (request) => request.url().includes('/photos/') && addresses.push(request.url()));

  // A phone held upright saves its picture sideways, with a note to turn it.
  await phone.sendPhoto(
    await plainPhoto(4000, 3000).withMetadata({ orientation: 6 }).toBuffer(),
    'North flank',
  );
  expect(await desk.photoWidth('North flank')).toBe(480);
  await phone.marked('North flank', 'Read');
  expect(await crew.history(crew.threadId)).toMatchObject([
    { status: 'sent', photoWidth: 1200, photoHeight: 1600 },
  ]);

  await desk.button('Open photo').click();
  const whole = desk.page.getByRole('dialog').locator('img');
  await expect.poll(() => whole.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBe(1200);
  const drawnWidth = async () => Math.round((await whole.boundingBox())?.width ?? 0);
  await expect.poll(drawnWidth).toBe(390);
  await desk.button('Zoom in').click();
  await expect.poll(drawnWidth).toBe(780);
  await desk.page.keyboard.press('Escape');
  await whole.waitFor({ state: 'detached' });

  expect(addresses).toHaveLength(2);
  expect(addresses.join()).not.toContain(operator.user.token);
});

test('a bubble keeps its size while its photo is missing, and a tap loads it', async (t) => {
  const [crew, operator] = [await stage.crew('Patient crew'), await stage.operator()];
  const phone = await stage.open(t, crew.user, '/chat');
  await phone.page.route('**/photos/*', (route) =>
    route.fulfill({ body: '<html>Top up your credit</html>' }),
  );
  const { photoId } = await operator.upload(await plainPhoto(600, 400).toBuffer());
  await operator.send(crew.threadId, { photoId, text: 'The route' });

  const retry = phone.button('Photo not loaded. Tap to retry');
  const before = await retry.boundingBox();
  await phone.page.unrouteAll();
  await retry.click();
  expect(await phone.photoWidth('The route')).toBe(600);
  expect(await phone.button('Open photo').boundingBox()).toEqual(before);

  phone.link.cut();
  await phone.page.reload();
  expect(await phone.photoWidth('The route')).toBe(600);
});

test('pasted and dropped photos are previewed, and a file that is no photo blocks nothing', async (t) => {
  const crew = await stage.crew('Pasting crew');
  const phone = await stage.open(t, crew.user, '/chat');
  await phone.choosePhotos(Buffer.from('not a picture'));
  await phone.sees('That file is not a JPEG, PNG or WebP photo');

  const hand = async (how: 'paste' | 'drop', width: number) =>
    phone.page.evaluate(
      ([type, bytes]) => {
        const data = new DataTransfer();
        data.items.add(new File([new Uint8Array(bytes)], 'shot.png', { type: 'image/png' }));
        dispatchEvent(
          type === 'paste'
            ? new ClipboardEvent(type, { clipboardData: data })
            : new DragEvent(type, { dataTransfer: data }),
        );
      },
      [how, [...(await plainPhoto(width, 50).png().toBuffer())]] as const,
    );
  await hand('paste', 60);
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await phone.button('Discard').click();

  await hand('paste', 70);
  await phone.page.getByRole('textbox', { name: 'Caption' }).fill('Both sides');
  await hand('drop', 80);
  await phone.button('Send 2 photos').click();
  await expect
    .poll(() => crew.history(crew.threadId))
    .toMatchObject([
      { photoWidth: 70, text: 'Both sides' },
      { photoWidth: 80, text: null },
    ]);
});
