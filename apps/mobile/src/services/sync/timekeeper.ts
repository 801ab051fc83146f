import type { DeviceData } from '../device-data';
import {
  countedOn,
  following,
  isDateUnknown,
  judgeServerTime,
  redated,
  showsJump,
} from '../devices/clock';
import { ignoreExpected } from '../failure';
import type { OutboxItem } from '../outbox/item';
import { onItsNewDay } from '../shifts/open-shift';

export interface Timekeeper {
  /** Follows the server's time unless that has jumped, and dates unsent items again if ours has. */
  hear(serverTime: string): Promise<void>;
  /** The last time heard was not believed. */
  clocksDiffer(): boolean;
  isInDoubt(item: OutboxItem): boolean;
}

export function createTimekeeper({ cache, installation, outbox, ports }: DeviceData): Timekeeper {
  let verdict: ReturnType<typeof judgeServerTime> = 'believed';
  /** A full disk has kept the items from being dated again. */
  let isUncorrected = false;

  async function hear(serverTime: string): Promise<void> {
    const [own, time] = [ports.clock(), Date.parse(serverTime)];
    const state = countedOn(installation.clock(), own);
    verdict = judgeServerTime(state, own, time);
    const next = verdict === 'believed' && following(state, own, time);
    isUncorrected = false;
    if (!next) return;
    if (showsJump(state, own, time)) {
      isUncorrected = true;
      const { utcOffsetMinutes } = cache.head();
      await outbox.put(
        outbox
          .unsent()
          .map((item) => onItsNewDay(item, redated(item, state, own, time), utcOffsetMinutes)),
      );
    }
    await installation.setClock(next);
    isUncorrected = false;
  }

  return {
    hear: (serverTime) => hear(serverTime).catch(ignoreExpected),
    clocksDiffer: () => verdict !== 'believed',
    // Where the server is ahead, it may as well be the device's clock that stood still.
    isInDoubt: (item) =>
      isUncorrected || verdict === 'ahead' || isDateUnknown(item, installation.clock()),
  };
}
