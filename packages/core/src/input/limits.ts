/** The stated limits of the API. The schemas and the server refuse anything past them. */
export const LIMITS = {
  pushItems: 500,
  pushBytes: 8 * 1024 * 1024,
  saleLines: 2000,
  componentLines: 200,
  recipeDepth: 10,
  tiers: 200,
  amount: 1e13,
  quantity: 1e9,
  nameLength: 200,
  noteLength: 1000,
  photoBytes: 5 * 1024 * 1024,
  reportYears: 10,
  passwordMinLength: 8,
  passwordMaxLength: 128,
} as const;
