import type { RouteTable } from '@/navigation/types';
import { AccountFormScreen } from './account-form-screen';
import { AccountScreen } from './account-screen';
import { ContactFormScreen } from './contact-form-screen';
import { ContactScreen } from './contact-screen';
import { CountScreen } from './count-screen';
import { DebtsScreen } from './debts-screen';
import { HistoryScreen } from './history-screen';
import { MoneyScreen } from './money-screen';
import { MoveScreen } from './move-screen';
import type { MoneyParams } from './params';
import { RecordScreen } from './record-screen';

export const moneyRoutes: RouteTable<MoneyParams> = {
  Money: { screen: MoneyScreen, permission: 'seeBooks' },
  MoneyAccount: { screen: AccountScreen, permission: 'seeBooks' },
  MoneyAccountForm: { screen: AccountFormScreen, permission: 'editMoneyAccounts' },
  MoneyMove: { screen: MoveScreen, permission: 'recordMoney' },
  MoneyCount: { screen: CountScreen, permission: 'recordMoney' },
  MoneyRecord: { screen: RecordScreen, permission: 'collectDebts' },
  MoneyHistory: { screen: HistoryScreen, permission: 'seeBooks' },
  Debts: { screen: DebtsScreen, permission: 'collectDebts' },
  Contact: { screen: ContactScreen, permission: 'collectDebts' },
  ContactForm: { screen: ContactFormScreen, permission: 'collectDebts' },
};
