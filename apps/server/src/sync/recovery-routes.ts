import {
  itemIdsBody,
  LIMITS,
  lockKeySchema,
  pushReplySchema,
  rescueBody,
  returnBody,
  returnReplySchema,
} from '@cashier/core';
import type { App, Services } from '../http/services';
import { returnCopies } from './bring-back';
import { rescueItems } from './rescue';
import { lostAmong } from './returned-copies';
import type { SenderOf } from './sender';

// What a restore lost was in the books before any deletion was asked for.
const anyMember = { access: 'member', whileReadOnly: true } as const;
const bodyLimit = LIMITS.pushBytes;

export function recoveryRoutes(app: App, { database }: Services, senderOf: SenderOf): void {
  app.post(
    '/sync/lost',
    {
      config: anyMember,
      bodyLimit,
      schema: {
        summary: 'Which of these accepted items a restore has lost',
        body: itemIdsBody,
        response: { 200: itemIdsBody },
      },
    },
    async (request) => {
      const { businessId } = senderOf(request).caller;
      return { ids: await database.read((db) => lostAmong(db, businessId, request.body.ids)) };
    },
  );

  app.post(
    '/sync/return',
    {
      config: anyMember,
      bodyLimit,
      schema: {
        summary: 'Bring back lost items from their sealed copies',
        body: returnBody,
        response: { 200: returnReplySchema },
      },
    },
    async (request) => ({
      broughtBack: await database.write((db) =>
        returnCopies(db, senderOf(request), request.body.seals),
      ),
    }),
  );

  app.get(
    '/sync/lock-key',
    {
      config: { access: 'seeBooks' },
      schema: {
        summary: "The key with which a device locks a manager's unsent costs",
        response: { 200: lockKeySchema },
      },
    },
    async (request) => {
      const { caller, sealer } = senderOf(request);
      return { key: sealer.lockKeyOf(caller.businessId) };
    },
  );

  app.post(
    '/sync/rescue',
    {
      config: { access: 'reviewOutboxes' },
      bodyLimit,
      schema: {
        summary: "Book stranded items under their authors' names",
        body: rescueBody,
        response: { 200: pushReplySchema },
      },
    },
    async (request) => ({
      results: await database.write((db) => rescueItems(db, senderOf(request), request.body.items)),
    }),
  );
}
