// The real engine on a phone whose socket can lie and whose app can be killed between any two writes.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createChatEngine } from '@faodoi/core/chat/engine';
import type { ChatPorts, ChatSocket } from '@faodoi/core/chat/ports';
import type { NewMessage } from '@faodoi/core/chat/types';
import type { WebSocket } from 'ws';
import { chatPorts, createMemoryDisk, openChatSocket } from '../../../dev/chatDevice';
import type { TestUser } from '../../support/accounts';

/** `noAcks` hides all word of our own messages, `deaf` all that the server sends, and `dead` both directions. */
export type SocketFault = 'noAcks' | 'deaf' | 'dead';

interface Line {
  socket: WebSocket;
  fault?: SocketFault;
  stuck: string[];
}

export function createFaultyDevice(name: string, user: TestUser, anyUrl: () => string, random: () => number) {
  const disk = createMemoryDisk();
  const written: { threadId: string; text: string; accepted: boolean }[] = [];
  const lines = new Set<Line>();

  function openSocket(): ChatSocket {
    const socket = openChatSocket(anyUrl(), user.token);
    const line: Line = { socket, stuck: [] };
    lines.add(line);
    socket.on('close', () => lines.delete(line));
    const passes = (data: unknown) =>
      !line.fault || (line.fault === 'noAcks' && !String(data).includes(`"senderUserId":"${user.userId}"`));
    return {
      addEventListener: (type: 'message', listener: (event: object) => void) =>
        socket.addEventListener(type, (event) => passes(event.data) && listener(event)),
      send: (frame) => (line.fault === 'dead' ? line.stuck.push(frame) : socket.send(frame)),
      // The server does not hear a half-open socket close.
      close: () => line.fault !== 'dead' && socket.close(),
    } as ChatSocket;
  }

  function launch() {
    let killed = false;
    const whileAlive = async () => (await nextTurn(), killed && new Promise(() => {}));
    const mortal = <Port extends object>(port: Port) =>
      Object.fromEntries(
        Object.entries(port).map(([method, call]) => [
          method,
          (...values: unknown[]) =>
            whileAlive()
              .then(() => call(...values))
              .finally(whileAlive),
        ]),
      ) as Port;
    const anyApi = () => chatPorts(anyUrl(), user).api;
    const ports: ChatPorts = {
      ...chatPorts(anyUrl(), user),
      api: {
        send: (request) => anyApi().send(request),
        json: (schema, request) => anyApi().json(schema, request),
      },
      storage: mortal(disk.storage),
      photos: mortal(disk.photos),
      now: () => Date.now(),
      openSocket,
      random,
    };
    const engine = createChatEngine(ports);
    engine.start();
    return { engine, kill: () => ((killed = true), void engine.stop()) };
  }

  let app = launch();
  const openLines = () => [...lines].filter(({ socket }) => socket.readyState === socket.OPEN);

  function shutDown() {
    app.kill();
    for (const { socket } of lines) socket.terminate();
  }

  return {
    name,
    user,
    disk,
    written,
    engine: () => app.engine,
    write(threadId: string, photo?: NewMessage['photo']) {
      const message = { threadId, text: `${name} ${written.length}`, accepted: false };
      written.push(message);
      void app.engine
        .send(threadId, { text: message.text, photo })
        .then((problem) => (message.accepted = !problem));
    },
    /** False if it has no sound socket to spoil. */
    spoilSocket(fault: SocketFault) {
      const line = openLines().find((open) => !open.fault);
      if (line) line.fault = fault;
      return line !== undefined;
    },
    /** What was stuck in a dead socket arrives after all, perhaps long after it was resent on another. */
    releaseStuckFrames() {
      const dead = openLines().filter(({ stuck }) => stuck.length > 0);
      for (const { socket, stuck } of dead) for (const frame of stuck.splice(0)) socket.send(frame);
      return dead.length > 0;
    },
    killAndRestart() {
      shutDown();
      app = launch();
    },
    /** Ends spoiled sockets in a way that the engine notices. */
    heal() {
      for (const line of openLines().filter(({ fault }) => fault)) {
        line.socket.removeAllListeners('message').terminate();
        line.fault = undefined;
      }
    },
    shutDown,
  };
}

export type FaultyDevice = ReturnType<typeof createFaultyDevice>;
