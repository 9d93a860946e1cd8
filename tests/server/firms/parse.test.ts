import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { parseAvailability, parseDetections } from '../../../server/firms/parse';
import { realDataOrSkip } from '../../support/realData';

const HEADER =
  'latitude,longitude,bright_ti4,scan,track,acq_date,acq_time,satellite,instrument,confidence,version,bright_ti5,frp,daynight';
const LINE = '18.19393,98.5877,335.12,0.39,0.36,2026-03-10,603,N20,VIIRS,h,2.0NRT,296.4,4.21,D';
const ROW = {
  satellite: 'NOAA20',
  time: Date.parse('2026-03-10T06:03Z'),
  lat: 18.19393,
  lon: 98.5877,
  confidence: 'h',
  dayNight: 'D',
  brightTi4: 335.12,
  brightTi5: 296.4,
  frp: 4.21,
  scan: 0.39,
  track: 0.36,
  isEarly: false,
};
const parse = (...lines: string[]) => parseDetections(lines.join('\n'), 'NOAA20');
const reversed = (line: string) => line.split(',').reverse().join(',');

test.each([
  ['the area API', HEADER, LINE],
  ['a regional file', HEADER.replace('instrument,', ''), LINE.replace('603,N20,VIIRS,h', '0603,1,high')],
  [
    'an archive download',
    `${HEADER.replace('bright_ti4', 'brightness').replace('bright_ti5', 'bright_t31')},type`,
    `${LINE.replace('2.0NRT', '2')},0`,
  ],
  ['numbers written as floats', HEADER, LINE.replace(',603,', ',603.0,').replace('0.39', '3.9e-01')],
  ['columns in another order', reversed(HEADER), reversed(LINE)],
  ['a byte-order mark, CRLF and blank lines', `\ufeff${HEADER}\r`, `\r\n${LINE}\r\n\r\n`],
  [
    'capitals and spaces',
    HEADER.toUpperCase().replaceAll(',', ', '),
    LINE.toUpperCase().replaceAll(',', ' , '),
  ],
])('%s gives the same row', async (_layout, header, line) => {
  expect(await parse(header, line)).toEqual({ rows: [ROW], badRows: 0, isCutOff: false });
});

test.each([
  ['2.1URT', true],
  ['2.0RT', true],
  ['2.0NRT', false],
])('whether version %s is early is %s', async (version, isEarly) => {
  expect((await parse(HEADER, LINE.replace('2.0NRT', version))).rows).toEqual([{ ...ROW, isEarly }]);
});

test('a time just after midnight has lost its zeros', async () => {
  const { rows } = await parse(HEADER, LINE.replace(',603,', ',7,'));
  expect(rows[0]?.time).toBe(Date.parse('2026-03-10T00:07Z'));
});

test.each([
  ['18.19393', ''],
  ['18.19393', '98.5'],
  ['18.19393', '"18.19393'],
  ['98.5877', '0x62'],
  ['2026-03-10', '2026-02-30'],
  ['2026-03-10', '10/03/2026'],
  [',603,', ',675,'],
  [',603,', ',2400,'],
  [',603,', ',,'],
  [',h,', ',80,'],
  ['4.21', 'NaN'],
  [',D', ',X'],
  [',D', ',D,extra'],
  [',296.4,4.21,D', ''],
])('a row with %j written as %j is skipped and counted', async (good, bad) => {
  expect(await parse(HEADER, LINE.replace(good, bad), LINE)).toEqual({
    rows: [ROW],
    badRows: 1,
    isCutOff: false,
  });
});

test('a body cut anywhere inside a line is known to be cut, and gives no half row', async () => {
  for (let length = 1; length < LINE.length; length++)
    expect(await parse(HEADER, LINE, LINE.slice(0, length))).toEqual({
      rows: [ROW],
      badRows: 1,
      isCutOff: true,
    });
});

test.each(['', 'Invalid MAP_KEY.', '<html>Down for maintenance</html>', LINE, HEADER.slice(0, -3)])(
  '%j is refused, and not taken for an empty table',
  async (body) => {
    await expect(parse(body)).rejects.toThrow(/blank|not a header/);
  },
);

test('MODIS is refused by name', async () => {
  await expect(parse(HEADER, LINE.replace('N20,VIIRS,h', 'Aqua,MODIS,71'))).rejects.toThrow('MODIS');
});

test('availability gives the last date of each source that has one', async () => {
  const text = 'data_id,min_date,max_date\nVIIRS_SNPP_NRT,2026-08-01,2026-11-02\nOTHER,,\n';
  expect([...(await parseAvailability(text))]).toEqual([['VIIRS_SNPP_NRT', Date.parse('2026-11-02')]]);
});

const layouts = realDataOrSkip('firms/layouts');
describe.skipIf(!layouts)('recorded FIRMS files', () => {
  const files = () =>
    readdirSync(layouts!).map((name) => ({ name, text: readFileSync(join(layouts!, name), 'utf8') }));

  test('every row of every VIIRS file parses, also with CRLF or a byte-order mark', async () => {
    const viirs = files().filter(({ name }) => !name.includes('modis'));
    expect(viirs.length).toBeGreaterThan(10);
    for (const { name, text } of viirs) {
      const table = await parse(text);
      const lines = text.trim().split('\n').slice(1);
      expect(
        table.rows.map((row) => [row.lat, row.lon, row.brightTi4, row.scan, row.track]),
        name,
      ).toEqual(lines.map((line) => line.split(',').slice(0, 5).map(Number)));
      expect(await parse(text.replace(/\r?\n/g, '\r\n')), name).toEqual(table);
      expect(await parse(`\ufeff${text}`), name).toEqual(table);
    }
  });

  test('every MODIS file is refused by name', async () => {
    const modis = files().filter(({ name }) => name.includes('modis'));
    expect(modis).toHaveLength(4);
    for (const { name, text } of modis) await expect(parse(text), name).rejects.toThrow('MODIS');
  });
});
