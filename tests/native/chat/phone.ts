// What a phone's system does for the chat: its files, camera, resizer and multipart uploads.
import { createApi } from '@faodoi/core/api/client';
import { historySchema, threadsSchema } from '@faodoi/core/contract/chat';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { WebSocket } from 'ws';
import NodeRequest from 'xhr2';
import type { TestLogin } from '../../../dev/testLogins';
import { newLocation } from '../../support/accountData';
import { startBackend } from '../support/backend';
import { keychain } from '../support/signIn';

/** Eight pixels by six, all one colour. */
const JPEG = Buffer.from(
  '/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////2wBDAf//////////////////////////////////////////////////////////////////////////////////////wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAH/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAv/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKABP//Z',
  'base64',
);

const GOOD_SIGNAL = { lost: false, onConnect() {} };
export const signal = { ...GOOD_SIGNAL };

/** Native code sends a form's part from the file that it names. */
class PhoneRequest extends NodeRequest {
  send(body: unknown) {
    if (!(body instanceof FormData)) return super.send(body);
    const [{ uri, headers }] = body.getParts();
    const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    super.setRequestHeader('Content-Type', 'multipart/form-data; boundary=edge');
    const parts = [`--edge\r\n${head.join('')}\r\n`, new File(uri).bytesSync(), '\r\n--edge--\r\n'];
    return super.send(Buffer.concat(parts.map((part) => Buffer.from(part))));
  }
}

class PhoneSocket extends WebSocket {
  constructor(...address: ConstructorParameters<typeof WebSocket>) {
    super(...address);
    signal.onConnect();
  }

  send(text: string) {
    if (!signal.lost) super.send(text);
  }
}

Object.assign(globalThis, { XMLHttpRequest: PhoneRequest, WebSocket: PhoneSocket });

export function filesOnPhone(folders: Directory[] = [Paths.document, Paths.cache]): string[] {
  return folders
    .flatMap((folder) => folder.list())
    .flatMap((entry) => (entry instanceof Directory ? filesOnPhone([entry]) : entry.uri));
}

/** The camera's answer: an upright 12-megapixel picture. */
export function cameraShot() {
  const shot = new File(Paths.cache, 'shot.jpg');
  shot.write(JPEG);
  let size = { width: 3000, height: 4000 };
  const saveAsync = jest.fn(async () => {
    const resized = new File(Paths.cache, 'resized.jpg');
    resized.write(JPEG);
    return { ...size, uri: resized.uri };
  });
  const editor = {
    resize: jest.fn((to: typeof size) => ((size = to), editor)),
    renderAsync: async () => ({ ...size, saveAsync, release() {} }),
    release() {},
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(editor);
  return { result: { canceled: false, assets: [{ uri: shot.uri }] }, resize: editor.resize, saveAsync };
}

/** The last of that name, which is a dialog's when one is open. */
export async function press(name: string | RegExp) {
  const button = await waitFor(() => {
    const last = screen.getAllByRole('button', { name }).at(-1)!;
    expect(last).toBeEnabled();
    expect(last).not.toBeBusy();
    return last;
  });
  fireEvent.press(button);
}

export async function write(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await press('Send');
}

/** Gives each test a fresh install and a fresh backend. */
export function setUpPhone() {
  const phone = { url: '', elsewhere };
  let close: () => Promise<void>;
  beforeEach(async () => {
    ({ url: phone.url, close } = await startBackend());
    // The background task finds the server with no screen open.
    process.env.EXPO_PUBLIC_API_URL = phone.url;
    jest.clearAllMocks();
    keychain.clear();
    Object.assign(signal, GOOD_SIGNAL);
    filesOnPhone().forEach((uri) => new File(uri).delete());
  });
  afterEach(() => close());

  /** Someone on another device. */
  async function elsewhere({ username, password }: TestLogin) {
    const api = createApi(phone.url);
    const { token } = (await api.send({ method: 'POST', url: '/auth/login', data: { username, password } }))
      .data;
    api.setCredentials({ token, onExpired() {} });
    const socket = new WebSocket(`${phone.url}/ws?token=${token}`).on('error', () => {});
    await once(socket, 'open');
    return {
      reportPosition: () => api.send({ method: 'POST', url: '/locations', data: newLocation() }),
      thread: async () => (await api.json(threadsSchema, { url: '/threads' })).threads[0],
      history: async (threadId: string) =>
        (await api.json(historySchema, { url: `/threads/${threadId}/messages` })).messages,
      async say(threadId: string, text: string) {
        socket.send(JSON.stringify({ type: 'message.send', clientId: randomUUID(), threadId, text }));
        for await (const [frame] of on(socket, 'message')) if (String(frame).includes('message.ack')) return;
      },
    };
  }

  return phone;
}
