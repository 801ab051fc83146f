import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AppState, Linking, TextInput } from 'react-native';
import { renderPart } from '@/testing/render';
import { KeyboardScanner } from './keyboard-scanner';
import { ScannerCamera } from './scanner-camera';
import { TypedCode } from './typed-code';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: {
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
    getCameraPermissionsAsync: async () => ({ granted: true }),
  },
}));

/** As in `ReactEditText`: a change from JavaScript is dropped if keys have come since its event. */
function scanIntoField(codes: string[], isJavaScriptBehind: boolean) {
  const field = screen.UNSAFE_getByType(TextInput);
  const unheard: (() => void)[] = [];
  let text = '';
  field.instance.clear = () => void (unheard.length === 0 && (text = ''));
  for (const code of codes) {
    for (const key of code) {
      const typed = (text += key);
      unheard.push(() => field.props.onChangeText?.(typed));
    }
    const nativeEvent = { text };
    unheard.push(() => fireEvent(field, 'submitEditing', { nativeEvent }));
    while (!isJavaScriptBehind && unheard.length > 0) unheard.shift()!();
  }
  while (unheard.length > 0) unheard.shift()!();
}

test.each([false, true])('codes never join (JavaScript is behind: %s)', async (isBehind) => {
  const codes = ['8991002101234', '8991002101234', 'A-1', 'A-12'];
  const onCode = jest.fn();
  await renderPart(<KeyboardScanner onCode={onCode} />);
  scanIntoField(codes, isBehind);

  expect(onCode.mock.calls.flat()).toEqual(codes);
});

test.each([false, true])(
  'nor do those typed under the camera (it is emptied: %s)',
  async (isEmptied) => {
    const codes = ['8991002101234', '8991002101234', 'A-1', 'A-12'];
    const onCode = jest.fn();
    await renderPart(<TypedCode onCode={onCode} />);
    const field = screen.getByLabelText('Or type the code');
    let text = '';
    for (const code of codes) {
      for (const key of code) fireEvent.changeText(field, (text += key));
      fireEvent(field, 'submitEditing', { nativeEvent: { text } });
      if (isEmptied) text = '';
    }

    expect(onCode.mock.calls.flat()).toEqual(codes);
  },
);

test('a refused camera offers the settings, and starts once it is allowed there', async () => {
  await renderPart(<ScannerCamera torch={false} onCode={jest.fn()} />);
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();

  await act(async () => jest.mocked(AppState.addEventListener).mock.lastCall![1]('active'));
  expect(await screen.findByText('Hold the barcode inside the frame.')).toBeOnTheScreen();
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});
