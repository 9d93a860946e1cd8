import { stringsFor } from '@faodoi/core/i18n/translator';
import { expect, test } from 'vitest';

function flatten(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => flatten(child, `${path}.${key}`));
}

const english = flatten(stringsFor('en'));
const thai = flatten(stringsFor('th'));

test('both languages have the same keys, with the same blanks to fill', () => {
  const blanks = (entries) =>
    Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]));
  expect(blanks(thai)).toEqual(blanks(english));
});

test('no sentence is left in English', () => {
  const hasEnglishWords = (text) => /\b[a-z]{3,}\b/.test(text.replace(/{{.+?}}/g, ''));
  expect(thai.filter(([, text]) => hasEnglishWords(text) && !/[ก-๛]/.test(text))).toEqual([]);
});
