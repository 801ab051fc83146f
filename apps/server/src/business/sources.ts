import { changedRows, type PullSources } from '../changes/pull-source';
import { findBusiness, toMember } from './records';

export const businessSources = {
  async businesses({ db, business, since }) {
    const row = await findBusiness(db, business.id);
    return { records: row && row.profileChangeSeq > since ? [business] : [] };
  },

  async members(window) {
    const { rows, next } = await changedRows(window, 'members');
    return { records: rows.map(toMember), next };
  },
} satisfies PullSources;
