import { expect, test } from 'vitest';
import { Phone } from './support/phone';
import { shopWithPhone } from './support/shop';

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
