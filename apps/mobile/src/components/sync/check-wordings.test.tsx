import { openTestShop } from '@/testing/test-shop';
import { syncCheckWordings } from './check-wordings';

test.each([
  ['owner', 'contact.save', ['ContactForm', { kind: 'customer', contactId: 'a' }]],
  ['owner', 'account.save', ['MoneyAccountForm', { accountId: 'a' }]],
  ['manager', 'account.save', ['MoneyAccount', { accountId: 'a' }]],
  ['manager', 'product.save', ['ProductDetail', { productId: 'a' }]],
])('a stand-in opens on a screen that the %s has: %s', async (role, itemKind, route) => {
  await openTestShop({ role });
  const navigate = jest.fn();
  syncCheckWordings.standIn.fix({ facts: { itemKind, recordId: 'a' } }, { navigate });
  expect(navigate).toHaveBeenCalledWith(...route);
});
