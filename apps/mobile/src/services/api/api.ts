import type {
  Attendance,
  BalanceSheet,
  Business,
  CashFlow,
  CashierDifference,
  changePasswordBody,
  Check,
  ChecksQuery,
  CheckSummary,
  createBusinessBody,
  Debt,
  DebtsQuery,
  Enrolment,
  Expense,
  ExpensesQuery,
  ExportFile,
  ImportOptions,
  ImportResult,
  Language,
  ExportQuery,
  Invitation,
  invitationBody,
  ItemSales,
  ItemStock,
  joinBody,
  ListedApproval,
  ListedDevice,
  ListedPosting,
  ListedRefund,
  LocalDate,
  Membership,
  MoneyCount,
  MoneyMove,
  Months,
  Page,
  passwordBody,
  Period,
  PeriodListQuery,
  PostingsQuery,
  PullReply,
  PullRequest,
  PushItem,
  PushReply,
  PushResult,
  RecoverableSession,
  recoverBody,
  Report,
  RescueItem,
  Rework,
  Sale,
  SalesQuery,
  Session,
  Shift,
  ShiftReport,
  ShiftsQuery,
  signInBody,
  signUpBody,
  StockMove,
  StockMovesQuery,
  StockRecord,
  StockRecordsQuery,
  StockReportQuery,
  TaxYear,
} from '@cashier/core';
import type { z } from 'zod';

export type SignUpBody = z.input<typeof signUpBody>;
export type SignInBody = z.input<typeof signInBody>;
export type RecoverBody = z.input<typeof recoverBody>;
export type PasswordBody = z.input<typeof passwordBody>;
export type ChangePasswordBody = z.input<typeof changePasswordBody>;
export type CreateBusinessBody = z.input<typeof createBusinessBody>;
export type InvitationBody = z.input<typeof invitationBody>;
export type JoinBody = z.input<typeof joinBody>;
export type PhotoPurpose = 'product' | 'selfie';

/** Every route of the server. A method that fails rejects with an `ApiError`. */
export interface Api {
  signUp(body: SignUpBody): Promise<RecoverableSession>;
  signIn(body: SignInBody): Promise<Session>;
  refresh(refreshToken: string): Promise<Session>;
  signOut(refreshToken: string): Promise<void>;
  recover(body: RecoverBody): Promise<RecoverableSession>;
  checkPassword(body: PasswordBody): Promise<void>;
  changePassword(body: ChangePasswordBody): Promise<void>;
  renewRecoveryCode(body: PasswordBody): Promise<{ recoveryCode: string }>;
  deleteAccount(body: PasswordBody): Promise<void>;

  createBusiness(body: CreateBusinessBody): Promise<Membership>;
  invite(body: InvitationBody): Promise<{ code: string }>;
  invitations(): Promise<Page<Invitation>>;
  withdrawInvitation(identity: string): Promise<void>;
  join(body: JoinBody): Promise<Membership>;
  leaveEmptyBusiness(body: PasswordBody): Promise<void>;
  requestDeletion(): Promise<{ business: Business }>;
  cancelDeletion(): Promise<{ business: Business }>;
  wasPurged(businessId: string): Promise<boolean>;
  registerDevice(id: string): Promise<{ prefix: string }>;
  devices(): Promise<Page<ListedDevice>>;
  signOutDevice(id: string): Promise<void>;
  enrol(body: Enrolment): Promise<void>;
  approvals(cursor?: string): Promise<Page<ListedApproval>>;

  uploadPhoto(purpose: PhotoPurpose, file: Blob): Promise<{ photoKey: string }>;
  photo(photoKey: string): Promise<Uint8Array<ArrayBuffer>>;

  push(items: readonly PushItem[], deviceTime?: string): Promise<PushReply>;
  pull(since: string | null, outbox?: Omit<PullRequest, 'since'>): Promise<PullReply>;
  lockKey(): Promise<string>;
  lostItems(ids: readonly string[]): Promise<string[]>;
  /** Answers how many came back. */
  returnCopies(seals: readonly string[]): Promise<number>;
  rescue(items: readonly RescueItem[]): Promise<PushResult[]>;

  sales(query: SalesQuery): Promise<Page<Sale>>;
  sale(id: string): Promise<Sale>;
  stockMoves(query: StockMovesQuery): Promise<Page<StockMove>>;
  stockRecords(query: StockRecordsQuery): Promise<Page<StockRecord>>;
  stockRecord(id: string): Promise<StockRecord>;
  expenses(query: ExpensesQuery): Promise<Page<Expense>>;
  attendance(query: PeriodListQuery): Promise<Page<Attendance>>;
  report(period: Period): Promise<Report>;
  balanceSheet(on: LocalDate): Promise<BalanceSheet>;
  cashFlow(period: Period): Promise<CashFlow>;
  /** The twelve that end with the month of `to`. */
  months(to: LocalDate): Promise<Months>;
  taxYear(year: number): Promise<TaxYear>;
  debts(query: DebtsQuery): Promise<Page<Debt>>;
  postings(query: PostingsQuery): Promise<Page<ListedPosting>>;
  moneyMoves(query: PeriodListQuery): Promise<Page<MoneyMove>>;
  moneyCounts(query: PeriodListQuery): Promise<Page<MoneyCount>>;
  shifts(query: ShiftsQuery): Promise<Page<Shift>>;
  shiftReport(id: string): Promise<ShiftReport>;
  cashierDifferences(period: Period): Promise<Page<CashierDifference>>;
  itemSales(query: PeriodListQuery): Promise<Page<ItemSales>>;
  stockReport(query: StockReportQuery): Promise<Page<ItemStock>>;
  refunds(query: PeriodListQuery): Promise<Page<ListedRefund>>;
  rework(): Promise<Rework>;
  checks(query: ChecksQuery): Promise<Page<Check>>;
  checkSummary(): Promise<CheckSummary>;
  /** Without `apply` nothing is stored. */
  importProducts(
    file: Blob,
    options: ImportOptions & { apply: boolean; language: Language },
  ): Promise<ImportResult>;
  importProgress(): Promise<number | null>;
  exportProducts(language: Language): Promise<Uint8Array<ArrayBuffer>>;
  exportFile(file: ExportFile, query: ExportQuery): Promise<Uint8Array<ArrayBuffer>>;
}
