import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { Phone, phoneOf } from './support/phone';
import { addStaff, openShop, shopWithPhone } from './support/shop';

test('a recovery code outlasts a restart until it is confirmed, and is then gone', async () => {
  const { server } = await shopWithPhone();
  const phone = await new Phone(server).restart();
  await phone.app.signUp({ identity: '081234567890', password: 'gula-aren', displayName: 'Baru' });
  const { recoveryCode } = phone.session;
  expect((await phone.restart()).session.recoveryCode).toBe(recoveryCode);

  await phone.app.dismissRecoveryCode();
  expect((await phone.restart()).session.recoveryCode).toBeNull();
  expect([...phone.tokens.values()].join()).not.toContain(recoveryCode);

  await phone.app.renewRecoveryCode({ password: 'gula-aren' });
  expect((await phone.restart()).session.recoveryCode).toMatch(/^\w{4}-/);
});

test('deletion of the business is requested only with the password', async () => {
  const { owner, phone } = await shopWithPhone();
  await expect(phone.app.requestDeletion({ password: 'salah' })).rejects.toThrow(
    'wrong_credentials',
  );
  expect(phone.session).toMatchObject({ phase: 'ready', readOnly: false });
  await phone.app.requestDeletion({ password: owner.password });
  expect(phone.session.readOnly).toBe(true);
});

test('an employee leaves the empty business that they made by mistake, and joins the real one', async () => {
  const { server, owner } = await shopWithPhone();
  const employee = await openShop(server, { name: 'Salah Buat' });
  const phone = await phoneOf(employee);
  const { identity } = employee.session.user;
  const code = await owner.post('/business/invitations', {
    identity,
    displayName: 'Kasir',
    role: 'cashier',
  });

  await expect(phone.app.leaveEmptyBusiness({ password: 'salah' })).rejects.toThrow(
    'wrong_credentials',
  );
  await phone.app.leaveEmptyBusiness({ password: employee.password });
  expect(phone.session.phase).toBe('no_business');
  await phone.app.join(code);
  expect(phone.session).toMatchObject({ phase: 'ready', business: { name: 'Warung Kopi' } });
  expect(phone.disk.text()).not.toContain('Salah Buat');
});

test.each([
  ['an employee', (_, owner) => addStaff(owner, 'cashier')],
  [
    'an unsent product',
    (phone) => phone.app.submit('product.save', { id: randomUUID(), name: 'Teh', price: 1 }),
  ],
])('a business with %s cannot be left', async (_, fill) => {
  const owner = await openShop((await shopWithPhone()).server);
  const phone = await phoneOf(owner);
  await fill(phone, owner);
  await expect(phone.app.leaveEmptyBusiness({ password: owner.password })).rejects.toThrow(
    'business_in_use',
  );
});
