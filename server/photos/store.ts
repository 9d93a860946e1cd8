// Keeps photos, and decides who may see one: its uploader, and once it is sent, that thread's member and control.
import type { FastifyInstance } from 'fastify';
import { checkPhotoDir, readPhotoFile, writePhotoFiles } from './files';
import type { PhotoStore } from './routes';

export async function createPhotoStore({
  db,
  now,
  settings: { PHOTO_DIR },
}: Pick<FastifyInstance, 'db' | 'now' | 'settings'>): Promise<PhotoStore> {
  await checkPhotoDir(PHOTO_DIR);
  return {
    async save(uploaderId, { digest, width, height, files }) {
      const uploaded_at = new Date(now());
      // The row comes first, so that the sweep and the purge know of every file.
      const { id } = await db
        .insertInto('photos')
        .values({ uploader_id: uploaderId, digest, width, height, uploaded_at })
        .onConflict((conflict) => conflict.columns(['uploader_id', 'digest']).doUpdateSet({ uploaded_at }))
        .returning('id')
        .executeTakeFirstOrThrow();
      await writePhotoFiles(PHOTO_DIR, id, files);
      return id;
    },

    async read(user, id, size) {
      const sentToUser = db
        .selectFrom('messages')
        .innerJoin('open_threads', 'open_threads.id', 'thread_id')
        .where('photo_id', '=', id)
        .$if(user.role === 'member', (sent) => sent.where('member_id', '=', user.id));
      const visible = await db
        .selectFrom('photos')
        .select('id')
        .where('id', '=', id)
        .where((photo) => photo.or([photo('uploader_id', '=', user.id), photo.exists(sentToUser)]))
        .executeTakeFirst();
      return visible && readPhotoFile(PHOTO_DIR, visible.id, size);
    },
  };
}
