import {
  can,
  isAllowedWhileReadOnly,
  ITEM_KINDS,
  latestClockIn,
  parseOrRefuse,
  permissionFor,
  RuleError,
  salePayload,
  saleRecordOf,
  TABLE_NAMES,
  type Changes,
  type ItemKind,
  type Payload,
  type PayloadInput,
  type Permission,
  type Sale,
} from '@cashier/core';
import isEqual from 'fast-deep-equal';
import type { Dated } from '../devices/clock';
import { refusalOf } from '../failure';
import { businessOf, type DeviceData } from '../device-data';
import { dropUnsentPhotos, unsentPhotoName } from '../media/photo-names';
import { keyOf } from '../records/tables';
import { intoShift, isBeyondOwnShift } from '../shifts/open-shift';
import { refuseAsFull } from '../storage/storage';
import { takeTurns } from '../turns';
import {
  photoOwnerOf,
  UNTRIED,
  type ChangeItem,
  type PhotoItem,
  type PhotoPayload,
  type Stamp,
} from './item';

export type PaidCart = Omit<PayloadInput<'sale.create'>, 'number'>;
export type PhotoTarget =
  { type: 'product' | 'bundle' | 'business'; id: string } | { type: 'selfie' };

export interface Writer {
  /** `seen` is the record being changed, where it may be older than the device keeps. */
  submit<Kind extends Exclude<ItemKind, 'sale.create'>>(
    kind: Kind,
    payload: PayloadInput<Kind>,
    seen?: Partial<Changes>,
  ): Promise<void>;
  recordSale(cart: PaidCart): Promise<Sale>;
  wasSold(saleId: string): Promise<boolean>;
  attachPhoto(target: PhotoTarget, localUri: string): Promise<void>;
}

type Author = Pick<Stamp, 'memberId' | 'businessId'>;

function contentsOf({ lines, total }: Payload<'sale.create'> | Sale): unknown {
  return [total, lines.map((line) => [line.productId ?? line.bundleId, line.qty, line.unitPrice])];
}

function sellerOf({ signIns }: DeviceData): Stamp['seller'] {
  const { member, user } = signIns.current() ?? {};
  return member && user ? { displayName: member.displayName, identity: user.identity } : undefined;
}

/** The one way into the outbox. Each call resolves once its item is stored. */
export function createWriter(device: DeviceData): Writer {
  const { ports, signIns, cache, installation, outbox, view } = device;
  const inTurn = takeTurns();

  function authorWho(needs: Permission, whileReadOnly = false): Author {
    const { holder } = cache.head();
    if (!holder || holder.id !== signIns.current()?.member?.id) throw refusalOf('unauthorized');
    if (!signIns.current()?.member?.active || !can(holder.role, needs))
      throw refusalOf('forbidden');
    if (businessOf(device)?.deletionRequestedAt && !whileReadOnly) throw refusalOf('read_only');
    return { memberId: holder.id, businessId: holder.businessId };
  }

  function stamp(author: Author, dated: Dated, id: string = ports.newId()): Stamp {
    return { id, order: outbox.nextOrder(), ...dated, ...author, ...UNTRIED };
  }

  const isAllHeld = (seen: Partial<Changes>): boolean =>
    TABLE_NAMES.every((table) =>
      (seen[table] ?? []).every((row) => view.records[table].get(keyOf(row))),
    );

  async function submit(
    kind: ItemKind,
    input: unknown,
    seen: Partial<Changes> = {},
  ): Promise<void> {
    const author = authorWho(
      permissionFor({ kind, payload: input }),
      isAllowedWhileReadOnly(kind, input),
    );
    const payload = parseOrRefuse(ITEM_KINDS[kind].payload, input);
    // Stored as it must be sent after a restart; only a first attempt goes as online.
    if ('offline' in payload) payload.offline = true;
    await device.historyLoaded();
    const made = { ...stamp(author, await installation.takeStamp()), kind, payload } as ChangeItem;
    const item = intoShift(device, isAllHeld(seen) ? made : { ...made, seen });
    if (isBeyondOwnShift(device, item)) {
      authorWho('manageShifts');
      item.needsPassword = true;
    }
    view.check(item);
    await outbox.append(item);
    if (kind !== 'attendance.photo' && 'photoKey' in payload && payload.photoKey !== undefined) {
      await dropUnsentPhotos(device, 'id' in payload ? payload.id : author.businessId);
    }
  }

  /** The till opens before the history has loaded, and only a cart that was paid needs that. */
  async function wasSold(saleId: string): Promise<boolean> {
    if (installation.mayHaveSold(saleId)) await device.historyLoaded();
    return view.records.sales.get(saleId) !== undefined;
  }

  async function recordSale(cart: PaidCart): Promise<Sale> {
    const author = authorWho('sell');
    const checked = parseOrRefuse(salePayload, { ...cart, number: '-' });
    if (!(await wasSold(checked.id))) {
      const { number, ...dated } = await installation.takeSaleNumber(author.businessId, checked.id);
      const item = intoShift<ChangeItem<'sale.create'>>(device, {
        ...stamp(author, dated, checked.id),
        seller: sellerOf(device),
        kind: 'sale.create',
        payload: { ...checked, number },
      });
      if (await outbox.append(item)) return saleRecordOf(item.payload, item);
    }
    const earlier = view.records.sales.get(checked.id);
    if (earlier && isEqual(contentsOf(earlier), contentsOf(checked))) return earlier;
    // Another cart was paid under this id, in a second tab. The server would keep only one.
    const lines = cart.lines.map((line) => ({ ...line, id: ports.newId() }));
    return recordSale({ ...cart, id: ports.newId(), lines });
  }

  function photoPayloadOf(target: PhotoTarget, { memberId }: Author): PhotoPayload {
    if (target.type !== 'selfie') return { of: target.type, id: target.id };
    const day = latestClockIn(view.records.attendance.list(), memberId);
    if (!day) throw new RuleError('no_clock_in');
    return { of: 'selfie', date: day.date };
  }

  async function attachPhoto(target: PhotoTarget, localUri: string): Promise<void> {
    const author = authorWho(target.type === 'selfie' ? 'clockIn' : 'editCatalog');
    const payload = photoPayloadOf(target, author);
    const dated = await installation.takeStamp();
    const item: PhotoItem = { ...stamp(author, dated), kind: 'photo.upload', payload };
    await ports.photoFiles.copyFrom(localUri, unsentPhotoName(item.id)).catch(refuseAsFull);
    await outbox.append(item);
    await dropUnsentPhotos(device, photoOwnerOf(item), item.id);
  }

  return {
    submit: (kind, payload, seen) => inTurn(() => submit(kind, payload, seen)),
    recordSale: (cart) => inTurn(() => recordSale(cart)),
    attachPhoto: (target, localUri) => inTurn(() => attachPhoto(target, localUri)),
    wasSold,
  };
}
