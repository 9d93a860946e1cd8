import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Picker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Vibration } from 'react-native';
import { CREWS, OPERATOR } from '../../../dev/testLogins';
import '../../../index';
import { openApp } from '../support/openApp';
import { keychain, signInPhone } from '../support/signIn';
import { cameraShot, filesOnPhone, press, setUpPhone, signal, write } from './phone';

jest.mock('expo-router/entry', () => ({}));

const [[taskName, wakeUp]] = jest.mocked(defineTask).mock.calls;
const picker = jest.mocked(Picker);
const notifications = jest.mocked(Notifications);
const phone = setUpPhone();

async function both() {
  const [crew, control] = [await phone.elsewhere(CREWS[0]), await phone.elsewhere(OPERATOR)];
  return { crew, control, threadId: (await crew.thread()).id };
}

async function openChat() {
  await signInPhone(phone.url, CREWS[0]);
  const app = openApp(phone.url, '/chat');
  await screen.findByText('Connected');
  return app;
}

test('a member writes, taps a quick reply, and feels control answer', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  await openChat();
  await write('<b>Fire</b> at 47Q 456400 E 2011690 N');
  await screen.findByText('Received: <b>Fire</b> at 47Q 456400 E 2011690 N');
  expect(screen.getAllByRole('button', { name: /Show on map/ })).toHaveLength(2);
  expect(screen.getByText(OPERATOR.fullName)).toBeOnTheScreen();
  expect(vibrate).toHaveBeenCalledTimes(1);

  await press('Need reinforcements');
  expect(await screen.findByText('Received: Need reinforcements')).toBeOnTheScreen();
  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('each permission is asked for by a tap, and a refusal is explained', async () => {
  await openChat();
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await press('Turn on');
  await waitFor(() => expect(screen.queryByText('Message alerts')).toBeNull());

  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Take a photo');
  await screen.findByText(/The camera is not allowed/);
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();

  await press('Send my position');
  expect(await screen.findByText(/Position not sent. Allow/)).toBeOnTheScreen();
});

test('a photo is resized and sent, logging out leaves no file, and control then opens it', async () => {
  const shot = cameraShot();
  picker.launchCameraAsync.mockResolvedValueOnce(shot.result);
  const app = await openChat();
  await press('Take a photo');
  fireEvent.changeText(await screen.findByLabelText('Caption (optional)'), 'North flank');
  await press('Send photo');
  await screen.findByText('Received: North flank');
  expect(shot.resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
  expect(shot.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });

  const chatFiles = () => filesOnPhone().filter((uri) => /\/chat\/|\.jpg$/.test(uri));
  expect(chatFiles()).toContain(screen.getByTestId('photo').props.source.uri);
  for (const name of ['Back', 'Profile', 'Log out']) await press(name);
  await screen.findByRole('button', { name: 'Cancel' });
  await press('Log out');
  await waitFor(() => expect(chatFiles()).toEqual([]));
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
  await screen.findByRole('button', { name: 'Log in' });
  app.unmount();

  await signInPhone(phone.url, OPERATOR);
  openApp(phone.url, '/crews');
  await press(/Received: North flank/);
  await press('Open photo');
  await waitFor(() =>
    expect(screen.getAllByLabelText('Photo').at(-1).props.source.uri).toMatch(
      /^file:.*_photos_[\da-f-]+\.jpg$/,
    ),
  );
});

test('a photo taken while Android closed the app is offered again', async () => {
  picker.getPendingResultAsync.mockResolvedValueOnce(cameraShot().result);
  await openChat();
  await press('Send photo');
  expect(await screen.findByText('Received: a photo')).toBeOnTheScreen();
});

test('control sees who waits, answers, and puts the crews on the map', async () => {
  const { crew, threadId } = await both();
  await crew.reportPosition();
  await signInPhone(phone.url, OPERATOR);
  openApp(phone.url);
  await crew.say(threadId, 'Need water');
  await press('Team, 1 unread');
  await screen.findByText('Waiting for an answer · 1');
  expect(screen.getAllByTestId('crew')[0]).toHaveTextContent(new RegExp(`^${CREWS[0].fullName}.*Need water`));

  await press(/Need water/);
  await write('A truck is coming');
  await screen.findByText(/Their phone may not ring/);
  expect(await crew.history(threadId)).toMatchObject([
    { readAt: expect.any(String) },
    { text: 'A truck is coming' },
  ]);

  await press('Back');
  await press('Show on map');
  expect(await screen.findByRole('button', { name: 'Crews. Clear' })).toBeOnTheScreen();
});

test('with the app closed, the background task sends the outbox and announces an order once', async () => {
  const { crew, control, threadId } = await both();
  const app = await openChat();
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  signal.lost = true;
  await write('Fire is spreading');
  await screen.findByText('Sending');
  app.unmount();
  expect(await crew.history(threadId)).toEqual([]);

  signal.lost = false;
  expect(await wakeUp()).toBe(1);
  expect(await crew.history(threadId)).toMatchObject([{ text: 'Fire is spreading' }]);

  await control.say(threadId, 'Pull back');
  await wakeUp();
  await wakeUp();
  expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: threadId, content: { title: 'Central control', body: 'Pull back' } }],
  ]);
  expect(notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(1);
  expect(await crew.thread()).toMatchObject({ unreadForMember: 1 });

  notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { identifier: threadId } },
  });
  openApp(phone.url);
  expect(await screen.findByText('Pull back')).toBeOnTheScreen();
});

test('the background task announces nothing to a viewer, or to one who logs out while it runs', async () => {
  expect(await wakeUp()).toBe(1);
  expect(filesOnPhone()).toEqual([]);

  const { control, threadId } = await both();
  await control.say(threadId, 'For the crew only');
  await signInPhone(phone.url, CREWS[0]);
  signal.onConnect = () => keychain.clear();
  await wakeUp();
  expect(keychain.size).toBe(0);
  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a notification tapped over another crew’s thread opens its own and marks it read', async () => {
  const { threadId } = await both();
  const other = await phone.elsewhere(CREWS[1]);
  const { id } = await other.thread();
  await other.say(id, 'We are cut off');
  await signInPhone(phone.url, OPERATOR);
  openApp(phone.url, `/crews/${threadId}`);
  await screen.findByText('No messages yet');

  const [onTap] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => onTap({ notification: { request: { identifier: id } } }));
  await screen.findByText('We are cut off');
  await waitFor(async () => expect(await other.thread()).toMatchObject({ unreadForControl: 0 }));
  await waitFor(() => expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith(id));
});
