import { createApi } from '@faodoi/core/api/client';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CREWS } from '../../../dev/testLogins';
import { startBackend } from '../support/backend';
import { openApp } from '../support/openApp';
import { keychain, signInPhone } from '../support/signIn';
import { gps, setLocationPermission } from './phone';

const [crew] = CREWS;
let backend: Awaited<ReturnType<typeof startBackend>>;
beforeEach(async () => {
  backend = await startBackend();
  keychain.clear();
  setLocationPermission(true);
});
afterEach(() => backend.close());

const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
/** The last of that name, which is the dialog's when one is open. */
const press = async (name: string) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);

async function logIn() {
  await type('Username', ' CREW๑ ');
  await type('Password', crew.password);
  await press('Log in');
}

test('Login sends one position and returns to the map, and Profile shows it', async () => {
  openApp(backend.url, '/login');
  await logIn();
  await screen.findByText('Location sent');
  await press('Profile');
  expect(await screen.findByText('18.19393, 98.58770 · ±12 m')).toBeOnTheScreen();
  expect(gps.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['permission', false, /Allow Faodoi to use location/],
  ['a fix', true, /No position found/],
])('Login without %s succeeds, and says why no location was sent', async (_name, granted, why) => {
  setLocationPermission(granted);
  gps.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  openApp(backend.url, '/login');
  await logIn();
  expect(await screen.findByText('Location not sent')).toBeOnTheScreen();
  expect(screen.getByText(why)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Profile' })).toBeOnTheScreen();
});

test('Register sets up keyboards and password managers, and insists on consent', async () => {
  const app = openApp(backend.url, '/register');
  await type('Full name', 'Omkoi crew');
  await type('Team or unit', 'Omkoi station');
  await type('Phone', '๐๘๑-๒๓๔-๕๖๗๘');
  await type('Username', 'omkoi');
  await type('Password', 'dry ridge at dawn');
  expect(screen.getByLabelText('Phone').props).toMatchObject({ inputMode: 'tel' });
  expect(screen.getByLabelText('Username').props).toMatchObject({
    autoComplete: 'username',
    autoCapitalize: 'none',
  });
  expect(screen.getByLabelText('Password').props).toMatchObject({
    autoComplete: 'new-password',
    secureTextEntry: true,
  });
  expect(
    screen.getByText(/Central control sees it, and it may be shared with third parties/),
  ).toBeOnTheScreen();

  await press('Register');
  await screen.findByText('You must agree to location sharing to register');
  fireEvent.press(screen.getByRole('checkbox'));
  await press('Register');
  await screen.findByText('Location sent');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

test('a member who opens the app with no connection is still signed in', async () => {
  await signInPhone(backend.url, crew);
  await backend.close();
  openApp(backend.url, '/profile');
  await press('Send my location now');
  await screen.findByText('Internet required');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue(crew.fullName);
});

test('a 401 in the middle of an edit returns to Login', async () => {
  const { token } = await signInPhone(backend.url, crew);
  const app = openApp(backend.url, '/profile');
  await type('Team or unit', 'Pai station');
  await press('Save changes');
  await screen.findByText('Saved');

  const headers = { Authorization: `Bearer ${token}` };
  const save = screen.getByRole('button', { name: 'Save changes' });
  await type('Team or unit', 'Too late');
  await act(() => createApi(backend.url).send({ method: 'POST', url: '/auth/logout', headers }));
  fireEvent.press(save);
  expect(await screen.findByLabelText('Username')).toHaveDisplayValue(crew.username);
  expect(app.getPathname()).toBe('/login');
});

test.each([
  ['Log out', 'Log out'],
  ['Request data deletion', 'Delete my data'],
])('%s asks first, then leaves nothing of the member in the keychain', async (row, answer) => {
  const { token, profile } = await signInPhone(backend.url, crew);
  openApp(backend.url, '/profile');
  await press(row);
  await waitFor(() => expect(screen.getAllByRole('button', { name: answer }).at(-1)).toBeEnabled());
  await press(answer);
  await screen.findByRole('button', { name: 'Log in' });
  await waitFor(() =>
    expect(keychain.get('faodoi.signIn')).not.toMatch(new RegExp(`${token}|${profile.userId}`)),
  );
});
