import { accountInputs } from '@faodoi/core/contract/accountInputs';
import { formatPhone } from '@faodoi/core/contract/phone';
import { fieldProblems } from '@faodoi/core/i18n/strings/accountErrors';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const fields = accountInputs.en.register.shape;
type Field = keyof typeof fields;

test.each<[Field, string, string]>([
  ['username', '  Crew.Hot1\r\n', 'crew.hot1'],
  ['username', 'crew๑๒', 'crew12'],
  ['username', 'ชุด\u200bฮอด', 'ชุดฮอด'],
  ['username', 'น\u0e4d\u0e49\u0e32ปาด', 'น้ำปาด'],
  ['username', 'น\u0e49\u0e4d\u0e32ปาด', 'น้ำปาด'],
  ['username', 'เเม่เเจ่ม', 'แม่แจ่ม'],
  ['username', 'Hot@Station.example', 'hot@station.example'],
  ['fullName', ' ชุดฮอด \u00a0 ๒\n', 'ชุดฮอด ๒'],
  ['fullName', "<b>O'Hot</b> 👩‍🚒", "<b>O'Hot</b> 👩‍🚒"],
  ['unit', 'Hot\r\nstation', 'Hot station'],
  ['password', ' Spaces ๑ stay ', ' Spaces ๑ stay '],
  ['phone', '081-234-5678', '0812345678'],
  ['phone', ' 08 1234 5678\n', '0812345678'],
  ['phone', '๐๘๑-๒๓๔-๕๖๗๘', '0812345678'],
  ['phone', '+66 81 234 5678', '0812345678'],
  ['phone', '+66 (0)81.234.5678', '0812345678'],
  ['phone', '66812345678', '0812345678'],
  ['phone', '0066 81–234–5678', '0812345678'],
  ['phone', '\u202d+66 81 234 5678\u202c', '0812345678'],
  ['phone', '066 123 4567', '0661234567'],
  ['phone', '+66 66 123 4567', '0661234567'],
  ['phone', '(053) 123-456', '053123456'],
  ['phone', '+856 20 5555 5555', '+8562055555555'],
])('%s typed as %j is stored as %j', (field, typed, stored) => {
  expect(fields[field].parse(typed)).toBe(stored);
});

test.each<[Field, unknown, keyof typeof fieldProblems.en]>([
  ['username', ' ab ', 'usernameLength'],
  ['username', 'a'.repeat(65), 'usernameLength'],
  ['username', 'hot crew', 'usernameCharacters'],
  ['username', 'hot\0', 'usernameCharacters'],
  ['password', '1234567', 'passwordLength'],
  ['password', 'a'.repeat(129), 'passwordLength'],
  ['password', 'long enough\n', 'hiddenCharacters'],
  ['fullName', ' ก ', 'fullNameLength'],
  ['fullName', '\u200b\u200b', 'fullNameLength'],
  ['fullName', 'ก'.repeat(81), 'fullNameLength'],
  ['fullName', 'Hot\0crew', 'hiddenCharacters'],
  ['fullName', 'Hot \ud83d', 'hiddenCharacters'],
  ['unit', '   ', 'unitLength'],
  ['phone', '', 'phone'],
  ['phone', '081 234 567', 'phone'],
  ['phone', '081 234 56789', 'phone'],
  ['phone', '+66 81 234', 'phone'],
  ['phone', 'call me', 'phone'],
  ['locationConsent', false, 'consent'],
])('%s %j is refused with its cause, in both languages', (field, typed, problem) => {
  for (const language of ['en', 'th'] as const) {
    const { error } = accountInputs[language].register.shape[field].safeParse(typed);
    expect(error?.issues.map(({ message }) => message)).toEqual([fieldProblems[language][problem]]);
  }
});

test('what the form has tidied passes the server unchanged', () => {
  const keys = fc.constantFrom(...'aZ066+8๑ -\n\u200bเแํ้าำน');
  const typed = fc.oneof(
    fc.string({ unit: keys, maxLength: 16 }),
    fc.stringMatching(/^(\+|00)?(66)?0?[68]\d{8}$/),
  );
  fc.assert(
    fc.property(fc.constantFrom<Field>('username', 'fullName', 'phone'), typed, (field, text) => {
      const { data } = fields[field].safeParse(text);
      fc.pre(data !== undefined);
      expect(fields[field].parse(data)).toBe(data);
    }),
    { numRuns: 3000, seed: 1 },
  );
});

test.each(['081 234 5678', '053 123 456', '02 123 4567', '+8562055555555'])(
  '%s is shown as typed',
  (phone) => {
    expect(formatPhone(fields.phone.parse(phone))).toBe(phone);
  },
);
