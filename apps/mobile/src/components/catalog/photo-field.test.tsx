import { act, fireEvent, screen } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { renderScreen } from '@/testing/render';
import { openTestShop } from '@/testing/test-shop';
import { press, type } from '@/testing/user';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  // The answer never comes to an activity that Android has destroyed.
  launchImageLibraryAsync: () => new Promise(() => undefined),
  getPendingResultAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///picked.jpg' }] })),
}));
jest.mock('@/services/media/shrink-photo', () => ({ shrinkPhoto: async (uri: string) => uri }));

test('a form that Android closed under the picker comes back with its text and photo', async () => {
  await openTestShop();
  await renderScreen('ProductForm', {});
  await type('Product name', 'Es Teh');
  await act(async () => void fireEvent.press(screen.getByRole('button', { name: /Choose/ })));
  await screen.unmountAsync();

  await renderScreen('BundleForm', {});
  expect(picker.getPendingResultAsync).not.toHaveBeenCalled();
  await screen.unmountAsync();

  await renderScreen('ProductForm', {});
  expect(await screen.findByRole('button', { name: /Remove.*photo/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Es Teh');

  await press(/Take/);
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
