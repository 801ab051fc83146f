import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Platform } from 'react-native';
import { device } from '@/stores/device';
import { submit } from '@/stores/outbox';
import { usePrinter } from '@/stores/printer';
import { today } from '@/stores/session';
import { renderScreen } from '@/testing/render';
import { openTestShop } from '@/testing/test-shop';
import { press } from '@/testing/user';

const button = (name: string | RegExp) => screen.getByRole('button', { name });
const unsent = () => device.outbox.unsent().map(({ kind, payload }) => [kind, payload]);
const anEmployee = (fields = {}): any => ({
  id: randomUUID(),
  businessId: randomUUID(),
  userId: randomUUID(),
  displayName: 'Kasir Sore',
  role: 'cashier',
  active: true,
  shiftStart: '14:00',
  payNote: 'Harian',
  ...fields,
});

test.each([
  ['cashier', []],
  ['manager', ['Expenses']],
  ['owner', ['Expenses', 'Employees']],
] as const)('More shows the %s only what they may open', async (role, extras) => {
  await openTestShop({ role });
  await renderScreen('More');
  const rows = ['Transactions', 'Attendance', 'Settings', 'Expenses', 'Employees'];
  expect(rows.filter((title) => screen.queryByText(title))).toEqual([
    ...rows.slice(0, 3),
    ...extras,
  ]);
});

test('a refused camera clocks in without a photo, marked offline', async () => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: false } as any);
  await openTestShop({ role: 'cashier' });
  await renderScreen('Attendance');
  await press('With selfie');
  expect(await screen.findByText(/^Clocked in without a photo/)).toBeOnTheScreen();
  expect(within(screen.getByTestId('clock-card')).getByText('Offline')).toBeOnTheScreen();
  expect(unsent()).toEqual([['attendance.clock_in', { offline: true }]]);
});

test('a manager marks leave on a grid that leaves out deactivated members', async () => {
  const employee = anEmployee();
  await openTestShop({
    role: 'manager',
    members: [employee, anEmployee({ displayName: 'Kasir Lama', active: false })],
  });
  await renderScreen('Attendance');
  expect(screen.queryByText('Kasir Lama')).toBeNull();
  await press('Kasir Sore');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), ' Sakit ');
  await press('Save');
  expect(await screen.findByText('Sakit')).toBeOnTheScreen();
  expect(screen.getByTestId('count-leave')).toHaveTextContent('1Leave');
  expect(unsent()).toEqual([
    ['attendance.mark', { memberId: employee.id, date: today(), status: 'leave', note: 'Sakit' }],
  ]);
});

test('editing an employee sends only what changed, and an empty shift is none', async () => {
  const employee = anEmployee();
  await openTestShop({ members: [employee] });
  await renderScreen('EmployeeForm', { memberId: employee.id });
  fireEvent.changeText(screen.getByLabelText(/^Shift starts/), ' ');
  await press('Save');
  await screen.findByText('Saved');
  expect(unsent()).toEqual([['member.update', { id: employee.id, shiftStart: null }]]);
});

test('the owner can be neither demoted nor deactivated', async () => {
  const { member } = await openTestShop();
  await renderScreen('EmployeeForm', { memberId: member.id });
  expect(screen.getByLabelText(/^Shift starts/)).toBeOnTheScreen();
  expect(screen.queryByText('Role')).toBeNull();
  expect(screen.queryByText('Active')).toBeNull();
});

test('a new time zone is saved only once it is confirmed', async () => {
  await openTestShop();
  await renderScreen('BusinessProfile');
  await press('WITA');
  await press('Save');
  await screen.findByText('Change the time zone?');
  expect(unsent()).toEqual([]);
  await press('Change it');
  await screen.findByText('Saved');
  expect(unsent()).toEqual([['business.update', { timeZone: 'Asia/Makassar' }]]);
});

test('Settings keeps the paper width, and offers a choice of printer only on iOS', async () => {
  await openTestShop({ role: 'cashier' });
  await renderScreen('Settings');
  await press('80 mm', 'radio');
  expect(usePrinter.getState().paperWidthMm).toBe(80);
  expect(screen.queryAllByText('Choose a printer')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  expect(screen.queryByText('Business profile')).toBeNull();
});

test('signing out warns of being offline and of unsent changes, and keeps them', async () => {
  await openTestShop({ role: 'cashier' });
  await submit('attendance.clock_in', { offline: false });
  await act(() => device.sync.runNow());
  await renderScreen('Settings');
  await press('Sign out');
  expect(screen.getByText(/^There is no connection/)).toBeOnTheScreen();
  expect(screen.getByText(/^1 change has not been sent/)).toBeOnTheScreen();
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  expect(device.session.getState().phase).toBe('signed_out');
  expect(unsent()).toHaveLength(1);
});

test('signing out names the changes that will wait for the password', async () => {
  await openTestShop();
  const product = { id: randomUUID(), name: 'Teh', price: 5000 };
  await submit('product.save', product);
  await submit('stock.in', { id: randomUUID(), productId: product.id, qty: 1, unitCost: 3000 });
  await submit('attendance.clock_in', { offline: false });
  await renderScreen('Settings');
  await press('Sign out');
  expect(screen.getByText(/^2 changes of yours will wait/)).toBeOnTheScreen();
  expect(screen.getByText(/^1 change has not been sent/)).toBeOnTheScreen();
});

test("the deletion banner gives the purge date by the shop's clock", async () => {
  await openTestShop({ business: { deletionRequestedAt: '2026-01-31T17:30:00.000Z' } });
  await renderScreen('Employees');
  expect(screen.getByText('Read-only until deletion on 3 Mar 2026')).toBeOnTheScreen();
  expect(button('Cancel deletion')).toBeEnabled();
  expect(button('Invite an employee')).toBeDisabled();
  expect(await screen.findByText(/^Open invitations show when/)).toBeOnTheScreen();
});
