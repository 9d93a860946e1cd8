// Chat, photos and the team list on PostgreSQL.
import fp from 'fastify-plugin';
import { connect } from '../db/connection';
import { createPhotoStore } from '../photos/store';
import { sweepPhotos } from '../photos/sweep';
import { listTeam, startTeamFeed } from '../team/members';
import { chatApi } from './api';
import { createDelivery } from './delivery';
import { createHub } from './hub';
import { startRelay } from './relay';
import { listThreads, memberOfThread, readHistory } from './threads';
import { createWriter } from './writer';

export const chat = fp(async (app) => {
  const { db } = app;
  const hub = createHub();
  const delivery = createDelivery(db, hub);
  // Messages have a connection of their own, which keeps its plans and never waits behind a poll or a login.
  const own = await connect(app.settings.DATABASE_URL, 1);
  app.addHook('onClose', () => own.db.destroy());
  const writer = createWriter(app, own.pool, delivery);
  await startRelay(app, { hub, delivery, ownWrite: writer.turn });
  startTeamFeed(app, hub);

  await app.register(chatApi, {
    hub,
    writer,
    reader: {
      threads: (memberIds) => listThreads(db, memberIds),
      memberOf: (threadId) => memberOfThread(db, threadId),
      history: (threadId, query) => readHistory(db, threadId, query),
    },
    photos: await createPhotoStore(app),
    listTeam: () => listTeam(db),
  });
  await app.jobs.add({
    name: 'sweep-photos',
    cron: '17 * * * *',
    limitSeconds: 1800,
    run: () => sweepPhotos(app),
  });
});
