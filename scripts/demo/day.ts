import type { LocalDate } from '@cashier/core';
import type { Action, Cafe } from './cafe';
import type { Purse } from './purse';

export type Till = 'morning' | 'evening';
export type Job = 'manager' | Till;

export interface Deed {
  by: Job;
  /** On the café's clock, such as 7.5 for half past seven. */
  hour: number;
  action: Action;
}

export interface Day {
  cafe: Cafe;
  purse: Purse;
  date: LocalDate;
  /** From 0 on the first day to 1 on the last: custom and prices both grow. */
  progress: number;
  /** 0 on the last day. */
  daysLeft: number;
  /** The hour that the day has reached. */
  until: number;
  random: () => number;
  nextNumber: (till: Till) => string;
  shiftIds: Record<Till, string>;
}

export const weekdayOf = (date: LocalDate): number => new Date(date).getUTCDay();

export function pick<Choice>({ random }: Day, choices: readonly Choice[]): Choice {
  return choices[Math.floor(random() * choices.length)] as Choice;
}
