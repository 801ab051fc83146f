import { screen } from '@testing-library/react-native';
import { signOut } from '@/stores/session';
import { renderPart } from '@/testing/render';
import { openTestShop } from '@/testing/test-shop';
import { press, type } from '@/testing/user';
import { RootNavigation } from './root';

test.each([
  ['owner', ['Cashier', 'Products', 'Reports', 'More']],
  ['cashier', ['Cashier', 'Products', 'More']],
])('the tabs of the %s', async (role, names) => {
  await openTestShop({ role });
  await renderPart(<RootNavigation />);
  expect(screen.getAllByRole('tab')).toHaveLength(names.length);
  for (const name of names) expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
});

describe('signed out', () => {
  beforeEach(async () => {
    await openTestShop();
    await signOut();
    await renderPart(<RootNavigation />);
  });

  test("the server's address may be plain HTTP only on a private network", async () => {
    await press(/^Server/);
    await type('Server address', 'http://shop.example.com');
    await press('Save');
    expect(screen.getByText(/^Use https/)).toBeOnTheScreen();

    await type('Server address', ' http://192.168.1.10:8787 ');
    await press('Save');
    expect(screen.getByText('http://192.168.1.10:8787')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Server address')).toBeNull();
  });

  test('sign-up names each field that is wrong', async () => {
    await press('Create an account');
    await type('Email or phone number', 'kasir@');
    await type('Password', 'short');
    await press('Create account');
    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an email address or a phone number.')).toBeOnTheScreen();
    expect(screen.getByText('Use 8 to 128 characters.')).toBeOnTheScreen();
  });

  test('recovery opens from Sign-in', async () => {
    await press('Forgot your password?');
    expect(screen.getByLabelText('Recovery code')).toBeOnTheScreen();
  });
});
