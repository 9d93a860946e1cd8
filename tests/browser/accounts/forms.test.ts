import { expect, test } from 'vitest';
import { changeUser, findByUsername } from '../../../server/accounts/users';
import { seriousFindings } from '../../support/accessibility';
import { createMember, createOperator } from '../../support/accounts';
import { logInWithForm, signInDevice } from '../../support/signIn';
import { accountSite, button, confirm, field, ON_THE_RIDGE, shown, toasted } from './harness';

const { app, newDevice } = await accountSite();

test('a Thai crew registers by keyboard, told beside each field what is wrong', async () => {
  await createMember(app, { username: 'hot1' });
  const { page } = await newDevice({ ...ON_THE_RIDGE, locale: 'th-TH' });
  const noteBeside = (label: string) =>
    field(page, label).evaluate(
      (input) => document.getElementById(input.getAttribute('aria-describedby')!)?.textContent,
    );
  await page.goto('/login');
  await button(page, 'สมัครสมาชิก').click();
  await page.waitForURL('/register');
  await button(page, 'สมัครสมาชิก').click();
  await shown(page, 'ต้องยินยอมให้แชร์ตำแหน่ง');
  expect(await noteBeside('เบอร์โทรศัพท์')).toBe('กรุณากรอกเบอร์โทรศัพท์ให้ครบ เช่น 081 234 5678');

  for (const [label, text] of [
    ['ชื่อ-นามสกุล', 'ชุดฮอด ๒'],
    ['ชุดปฏิบัติการหรือหน่วยงาน', 'สถานีฮอด'],
    ['เบอร์โทรศัพท์', '+๖๖ ๘๑-๒๓๔-๕๖๗๘'],
    ['ชื่อผู้ใช้', ' Hot๑ '],
    ['รหัสผ่าน', 'ลำปางลำพูน'],
  ]) {
    await field(page, label).and(page.locator(':focus')).waitFor();
    await page.keyboard.type(`${text}\n`);
  }
  await page.getByRole('checkbox').press('Space');
  await button(page, 'สมัครสมาชิก').press('Enter');
  await expect.poll(() => noteBeside('ชื่อผู้ใช้')).toContain('ชื่อผู้ใช้นี้มีคนใช้แล้ว');
  expect(await seriousFindings(page)).toEqual([]);

  await field(page, 'ชื่อผู้ใช้').fill('Hot๒');
  await button(page, 'สมัครสมาชิก').click();
  await toasted(page, 'ส่งตำแหน่งแล้ว');
  await page.waitForURL('/');
  expect(await findByUsername(app.db, 'hot2')).toMatchObject({
    full_name: 'ชุดฮอด ๒',
    unit: 'สถานีฮอด',
    phone: '0812345678',
  });
});

test('Login tells a wrong password, no connection and a slow one apart, and keeps what was typed', async () => {
  const operator = await createOperator(app);
  const { page, context } = await newDevice();
  await page.clock.install();
  await page.goto('/login');
  await logInWithForm(page, { ...operator, password: 'not the password' });
  await shown(page, 'Wrong username or password');
  expect(await seriousFindings(page)).toEqual([]);
  expect(await page.getByText('Your sign-in has ended').count()).toBe(0);

  await context.setOffline(true);
  await logInWithForm(page, operator);
  await shown(page, 'Internet required');
  await button(page, 'Retry').waitFor();
  await context.setOffline(false);

  await page.route('/auth/login', () => {});
  await Promise.all([page.waitForRequest('/auth/login'), button(page, 'Retry').click()]);
  await page.clock.fastForward(15_000);
  await shown(page, 'The connection is too slow');
  await page.unroute('/auth/login');
  await button(page, 'Retry').click();
  await button(page, 'Profile').waitFor();
  expect(await page.getByText('Location not sent').count()).toBe(0);
});

test('a profile edit survives a failed save and a slip of the back button, and undoes no other edit', async () => {
  const member = await createMember(app);
  const { page, context } = await newDevice();
  await signInDevice(page, member);
  await Promise.all([page.waitForResponse('/me'), page.goto('/profile')]);
  await field(page, 'Phone').fill('+66 53-123456');
  await changeUser(app.db, member.userId, { unit: 'Changed elsewhere' }, app.now());
  await context.setOffline(true);
  await button(page, 'Save changes').click();
  await shown(page, 'Your changes are not saved yet');
  expect(await seriousFindings(page)).toEqual([]);
  await confirm(page, 'Back', 'Keep editing');

  await context.setOffline(false);
  await button(page, 'Retry').click();
  await toasted(page, 'Saved');
  expect(await findByUsername(app.db, member.username)).toMatchObject({
    phone: '053123456',
    unit: 'Changed elsewhere',
  });
  await expect.poll(() => field(page, 'Phone').inputValue()).toBe('053 123 456');
  await expect.poll(() => button(page, 'Save changes').isDisabled()).toBe(true);

  await field(page, 'Full name').fill('Never mind');
  await confirm(page, 'Back', 'Discard');
  await page.waitForURL('/');
});

test('an operator who has no phone can change their name, and is asked for no location', async () => {
  const operator = await createOperator(app, { phone: '' });
  const { page } = await newDevice();
  await signInDevice(page, operator);
  await page.goto('/profile');
  await field(page, 'Full name').fill('<b>Night desk</b>');
  await button(page, 'Save changes').click();
  await toasted(page, 'Saved');
  expect((await findByUsername(app.db, operator.username))?.full_name).toBe('<b>Night desk</b>');
  expect(await page.getByText(/location/).count()).toBe(0);
});
