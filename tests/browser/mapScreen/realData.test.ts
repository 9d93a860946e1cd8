// What the screen says of real detections, against counts made plainly from the files.
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { areaBundle, REAL_BOUNDARIES } from '../../../dev/areas';
import { PEAK_WEEK, SEASON } from '../../../dev/firms/replay';
import { openBundle } from '../../core/support/boundaries';
import { bangkok, countBy, readArchive } from '../../core/support/detections';
import { VIEWPORTS } from '../../support/browser';
import { realDataOrSkip } from '../../support/realData';
import { ownServer, withBrowser } from './harness';

const [week, season, boundaries] = [PEAK_WEEK, SEASON, REAL_BOUNDARIES].map(realDataOrSkip);
const figure = (count = 0) => count.toLocaleString('en');
const dayOf = new Intl.DateTimeFormat('en-GB', { timeZone: 'Asia/Bangkok', day: 'numeric', month: 'short' })
  .format;

describe.skipIf(!week || !season || !boundaries)('real detections', () => {
  const newDevice = withBrowser();

  test('on the peak week the chart, ranking, legend, summary and both exports agree with the files', async () => {
    const now = bangkok('2026-04-15 23:00');
    const detections = readArchive(week!);
    const areas = openBundle(await areaBundle('real'));
    const rows = detections
      .filter(({ time }) => time >= bangkok('2026-04-08 18:00') && time <= now)
      .map((row) => ({ ...row, district: areas.byId(areas.locate(row)?.parentId) }))
      .filter(({ district }) => district?.parentId === 'TH50');
    const byDistrict = countBy(rows, ({ district }) => district!.nameEn);
    const byConfidence = countBy(rows, ({ confidence }) => confidence);
    const byRound = countBy(
      rows,
      ({ time, dayNight }) => `${dayNight === 'N' ? 'Morning' : 'Afternoon'} round, ${dayOf(time)}`,
    );
    expect(rows.length).toBeGreaterThan(5000);

    const server = await ownServer({ detections, now: () => now, lastDates: {}, areas: 'real' });
    const app = await newDevice(server.url, { viewport: VIEWPORTS.desktop });
    await app.page.goto('/?area=TH50&days=7');
    await expect.poll(app.count).toBe(`${figure(rows.length)} hotspots`);
    await expect.poll(async () => (await app.map.dots()).length).toBe(rows.length);
    for (const [name, code] of Object.entries({ High: 'h', Medium: 'n', Low: 'l' })) {
      await app.page
        .getByRole('checkbox', { name: `${name} ${figure(byConfidence[code])}`, exact: true })
        .waitFor();
    }

    const worst = Object.entries(byDistrict).sort(([, a], [, b]) => b - a);
    await expect
      .poll(async () => (await app.rowsOf('ranked-area')).slice(0, 5))
      .toEqual(worst.slice(0, 5).map(([name, count], at) => `${at + 1} | ${name} | ${figure(count)}`));
    const summary = await app.copiedBy('Share summary');
    expect(summary).toContain(`Total ${figure(rows.length)} (`);
    for (const [name, count] of worst) expect(summary).toContain(`. ${name}: ${figure(count)}\n`);

    const chart = [];
    for (let step = 1; step <= 14; step++) {
      await app.slider.press('ArrowRight');
      await expect.poll(() => app.slider.getAttribute('aria-valuenow')).toBe(String(step));
      chart.push((await app.slider.getAttribute('aria-valuetext'))!.split('. ').slice(0, 2).join('. '));
    }
    expect(chart.sort()).toEqual(
      Object.entries(byRound)
        .map(([name, count]) => `${name}. ${figure(count)} hotspots`)
        .sort(),
    );
    await app.slider.press('Home');

    await app.openTab('Data and export');
    for (const [satellite, count] of Object.entries(countBy(rows, (row) => row.satellite))) {
      expect(await app.page.getByTestId(`count-${satellite}`).textContent()).toBe(figure(count));
    }
    const table = parse((await app.downloadedBy(/^Export CSV/)).text, { bom: true, columns: true });
    const { features } = JSON.parse((await app.downloadedBy(/^Export GeoJSON/)).text);
    for (const records of [table, features.map(({ properties }) => properties)]) {
      expect(countBy(records, ({ districtEn }) => districtEn)).toEqual(byDistrict);
      expect(countBy(records, ({ confidence }) => confidence)).toEqual(byConfidence);
    }
  }, 400_000);

  test("S-NPP's outage of 10-12 March 2026 reads as missing data", async () => {
    const now = bangkok('2026-03-14 23:00');
    const detections = readArchive(season!).filter(
      ({ time }) => time > bangkok('2026-03-05 00:00') && time <= now,
    );
    const app = await newDevice((await ownServer({ detections, now: () => now, lastDates: {} })).url);
    await app.page.goto('/?sat=SNPP&days=7');
    await app.sees(/No data from S-NPP for \d rounds/);
    await app.togglePanel();
    const eleventh = app.page.getByTestId('round-bar').nth(6);
    await eleventh.getByTestId('round-missing').click();
    await expect
      .poll(() => app.slider.getAttribute('aria-valuetext'))
      .toBe('Morning round, 11 Mar. Data missing');
    expect(await app.count()).toBe('No count available');
    expect(await app.copiedBy('Share summary')).toMatch(
      /No count can be given.*S-NPP has no data for: morning round 11 Mar/s,
    );

    await app.applyFilter('All');
    await eleventh.getByTestId('round-partial').waitFor();
    await eleventh.click();
    await expect
      .poll(() => app.slider.getAttribute('aria-valuetext'))
      .toMatch(/hotspots\. No data from S-NPP$/);
  }, 400_000);
});
