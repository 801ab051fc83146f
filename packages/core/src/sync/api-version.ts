/** Rises with each release whose app sends or needs something that the one before did not. */
export const API_VERSION = 2;

/** The oldest that a server serves. Release 0.1.0 named no version, and neither need a program. */
export const OLDEST_API_VERSION = 2;

export const API_VERSION_HEADER = 'X-Api-Version';

/** JSON under a name that 0.1.0's server refuses: it ignores the header, and drops new fields. */
export const VERSIONED_JSON = 'application/vnd.cashier+json';
