// Every route of chat, photos and the team list, over whatever storage it is handed.
import compress from '@fastify/compress';
import fp from 'fastify-plugin';
import { photoRoutes, type PhotoStore } from '../photos/routes';
import { teamRoutes, type ListTeam } from '../team/routes';
import type { Hub } from './hub';
import { threadRoutes } from './routes';
import { socketRoute } from './socket';
import type { ChatReader, ChatWriter } from './store';

interface ChatParts {
  hub: Hub;
  writer: ChatWriter;
  reader: ChatReader;
  photos: PhotoStore;
  listTeam: ListTeam;
}

export const chatApi = fp<ChatParts>(async (app, { hub, writer, reader, photos, listTeam }) => {
  // Node stops minding a connection that asks for an upgrade, so one that was refused would stay open for ever.
  app.addHook('onResponse', ({ headers, raw }, _reply, done) => {
    if (headers.upgrade) raw.socket.destroy();
    done();
  });
  await app.register(socketRoute, { hub, writer });
  await app.register(photoRoutes, { photos });
  await app.register(async (lists) => {
    await lists.register(compress, { encodings: ['gzip'] });
    await lists.register(threadRoutes, { reader });
    await lists.register(teamRoutes, { listTeam });
  });
});
