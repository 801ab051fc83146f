import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderPart } from '@/testing/render';
import { DateInput } from './date-input';

test("the phone's picker opens on the date, and answers with a calendar day", async () => {
  const onChange = jest.fn();
  await renderPart(<DateInput label="Date" value="2026-03-01" onChange={onChange} />);
  const control = screen.getByLabelText('Date');
  if (Platform.OS === 'android') await fireEventAsync.press(control);
  const picker =
    Platform.OS === 'android' ? DateTimePickerAndroid.open.mock.lastCall[0] : control.props;

  expect(picker.value).toEqual(new Date(2026, 2, 1));
  picker.onValueChange({}, new Date(2026, 1, 28, 23, 30));
  expect(onChange.mock.calls).toEqual([['2026-02-28']]);
});

test('an empty date looks empty, and a tap starts from the nearest day allowed', async () => {
  const onChange = jest.fn();
  await renderPart(<DateInput label="Date" value="" max="2026-03-01" onChange={onChange} />);
  await fireEventAsync.press(screen.getByText('Choose a date'));

  if (Platform.OS === 'ios') expect(onChange.mock.calls).toEqual([['2026-03-01']]);
  else expect(DateTimePickerAndroid.open.mock.lastCall[0].value).toEqual(new Date(2026, 2, 1));
});
