// A walk through every screen for each kind of user. `stop` is called wherever there is something new to see.
import type { Translate } from '@faodoi/core/i18n/translator';
import type { BrowserContext, Page } from 'playwright-core';
import { drawFirePhoto } from '../../../dev/firePhoto';
import { drawnMap } from '../../support/map';
import { jpegFile } from '../chat/stage';

export interface Visitor {
  page: Page;
  context: BrowserContext;
  t: Translate;
  stop(name: string): Promise<void>;
}

function hands({ page, t }: Visitor) {
  const named = (role: 'button' | 'tab', name: string) => page.getByRole(role, { name }).first();
  const press = (key: string) => named('button', t(key)).click();
  const sees = (key: string) => page.getByText(t(key)).filter({ visible: true }).first().waitFor();
  async function openMap() {
    await page.goto('/');
    while (!(await drawnMap(page).hasBoundaries())) await page.waitForTimeout(100);
  }
  async function openTab(tab: string) {
    const folded = page.getByTestId('panel-toggle').and(page.locator('[aria-expanded="false"]'));
    if (await folded.isVisible()) await folded.click();
    await named('tab', t(`panel.tabs.${tab}`)).click();
  }
  async function openHotspot() {
    await openTab('nearest');
    await page.getByTestId('listed-hotspot').first().click();
    await sees('hotspot.power');
  }
  return { press, sees, openMap, openTab, openHotspot };
}

async function viewer(visitor: Visitor) {
  const { page, context, t, stop } = visitor;
  const { press, sees, openMap, openTab, openHotspot } = hands(visitor);
  await openMap();
  await stop('map');
  await openTab('worst');
  await page.getByTestId('ranked-area').first().waitFor();
  await stop('worst areas');
  await openTab('data');
  await stop('data and export');
  await openTab('nearest');
  await page.getByTestId('listed-hotspot').first().waitFor();
  await stop('nearest');
  await openHotspot();
  await stop('hotspot');

  await openMap();
  await context.setOffline(true);
  await sees('errors.offline');
  await stop('map offline');
  await page.getByRole('button', { name: t('map.filter'), exact: true }).click();
  await sees('filter.offline');
  await stop('filter offline');
  await context.setOffline(false);
  await page.getByText(t('filter.offline')).waitFor({ state: 'detached' });
  await stop('filter');
  await press('filter.level.province');
  await sees('filter.any.province');
  await stop('area picker');

  for (const [path, landmark] of Object.entries({
    about: 'about.disclaimer',
    nowhere: 'common.missingTitle',
    login: 'account.logInIntro',
  })) {
    await page.goto(`/${path}`);
    await sees(landmark);
    await stop(path);
  }
  await press('account.register');
  await sees('account.registerIntro');
  await press('account.register');
  await page.getByRole('alert').first().waitFor();
  await stop('register');
}

async function member(visitor: Visitor) {
  const { page, context, t, stop } = visitor;
  const { press, sees, openMap } = hands(visitor);
  await openMap();
  await stop('map');
  await press('chat.open');
  await page.getByTestId('photo').waitFor();
  await sees('chat.online');
  await stop('chat');
  await press('chat.openPhoto');
  await stop('photo');
  await page.keyboard.press('Escape');

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('chat.choosePhoto')]);
  await chooser.setFiles(jpegFile(await drawFirePhoto()));
  await page.getByRole('textbox', { name: t('chat.caption') }).waitFor();
  await stop('photo preview');

  await page.goto('/profile');
  await sees('account.lastLocation');
  await stop('profile');
  await press('account.requestDeletion');
  await stop('deletion');

  await page.goto('/chat');
  await sees('chat.online');
  await context.setOffline(true);
  await sees('chat.offlineDetail');
  if (await page.getByRole('button', { name: t('chat.allReplies') }).isVisible())
    await press('chat.allReplies');
  await stop('chat offline');
}

async function control(visitor: Visitor) {
  const { page, stop } = visitor;
  const { press, sees, openMap, openHotspot } = hands(visitor);
  await openMap();
  await openHotspot();
  await press('chat.sendToCrew');
  await sees('team.nearestFirst');
  await stop('crew picker');
  await page.goto('/crews');
  await page.getByTestId('crew').first().waitFor();
  await stop('team');
  await page.getByTestId('crew').first().getByRole('button').first().click();
  await page.getByTestId('photo').waitFor();
  await stop('thread');
  await page.goto('/chat');
  await sees('errors.forbidden');
  await stop('not allowed');
}

export const TOURS = { viewer, member, control };
