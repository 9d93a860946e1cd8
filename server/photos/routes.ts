import {
  idParamsSchema,
  MAX_PHOTO_BYTES,
  photoPathOf,
  photoQuerySchema,
  uploadedPhotoSchema,
  type PhotoSize,
} from '@faodoi/core/contract/chat';
import { MINUTE } from '@faodoi/core/time/units';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { SignedInUser } from '../accounts/sessions';
import { Refusal } from '../http/Refusal';
import { preparePhoto, type Photo } from './image';

export const UPLOADS_PER_MINUTE = 60;

export interface PhotoStore {
  /** Returns the photo's id, which is the same for a repeat of one user's upload. */
  save(uploaderId: string, photo: Photo): Promise<string>;
  /** Undefined alike for a photo that does not exist and for one that the user may not see. */
  read(user: SignedInUser, id: string, size: PhotoSize): Promise<Buffer | undefined>;
}

function malformed(): never {
  throw new Refusal('invalid_request', 'The body must be whole multipart/form-data, with one file');
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const part = (await request.file().catch(malformed)) ?? malformed();
  const upload = await part.toBuffer().catch(malformed);
  if (part.file.truncated) throw new Refusal('photo_too_large');
  return upload;
}

export const photoRoutes: FastifyPluginAsyncZod<{ photos: PhotoStore }> = async (app, { photos }) => {
  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 8, fieldSize: 1024 },
  });

  app.post(
    '/photos',
    {
      config: {
        access: 'signedIn',
        rateLimit: { max: UPLOADS_PER_MINUTE, timeWindow: MINUTE, keyGenerator: ({ user }) => user.id },
      },
      schema: {
        summary: 'Uploads a JPEG, PNG or WebP of at most 5 MB, as the one file of a multipart body',
        consumes: ['multipart/form-data'],
        response: { 201: uploadedPhotoSchema },
      },
    },
    async (request, reply) => {
      const photo = await preparePhoto(await readUpload(request));
      const photoId = await photos.save(request.user.id, photo);
      return reply.code(201).send({
        photoId,
        photoPath: photoPathOf(photoId),
        photoWidth: photo.width,
        photoHeight: photo.height,
      });
    },
  );

  app.get(
    '/photos/:id',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'A photo as JPEG, for its uploader and, once it is sent, that thread’s member and control',
        params: idParamsSchema,
        querystring: photoQuerySchema,
      },
    },
    async ({ user, params, query }, reply) => {
      const bytes = await photos.read(user, params.id, query.size);
      if (!bytes) throw new Refusal('photo_not_found');
      return reply.type('image/jpeg').send(bytes);
    },
  );
};
