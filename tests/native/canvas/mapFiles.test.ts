import { expect, jest, test } from '@jest/globals';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

for (const range of ['0-255', '256-511', '3584-3839', '8192-8447']) {
  jest.doMock(`../../../assets/basemap/glyphs/${range}.pbf`, () => parseInt(range, 10) + 1);
}
const { fileAddress, glyphTemplate } = jest.requireActual('../../../device/mapFiles');

// What expo-asset makes of a picture in an Android release: a resource's name, marked as downloaded.
jest.spyOn(Asset, 'fromModule').mockImplementation((id) => {
  const uri = `assets_basemap_${id}`;
  return Object.assign(new Asset({ name: 'file', type: 'jpg', hash: `hash${id}`, uri }), {
    localUri: uri,
    downloaded: true,
  });
});
const copyOut = jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
  if (this.downloaded) return this;
  const copy = new File(Paths.cache, this.hash);
  copy.write(this.uri);
  return Object.assign(this, { localUri: copy.uri });
});

test('a resource of an Android release becomes a file that the map can open', async () => {
  const address = await fileAddress(7);
  expect(address).toMatch(/^file:\/\//);
  expect(await new File(address).text()).toBe('assets_basemap_7');
});

test('every range of every font has a file, written only once', async () => {
  const template = await glyphTemplate(['Regular', 'Strong']);
  const range = (name: string) =>
    new File(template.replace('{fontstack}', 'Strong').replace('{range}', name)).text();
  expect(await range('3584-3839')).toBe('assets_basemap_3585');
  const [burmese, emoji, last] = ['4096-4351', '55296-55551', '65280-65535'];
  expect(await Promise.all([burmese, emoji, last].map(range))).toEqual(['', '', '']);

  copyOut.mockClear();
  expect(await glyphTemplate(['Regular', 'Strong'])).toBe(template);
  expect(copyOut).not.toHaveBeenCalled();
});
