import { expect, it } from 'vitest';
import { matchesSaleNumber } from './sale-number-search';

it.each(['BXA-0012', ' bxa-0012 ', 'bxa12', 'BXA 12', '#12', '0012', 'bxa', 'ＢＸＡ－１２', ''])(
  'finds BXA-0012 by "%s"',
  (typed) => expect(matchesSaleNumber('BXA-0012', typed)).toBe(true),
);

it.each(['BXA-0120', '1', '120', 'BXB-0012', 'bx'])('does not find BXA-0012 by "%s"', (typed) =>
  expect(matchesSaleNumber('BXA-0012', typed)).toBe(false),
);
