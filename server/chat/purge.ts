// Removes what a user wrote and uploaded. It is safe to repeat, so a purge that was cut short is run again.
import type { FastifyInstance } from 'fastify';
import { removeDiscardedPhotos } from '../photos/sweep';

/** A member's thread goes whole. An operator's messages stay as blanks, which keeps each sequence unbroken. */
export async function purgeChat(
  app: Pick<FastifyInstance, 'db' | 'settings'>,
  userId: string,
): Promise<void> {
  await app.db.transaction().execute(async (transaction) => {
    const ownThread = transaction.selectFrom('threads').select('id').where('member_id', '=', userId);
    const photosInThread = transaction
      .selectFrom('messages')
      .select('photo_id')
      .where('thread_id', 'in', ownThread);
    await transaction
      .updateTable('photos')
      .set({ uploader_id: null })
      .where('id', 'in', photosInThread)
      // Control may have sent the same photo to other crews.
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('messages')
              .whereRef('photo_id', '=', 'photos.id')
              .where('thread_id', 'not in', ownThread),
          ),
        ),
      )
      .execute();
    await transaction.deleteFrom('threads').where('member_id', '=', userId).execute();
    await transaction
      .updateTable('messages')
      .set({ sender_id: null, text: null, photo_id: null })
      .where('sender_id', '=', userId)
      .execute();
    await transaction
      .updateTable('photos')
      .set({ uploader_id: null })
      .where('uploader_id', '=', userId)
      .execute();
  });
  await removeDiscardedPhotos(app);
}
