// Removes accounts whose deletion is due, and sessions and counts that have lapsed.
import type { FastifyInstance } from 'fastify';
import { purgeChat } from '../chat/purge';
import { publish } from '../db/bus';
import { forgetGuesses } from './attempts';
import { SESSION_IDLE_LIMIT_MS } from './sessions';

export async function purgeAccounts(app: FastifyInstance, signal?: AbortSignal): Promise<void> {
  const { db } = app;
  const now = app.now();
  const due = await db
    .selectFrom('users')
    .select(['id', 'username'])
    .where('deletion_due_at', '<=', new Date(now))
    .execute();

  for (const { id, username } of due) {
    if (signal?.aborted) return;
    try {
      await purgeChat(app, id);
      await forgetGuesses(db, username);
      // The user's row goes last, so a purge that is cut short is taken up by the next run.
      await db.deleteFrom('users').where('id', '=', id).execute();
      await publish(db, 'team', id);
    } catch (err) {
      app.log.error({ err, userId: id }, 'could not purge an account');
    }
  }

  await db
    .deleteFrom('sessions')
    .where('last_used_at', '<=', new Date(now - SESSION_IDLE_LIMIT_MS))
    .execute();
  await db.deleteFrom('attempts').where('expires_at', '<=', new Date(now)).execute();
}
