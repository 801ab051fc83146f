import { randomUUID } from 'node:crypto';
import { can, idField } from '@cashier/core';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { membershipOf, rereadMember } from '../http/access';
import { Refusal } from '../http/refusal';
import type { App, Services } from '../http/services';
import { beginChange } from '../changes/change-counter';
import { findPhoto } from './photos';
import { requireRoomForPhoto } from './quota';
import { readUpload } from './upload';

async function uploadRoute(app: App, { database, photoQuotaMb }: Services): Promise<void> {
  await app.register(multipart);
  app.post(
    '/media',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Upload a photo',
        description: 'A multipart form of `purpose` (`product` or `selfie`) and `file`.',
        response: { 201: z.object({ photoKey: z.string() }) },
      },
    },
    async (request, reply) => {
      const caller = membershipOf(request).member;
      const { businessId, id: memberId } = caller;
      const upload = await readUpload(request);
      const key = randomUUID();
      await database.write(async (db) => {
        // An upload can take minutes, in which the caller's standing may have changed.
        const { business } = await beginChange(db, businessId);
        const { role } = await rereadMember(db, caller);
        if (upload.purpose === 'product' && !can(role, 'editCatalog'))
          throw new Refusal('forbidden');
        if (business.deletionRequestedAt) throw new Refusal('read_only');
        await requireRoomForPhoto(db, businessId, upload.bytes, photoQuotaMb);
        await db
          .insertInto('photos')
          .values({ businessId, key, memberId, ...upload })
          .execute();
      });
      return reply.status(201).send({ photoKey: key });
    },
  );
}

export function mediaRoutes(app: App, services: Services): void {
  // In a scope of its own, so that no other route takes a form.
  app.register((scope: App) => uploadRoute(scope, services));

  app.get(
    '/media/:photoKey',
    {
      config: { access: 'member' },
      schema: { summary: 'A photo', params: z.object({ photoKey: z.string() }) },
    },
    async (request, reply) => {
      const key = idField.safeParse(request.params.photoKey).data;
      const photo =
        key && (await findPhoto(services.database.db, membershipOf(request).member, key));
      if (!photo) throw new Refusal('not_found');
      return reply.type(photo.contentType).send(photo.bytes);
    },
  );
}
