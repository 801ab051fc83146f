import { carriedFields, RuleError } from '@cashier/core';
import type { Effects } from '../records/effect';

export const businessEffects: Effects<'business.update' | 'member.update'> = {
  'business.update'({ payload, businessId }, { draft }) {
    const business = draft.get('businesses', businessId);
    if (!business) return;
    const changesCurrency = (payload.currency ?? business.currency) !== business.currency;
    if (changesCurrency && draft.all('products').length + draft.all('expenses').length > 0) {
      throw new RuleError('currency_fixed', 'currency');
    }
    draft.put('businesses', { ...business, ...carriedFields(payload) });
  },

  'member.update'({ payload }, { draft }) {
    const member = draft.get('members', payload.id);
    if (!member?.userId) throw new RuleError('unknown_member', 'id');
    const unconfirmed = member.unconfirmed && payload.active === undefined;
    const saved = { ...member, ...carriedFields(payload), unconfirmed };
    const isOwner = member.role === 'owner';
    if (isOwner !== (saved.role === 'owner')) throw new RuleError('owner_fixed', 'role');
    if (isOwner && !saved.active) throw new RuleError('owner_fixed', 'active');
    draft.put('members', saved);
  },
};
