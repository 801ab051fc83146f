import type { Product } from '@cashier/core';
import type { TextInput } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

/** Kept outside the list, so that a keystroke draws its own row and not thousands. */
export interface TypedCosts {
  /** By product, with no entry for an empty field. */
  store: StoreApi<Record<string, { product: Product; text: string }>>;
  inputs: Map<string, TextInput | null>;
  type(product: Product, text: string): void;
}

export function createTypedCosts(): TypedCosts {
  const store: TypedCosts['store'] = createStore(() => ({}));
  return {
    store,
    inputs: new Map(),
    type(product, text) {
      const typed = { ...store.getState(), [product.id]: { product, text } };
      if (text.trim() === '') delete typed[product.id];
      store.setState(typed, true);
    },
  };
}
