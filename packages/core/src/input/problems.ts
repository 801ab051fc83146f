import { LIMITS } from './limits';

/**
 * Every reason for refusing input, by code. The API sends this English text beside the code;
 * the app translates the code. `{{name}}` is filled from the problem's values.
 */
export const PROBLEMS = {
  invalid: 'This value is not valid.',
  required: 'Fill this in.',
  unreadable_text: 'This text has a character that cannot be stored.',
  name_too_long: `Use at most ${LIMITS.nameLength} characters.`,
  note_too_long: `Use at most ${LIMITS.noteLength} characters.`,
  not_a_number: 'Enter a number.',
  ambiguous_number: 'The dot or comma could mean thousands or decimals. Type it without thousands.',
  too_many_decimals: 'This has too many decimals.',
  negative: 'This cannot be below zero.',
  not_positive: 'Enter more than zero.',
  amount_too_large: 'An amount is at most 10^13 minor units.',
  quantity_too_large: 'A quantity is at most 1,000,000,000.',
  invalid_percentage: 'Enter 0 to 100, with at most 2 decimals.',
  invalid_date: 'Enter a real date.',
  invalid_time: 'Enter a time such as 08:00.',
  invalid_time_zone: 'Enter a time zone such as Asia/Jakarta.',
  unknown_currency: 'Enter a currency code such as IDR.',
  invalid_identity: 'Enter an email address or a phone number.',
  password_length: `Use ${LIMITS.passwordMinLength} to ${LIMITS.passwordMaxLength} characters.`,
  period_reversed: 'The period ends before it starts.',
  period_too_long: `A period is at most ${LIMITS.reportYears} years.`,
  too_many_items: `A push holds at most ${LIMITS.pushItems} items.`,
  unknown_kind: 'This server does not know this kind of change.',

  wrong_code: 'This code is wrong, used, expired, or for another identity.',
  currency_fixed:
    'The currency cannot change once there is a product, an expense or a money record.',
  unknown_member: 'This employee does not exist.',
  owner_fixed: 'A business has one owner, who cannot be demoted or deactivated.',
  unknown_photo: 'This photo does not exist.',
  no_clock_in: 'Clock in first.',
  already_clocked_in: 'This employee clocked in on that day.',

  too_many_tiers: `A product has at most ${LIMITS.tiers} wholesale prices.`,
  tier_quantity_too_low: 'A wholesale quantity must be more than 1.',
  tier_quantity_repeated: 'Another wholesale price has this quantity.',
  tier_price_not_lower: 'A wholesale price must be below the normal price.',
  too_many_components: `A recipe or bundle has at most ${LIMITS.componentLines} lines.`,
  component_repeated: 'This item is already listed.',
  empty_bundle: 'Add at least one item.',
  recipe_loop: 'A recipe cannot include itself: {{loop}}.',
  recipe_too_deep: `Recipes nest at most ${LIMITS.recipeDepth} deep.`,
  unknown_product: 'This product does not exist.',
  unknown_bundle: 'This bundle does not exist.',
  unit_fixed: 'Stock has moved in this unit. It can change only if it was wrong all along.',

  one_cost_needed: 'Give either the unit cost or the total paid.',
  unknown_category: 'This category does not exist.',
  id_taken: 'Another record has this id.',
  not_tracked: 'Stock is not tracked for this product.',
  not_made_ahead: 'A batch needs a product that has a recipe and tracks stock.',
  unknown_move: 'This stock record does not exist.',
  already_cancelled: 'This record has been cancelled or corrected already.',
  too_many_purchase_lines: `A purchase has at most ${LIMITS.saleLines} lines.`,
  sale_voided: 'This sale has been voided.',
  unknown_line: 'The sale has no such line.',
  refund_above_sold: 'That is more than is left of this line to refund.',
  refund_above_paid: 'That is more than is left of this sale to refund.',
  unknown_sale: 'This sale does not exist.',
  unknown_expense: 'This expense does not exist.',

  empty_sale: 'A sale needs at least one line.',
  too_many_sale_lines: `A sale has at most ${LIMITS.saleLines} lines.`,
  one_item_needed: 'A line is either a product or a bundle.',
  line_repeated: 'Two lines have the same id.',
  discount_too_large: 'The discount is more than the subtotal.',
  wrong_figure: 'This figure does not follow from the lines of the sale.',
  not_a_sales_file: 'This is not a file of unsent sales from this business.',
  access_not_returned:
    'A restore lets nobody back in and raises no role. Set it again under Employees.',
  sale_too_large: 'A sale’s total is at most 10^11 minor units.',
  unknown_parent: 'An add-on belongs to another line of its sale, which is not itself an add-on.',
  too_many_payments: `A sale has at most ${LIMITS.salePayments} payments.`,
  payments_differ: 'The payments do not add up to the total.',
  customer_needed: 'Choose the customer who owes this.',
  no_account_or_fee: 'A payment in cash or on credit has no account and no fee.',
  fee_above_payment: 'The fee is more than the payment.',
  cash_step_too_large: `Cash is rounded to at most ${LIMITS.cashStep} minor units.`,
  invalid_scale_label: 'A scale label starts with a digit, and its parts must fit in 12 digits.',
  too_many_packs: `A product has at most ${LIMITS.packs} packs.`,
  too_many_choices: `A product has at most ${LIMITS.choices} choices, of ${LIMITS.componentLines} options each.`,
  name_repeated: 'Another one has this name.',
  empty_choice: 'Add at least one option.',
  impossible_choice: 'More options are required than can be chosen.',
  quantity_in_doubt: 'Answer the question about this quantity.',
  looks_scanned: 'This looks like a barcode. If it is an amount, type it with thousands marks.',
  more_than_due: 'That is more than is left to pay.',
  due_date_past: 'A due date cannot be in the past.',
  nothing_to_refund: 'Choose what comes back.',
  cash_short: 'The cash is less than the total.',

  invalid_months: `Enter a whole number of months, from 1 to ${LIMITS.spreadMonths}.`,
  invalid_place: 'Money cannot come from or go to this place here.',
  in_the_future: 'Choose today or an earlier day.',
  paid_in_future:
    'That day has not come yet. Choose an earlier one, or say that it is not paid yet.',
  more_than_owed: 'That is more than is owed.',
  same_place: 'Choose two different places.',
  unknown_contact: 'This contact does not exist.',
  unknown_account: 'This money account does not exist.',
  standard_account: 'Cash, bank and e-wallet take sales, so they cannot be deleted.',
  unknown_money_record: 'This money record does not exist.',
  unknown_shift: 'This shift does not exist.',
  one_selector_needed: 'Give one of place, account, category, flow and source.',

  unreadable_sheet:
    'This file cannot be read. Save it as XLSX or CSV, without a password, and try again.',
  unclosed_quote: 'A quotation mark opens in row {{row}} and never closes.',
  empty_sheet: 'This file has no rows.',
  too_many_rows: 'An import has at most 50,000 rows.',
  columns_not_found:
    'No columns for the name and the price were found. Choose them from the headings.',
  decimal_mark_needed:
    'Row {{row}} has {{text}}, and the file does not show whether that mark is for decimals or thousands.',
  row_too_wide:
    'This row has more cells than there are headings. A separator may be inside a name or a number.',
  price_rounded: 'The price was rounded.',
  price_is_zero: 'The price is 0.',
  cell_left_out: '“{{text}}” was not understood, and is left out.',
  stock_below_zero: 'The stock is below zero, and is left out.',
  code_ruined: 'A spreadsheet has shortened this code to {{text}}, so it is left out.',
  name_shared: 'Another product has this name.',
  barcode_shared: 'Another product has this barcode.',
  sku_shared: 'Another product has this SKU.',
  stock_kept: 'It has stock records, so its stock stays as it is. Count it to change that.',
  stays_archived: 'This product is archived, and stays so.',

  // These arise on the device alone.
  offline: 'The server cannot be reached. Check the connection.',
  timeout: 'The server took too long to answer.',
  unexpected: 'Something went wrong. Try again.',
  wrong_password: 'This password is wrong.',
  storage_full: 'This could not be saved on the device. Free some space and try again.',
  server_closed: 'This server takes no new businesses.',
  invalid_server_address: 'Enter an address such as https://shop.example.com.',
  insecure_server_address: "Use https://, unless the server is on the shop's own network.",
  pin_digits: 'A PIN is 4 digits.',
  pins_differ: 'The two PINs are not the same.',
  wrong_pin: 'Wrong PIN. Tries left: {{left}}.',
  pin_locked: 'This PIN no longer works here. Sign in with the password.',
  approval_needed: 'A manager must approve this.',
  approval_refused: 'The approval is not from an active manager with a PIN on that device.',
  photo_missing: 'This photo is no longer on the device.',
} as const;

export type ProblemCode = keyof typeof PROBLEMS;
export type ProblemValues = Readonly<Record<string, string>>;

/** A schema's message is a problem code; a check without one of its own is plain `invalid`. */
export function toProblemCode(message: string): ProblemCode {
  return Object.hasOwn(PROBLEMS, message) ? (message as ProblemCode) : 'invalid';
}

export function wordProblem(code: ProblemCode, values?: ProblemValues): string {
  return PROBLEMS[code].replace(/{{(\w+)}}/g, (_, name: string) => values?.[name] ?? '');
}

/** Input that a rule refuses. The server answers 422; a form shows it beside `field`. */
export class RuleError extends Error {
  readonly code: ProblemCode;
  readonly field: string | undefined;
  readonly values: ProblemValues | undefined;

  constructor(code: ProblemCode, field?: string, values?: ProblemValues) {
    super(wordProblem(code, values));
    this.name = 'RuleError';
    this.code = code;
    this.field = field;
    this.values = values;
  }
}
