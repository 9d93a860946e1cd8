// The real server and Chromium for one file of chat tests, and a person's view of the chat screens.
import type { BrowserContextOptions, Page } from 'playwright-core';
import { afterAll, beforeAll, expect, type TestContext } from 'vitest';
import { createMember, createOperator, type TestUser } from '../../support/accounts';
import { launchBrowser, openDevice } from '../../support/browser';
import { connectClient, connectCrew } from '../../support/chat';
import { WEB_DIR } from '../../support/exportWebApp';
import {
  startHotspotServer,
  type HotspotServer,
  type HotspotServerOptions,
} from '../../support/hotspotServer';
import { signInDevice } from '../../support/signIn';
import { openRadioLink } from './radioLink';

export const jpegFile = (buffer: Buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

export function chatOn(page: Page) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const log = page.getByRole('log', { name: 'Messages' });
  const box = page.getByRole('textbox', { name: 'Message' });
  const message = (hasText?: string | RegExp) => log.getByTestId('message').filter({ hasText });

  async function choosePhotos(...photos: Buffer[]) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button('Choose a photo').click()]);
    await chooser.setFiles(photos.map(jpegFile));
  }

  return {
    page,
    button,
    log,
    box,
    message,
    choosePhotos,
    sees: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    connected: () => page.getByText('Connected', { exact: true }).waitFor(),
    marked: (text: string, status: string) => message(text).getByText(status, { exact: true }).waitFor(),
    crewRow: (hasText?: string) => page.getByTestId('crew').filter({ hasText }),
    /** In pixels, once the bubble's picture has really been decoded. */
    photoWidth: (caption: string) =>
      message(caption)
        .locator('img')
        .evaluate((image: HTMLImageElement) => image.decode().then(() => image.naturalWidth)),
    async write(text: string) {
      await box.fill(text);
      await button('Send').click();
      await message(text).waitFor();
    },
    async sendPhoto(photo: Buffer, caption: string) {
      await choosePhotos(photo);
      await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
      await button('Send photo').click();
      await message(caption).waitFor();
    },
  };
}

export function setUpStage(options: HotspotServerOptions = {}) {
  let server: HotspotServer;
  let browser: Awaited<ReturnType<typeof launchBrowser>>;
  beforeAll(async () => {
    [server, browser] = await Promise.all([
      startHotspotServer({ ...options, webDir: WEB_DIR }),
      launchBrowser(),
    ]);
  });
  afterAll(async () => {
    await browser.close();
    await server.close();
  });

  return {
    server: () => server,
    /** A member with a bare client, which also stands for their other device. */
    async crew(fullName: string, details: Partial<TestUser> = {}) {
      const crew = await connectCrew(server.url, await createMember(server.app, { fullName, ...details }));
      return { ...crew, texts: async () => (await crew.wholeHistory(crew.threadId)).map(({ text }) => text) };
    },
    async operator(fullName = 'Day desk') {
      const user = await createOperator(server.app, { fullName });
      return { ...(await connectClient(server.url, user)), user };
    },
    /** A browser of the user's own, closed when the test ends. Any uncaught error in it fails the test. */
    async open(
      { onTestFinished }: TestContext,
      user: TestUser,
      path: string,
      device?: BrowserContextOptions,
    ) {
      const link = await openRadioLink(server.url);
      const { context, page, crashes } = await openDevice(browser, link.url, device);
      onTestFinished(async () => {
        await context.close();
        link.close();
        expect(crashes).toEqual([]);
      });
      await signInDevice(page, user);
      await page.goto(path);
      return { ...chatOn(page), context, link };
    },
  };
}
