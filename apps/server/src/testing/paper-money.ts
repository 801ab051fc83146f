// A shop's money for tests, kept the slow way and with none of the product's own code: every
// answer replays the records from the start, in Jakarta's days.

type Covers = 'extra' | 'goods';
type Activity = 'operating' | 'investing' | 'financing';

export const dayOf = (at: number) => new Date(at + 7 * 3_600_000).toISOString().slice(0, 10);
export const midnightOf = (day: string) => Date.parse(`${day}T00:00:00+07:00`);

const round = (value: number) => Math.sign(value) * Math.floor(Math.abs(value) + 0.5) + 0;
const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);
const isMoney = (place: string) => /^(cash|bank|ewallet|[\da-f-]{36})$/.test(place);
const activityOf = (place: string): Activity =>
  /^(owner|opening|lender:.*)$/.test(place) ? 'financing' : 'operating';

function placeOf({ method, accountId }: any, customerId: string): string {
  if (method === 'credit') return `customer:${customerId}`;
  return accountId ?? { card: 'bank', transfer: 'bank' }[method as 'card'] ?? method;
}

/** Where things stand after some records. */
class Sheet {
  sums = {
    ...{ sales: 0, tax: 0, service: 0, rounding: 0, cogs: 0, expenses: 0, otherIncome: 0 },
    ...{ stock: 0, prepaid: 0, equipment: 0, capital: 0, drawings: 0 },
    ...{ operating: 0, investing: 0, financing: 0 },
  };
  places = new Map<string, number>();
  unpaid = new Map<string, { id: string; amount: number; dueDate?: string }[]>();
  counted = new Set<string>();
  /** What each shift's records have brought into its drawer. */
  drawers = new Map<string, number>();
  costs: { day: string; covers: Covers; amount: number }[] = [];
  coveringParts: Sheet['costs'] = [];

  /** Money arrives in a place; with a negative amount, it leaves. */
  put(place: string, amount: number, flow: Activity, debt: any = {}): void {
    if (isMoney(place)) this.sums[flow] += amount;
    if (place === 'cash')
      this.drawers.set(debt.shiftId, (this.drawers.get(debt.shiftId) ?? 0) + amount);
    if (place === 'owner' && amount > 0) this.sums.drawings += amount;
    else if (place === 'owner' || place === 'opening') this.sums.capital -= amount;
    else if (place === 'income') this.sums.otherIncome -= amount;
    else if (place === 'loss') this.sums.expenses += amount;
    else this.places.set(place, (this.places.get(place) ?? 0) + amount);
    if (place.includes(':')) this.owe(place, amount, debt);
  }

  cost(day: string, costs: Record<Covers, number>, sign: number): void {
    for (const covers of ['extra', 'goods'] as const) {
      this.costs.push({ day, covers, amount: sign * costs[covers] });
      this.sums.cogs += sign * costs[covers];
      this.sums.capital += sign * costs[covers];
    }
  }

  /** What has been paid comes off a refund's own sale first, and then off the oldest debts. */
  private owe(place: string, amount: number, { id, saleId, dueDate }: any): void {
    const sign = place.startsWith('customer') ? 1 : -1;
    const queue = this.unpaid.get(place) ?? [];
    if (sign * amount > 0) queue.push({ id, amount: sign * amount, dueDate });
    let paid = sum(queue.map((debt) => debt.amount)) - sign * this.places.get(place)!;
    for (const debt of [...queue.filter((each) => each.id === saleId), ...queue]) {
      const settled = Math.min(paid, debt.amount);
      debt.amount -= settled;
      paid -= settled;
    }
    this.unpaid.set(place, queue);
  }
}

/** Each method takes the payload of a record as it should have been entered. */
export class PaperMoney {
  private readonly events: { at: number; happen: (sheet: Sheet) => void }[] = [];
  private readonly closes: { at: number; id: string; float: number; counted: number }[] = [];

  sell(at: number, sale: any, costs: Record<Covers, number>): void {
    this.on(at, (sheet) => {
      for (const payment of sale.payments) {
        sheet.put(
          placeOf(payment, sale.customerId),
          payment.amount - (payment.fee ?? 0),
          'operating',
          sale,
        );
        sheet.sums.expenses += payment.fee ?? 0;
      }
      this.earn(sheet, sale.total, sale, 1);
      sheet.cost(dayOf(at), costs, 1);
    });
  }

  /** `before` is what the sale's earlier refunds gave back. */
  refund(at: number, refund: any, sale: any, before: number, costs: Record<Covers, number>): void {
    const upTo = (name: string, amount: number) => round((sale[name] * amount) / sale.total);
    const part = (name: string) => upTo(name, before + refund.amount) - upTo(name, before);
    this.on(at, (sheet) => {
      sheet.put(placeOf(refund, sale.customerId), -refund.amount, 'operating', refund);
      this.earn(
        sheet,
        refund.amount,
        { tax: part('tax'), service: part('service'), rounding: part('rounding') },
        -1,
      );
      sheet.cost(dayOf(at), costs, -1);
    });
  }

  buy(at: number, purchase: any): void {
    this.on(at, (sheet) => {
      sheet.sums.stock += purchase.totalCost;
      sheet.put(purchase.paidFrom, -purchase.totalCost, 'operating', purchase);
    });
  }

  spend(enteredAt: number, expense: any): void {
    const { date, amount, months, endedOn, paidFrom, covers } = expense;
    const at = dayOf(enteredAt) === date ? enteredAt : midnightOf(date) + 12 * 3_600_000;
    const held = expense.equipment ? 'equipment' : 'prepaid';
    this.on(at, (sheet) => {
      sheet.put(paidFrom, -amount, expense.equipment ? 'investing' : 'operating', expense);
      sheet.sums[held] += amount;
    });
    const parts = months ?? 1;
    for (let index = 0; index < parts; index++) {
      const first = new Date(Date.UTC(+date.slice(0, 4), +date.slice(5, 7) - 1 + index));
      const planned = index === 0 ? date : first.toISOString().slice(0, 10);
      const day = endedOn && endedOn < planned ? endedOn : planned;
      const part = round((amount * (index + 1)) / parts) - round((amount * index) / parts);
      this.on(Math.max(at, midnightOf(day)), (sheet) => {
        sheet.sums[held] -= part;
        if (paidFrom === 'opening' && day < dayOf(enteredAt))
          return void (sheet.sums.capital -= part);
        sheet.sums.expenses += part;
        if (covers && part > 0) sheet.coveringParts.push({ day, covers, amount: part });
      });
    }
  }

  move(at: number, move: any): void {
    const { from, to, amount, fee } = move;
    this.on(at, (sheet) => {
      sheet.put(from, -amount, activityOf(to), move);
      sheet.put(to, amount - fee, activityOf(from), move);
      sheet.sums.expenses += fee;
      if (isMoney(from) || isMoney(to)) {
        sheet.sums[activityOf(isMoney(from) ? to : from)] += fee;
        sheet.sums.operating -= fee;
      }
    });
  }

  count(at: number, { accountId, counted, asLoss }: any): void {
    this.on(at, (sheet) => {
      const found = counted - (sheet.places.get(accountId) ?? 0);
      const later = asLoss ? 'loss' : 'owner';
      const other = sheet.counted.has(accountId) ? later : 'opening';
      sheet.counted.add(accountId);
      sheet.put(accountId, found, activityOf(other));
      sheet.put(other, -found, 'operating');
    });
  }

  close(at: number, { id, float, counted }: any): void {
    this.closes.push({ at, id, float, counted });
  }

  /** A record counts for its shift whenever it stands. */
  shifts() {
    const sheet = new Sheet();
    for (const { happen } of this.events) happen(sheet);
    return this.closes.map(({ at, id, float, counted }) => {
      const expected = float + (sheet.drawers.get(id) ?? 0);
      const closedAt = new Date(at).toISOString();
      return { id, closedAt, float, counted, expected, difference: counted - expected };
    });
  }

  /** The statements of a period, in the shape that the API has them. */
  statements(from: string, to: string) {
    const [before, after] = [
      this.sheetAt(midnightOf(from)),
      this.sheetAt(midnightOf(to) + 86_400_000),
    ];
    const change = <Name extends keyof Sheet['sums']>(...names: Name[]) =>
      Object.fromEntries(names.map((name) => [name, after.sums[name] - before.sums[name]]));
    const held = (pattern: RegExp, sign: number) =>
      sum(
        [...after.places].map(([place, amount]) =>
          pattern.test(place) ? Math.max(0, sign * amount) : 0,
        ),
      );
    const moneyIn = ({ places }: Sheet) =>
      sum([...places].map(([place, amount]) => (isMoney(place) ? amount : 0)));
    const { sales, cogs, expenses, otherIncome, stock, equipment, capital, drawings } = after.sums;
    return {
      report: change('sales', 'tax', 'service', 'rounding', 'cogs', 'expenses', 'otherIncome'),
      cash: {
        opening: moneyIn(before),
        ...change('operating', 'investing', 'financing'),
        closing: moneyIn(after),
      },
      balance: {
        ...{ money: moneyIn(after), receivables: held(/^customer/, 1), stock, equipment },
        prepaid: after.sums.prepaid + held(/^(supplier|lender|tax)/, 1),
        ...{ payables: held(/^supplier/, -1), loans: held(/^lender/, -1) },
        ...{ deposits: held(/^customer/, -1), tax: held(/^tax/, -1) },
        ...{ capital, drawings, earnings: sales - cogs - expenses + otherIncome },
      },
      places: after.places,
      debts: [...after.unpaid]
        .map(([place, queue]) => ({
          place,
          balance: (place.startsWith('customer') ? 1 : -1) * after.places.get(place)!,
          overdue: sum(queue.map(({ amount, dueDate }) => (dueDate && dueDate < to ? amount : 0))),
        }))
        .filter(({ balance }) => balance !== 0),
    };
  }

  private on(at: number, happen: (sheet: Sheet) => void): void {
    this.events.push({ at, happen });
  }

  private earn(sheet: Sheet, amount: number, charged: any, sign: number): void {
    sheet.sums.sales += sign * (amount - charged.tax);
    for (const name of ['tax', 'service', 'rounding'] as const)
      sheet.sums[name] += sign * charged[name];
    sheet.put('tax', -sign * charged.tax, 'operating');
  }

  private sheetAt(end: number): Sheet {
    const sheet = new Sheet();
    const closes = this.shifts().map(({ closedAt, difference }) => ({
      at: Date.parse(closedAt),
      happen() {
        sheet.put('cash', difference, 'operating');
        sheet.put('loss', -difference, 'operating');
      },
    }));
    const events = [...this.events, ...closes]
      .filter(({ at }) => at < end)
      .sort((a, b) => a.at - b.at);
    for (const { happen } of events) happen(sheet);
    for (const kind of ['extra', 'goods']) {
      const parts = sheet.coveringParts.filter(({ covers }) => covers === kind);
      const month = parts[0]?.day.slice(0, 7) ?? 'never';
      const costs = sheet.costs.filter(({ covers, day }) => covers === kind && day > month);
      const covered = Math.max(
        0,
        Math.min(...[parts, costs].map((rows) => sum(rows.map(({ amount }) => amount)))),
      );
      sheet.sums.expenses -= covered;
      sheet.sums.capital -= covered;
    }
    return sheet;
  }
}
