import { fireEvent, screen } from '@testing-library/react-native';
import { renderPart } from '@/testing/render';
import { Button } from '../button';

const control = (top: number) => ({
  getBoundingClientRect: () => ({ left: 0, right: 100, top, bottom: top + 50 }),
});

test('a quick second tap counts on the same control or a neighbour, but not on a newcomer', async () => {
  const onPress = jest.fn();
  await renderPart(<Button label="Pay" onPress={onPress} />);
  function counts(currentTarget: object, pageY: number, timestamp: number): boolean {
    onPress.mockClear();
    const nativeEvent = { pageX: 50, pageY, timestamp };
    fireEvent.press(screen.getByRole('button'), { currentTarget, nativeEvent });
    return onPress.mock.calls.length > 0;
  }

  const [pay, confirm, neighbour] = [control(0), control(0), control(50)];
  expect(counts(pay, 45, 0)).toBe(true);
  expect(counts(pay, 45, 100)).toBe(true);
  expect(counts(confirm, 47, 250)).toBe(false);
  expect(counts(confirm, 47, 500)).toBe(true);
  expect(counts(neighbour, 55, 600)).toBe(true);
});
