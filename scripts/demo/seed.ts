import { randomUUID } from 'node:crypto';
import { datesIn, shiftDate, type Check, type Page, type PushItem, type Role } from '@cashier/core';
import { millisecondsInHour } from 'date-fns/constants';
import { dayAt, dayStart } from '../../apps/server/src/business/time-zone';
import { pushAll, seededRandom } from '../../apps/server/src/testing/bookkeeper';
import type { Client } from '../../apps/server/src/testing/client';
import { httpTarget } from '../../apps/server/src/testing/http-target';
import { addStaff, PASSWORD, signUp } from '../../apps/server/src/testing/shop';
import { Cafe } from './cafe';
import type { Job, Till } from './day';
import { Purse } from './purse';
import { TAX_RATE_PCT, tradingDay } from './trading-day';

const TIME_ZONE = 'Asia/Jakarta';

export interface DemoCafe {
  password: string;
  /** The owner is first. */
  accounts: { role: Role; identity: string }[];
}

async function hireStaff(owner: Client, tag: string): Promise<Record<Job, Client>> {
  const hire = (role: 'manager' | 'cashier', displayName: string, shiftStart: string) => {
    const identity = `${displayName.toLowerCase().replace(' ', '.')}${tag}@example.com`;
    return addStaff(owner, role, { identity, displayName, shiftStart });
  };
  return {
    manager: await hire('manager', 'Manajer', '06:00'),
    morning: await hire('cashier', 'Kasir Pagi', '07:00'),
    evening: await hire('cashier', 'Kasir Sore', '14:00'),
  };
}

async function openTill(client: Client): Promise<() => string> {
  const { prefix } = await client.post('/devices', { id: randomUUID() });
  let serial = 0;
  return () => `${prefix}-${String(++serial).padStart(4, '0')}`;
}

/** The past is entered all at once, so the server lists its sales as having arrived late. */
async function markLateSalesSeen(owner: Client): Promise<void> {
  for (;;) {
    const { items }: Page<Check> = await owner.get('/checks?kind=saleLate');
    if (items.length === 0) return;
    await owner.apply('check.mark', { ids: items.map(({ id }) => id), mark: 'seen' });
  }
}

/**
 * Opens a café on the server at `url`, and enters its trade up to now through the API.
 * `tag` goes into each identity, for a second café on one server.
 */
export async function seedDemoCafe(url: string, { days = 90, tag = '' } = {}): Promise<DemoCafe> {
  const owner = await signUp(httpTarget(url), `pemilik${tag}@example.com`, 'Pemilik');
  const profile = { name: 'Kedai Kopi Senja', type: 'restaurant', taxRatePct: TAX_RATE_PCT };
  await owner.post('/business', { ...profile, timeZone: TIME_ZONE });
  await owner.apply('business.update', {
    address: 'Jl. Melati 12, Yogyakarta',
    receiptFooter: 'Terima kasih, sampai jumpa lagi!',
    useShifts: true,
  });
  const staff = await hireStaff(owner, tag);
  const tills = { morning: await openTill(staff.morning), evening: await openTill(staff.evening) };
  const nextNumber = (till: Till): string => tills[till]();

  const now = Date.now();
  const to = dayAt(now, TIME_ZONE);
  const from = shiftDate(to, 1 - days);
  const [cafe, purse] = [new Cafe(), new Purse()];
  const opening = dayStart(from, TIME_ZONE);
  await pushAll(
    owner,
    [...cafe.catalogue(), ...purse.lists()].map((action) => owner.item(...action, opening)),
  );

  const random = seededRandom(1);
  for (const [index, date] of datesIn({ from, to }).entries()) {
    const start = dayStart(date, TIME_ZONE);
    const until = (now - start) / millisecondsInHour;
    const turns: { by: Job; items: PushItem[] }[] = [];
    for (const deed of tradingDay({
      cafe,
      purse,
      date,
      progress: index / days,
      daysLeft: days - 1 - index,
      until,
      random,
      nextNumber,
      shiftIds: { morning: randomUUID(), evening: randomUUID() },
    })) {
      if (turns.at(-1)?.by !== deed.by) turns.push({ by: deed.by, items: [] });
      const at = start + Math.floor(deed.hour * millisecondsInHour);
      turns.at(-1)?.items.push(staff[deed.by].item(...deed.action, at));
    }
    for (const { by, items } of turns) await pushAll(staff[by], items);
  }

  await markLateSalesSeen(owner);

  const employees = Object.values(staff).map(({ member, session }) => {
    return { role: member.role, identity: session.user.identity };
  });
  const accounts = [
    { role: 'owner' as const, identity: owner.session.user.identity },
    ...employees,
  ];
  return { password: PASSWORD, accounts };
}
