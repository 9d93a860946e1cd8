// Removing a photo takes three steps, so that a crash between any two leaves no stray file and no broken message:
// it loses its uploader, then its files, then its row.
import { DAY } from '@faodoi/core/time/units';
import type { FastifyInstance } from 'fastify';
import { removePhotoFiles } from './files';

const UNSENT_PHOTO_LIFE_MS = DAY;

export async function removeDiscardedPhotos({
  db,
  settings,
}: Pick<FastifyInstance, 'db' | 'settings'>): Promise<void> {
  const discarded = await db.selectFrom('photos').select('id').where('uploader_id', 'is', null).execute();
  for (const { id } of discarded) {
    await removePhotoFiles(settings.PHOTO_DIR, id);
    await db.deleteFrom('photos').where('id', '=', id).execute();
  }
}

/** Removes uploads that no message used. */
export async function sweepPhotos(app: Pick<FastifyInstance, 'db' | 'settings' | 'now'>): Promise<void> {
  await app.db
    .updateTable('photos')
    .set({ uploader_id: null })
    .where('sent', '=', false)
    .where('uploaded_at', '<', new Date(app.now() - UNSENT_PHOTO_LIFE_MS))
    .execute();
  await removeDiscardedPhotos(app);
}
