const ZONES = {
  WIB: { label: 'WIB', name: 'Asia/Jakarta', offsetMinutes: 7 * 60 },
  WIT: { label: 'WIT', name: 'Asia/Jayapura', offsetMinutes: 9 * 60 },
};

const isLateInJakarta = new Date().getUTCHours() + 7 === 23;
// The runner chooses as it reads its config, and its workers inherit the choice.
process.env.E2E_ZONE ??= isLateInJakarta ? 'WIT' : 'WIB';

/** Where the test shops and their devices are: a zone in which no midnight falls during the run. */
export const ZONE = ZONES[process.env.E2E_ZONE as keyof typeof ZONES];
