import { DEFAULT_CURRENCY, type Language } from '@cashier/core';
import isEqual from 'fast-deep-equal';
import memoizeOne from 'memoize-one';
import { create } from 'zustand';
import { createFormat, type Format } from '@/language/format';
import { i18n } from '@/language/i18n';
import { device } from '@/stores/device';

const formatFor = memoizeOne(createFormat, isEqual);

function currentFormat(): Format {
  const { business, utcOffsetMinutes } = device.session.getState();
  const currency = business?.currency ?? DEFAULT_CURRENCY;
  return formatFor({ language: i18n.language as Language, currency, utcOffsetMinutes });
}

/** One for the whole app, since every tile and row asks for it. */
export const useFormat = create<Format>(currentFormat);

const follow = (): void => useFormat.setState(currentFormat(), true);
i18n.on('languageChanged', follow);
device.session.subscribe(follow);
