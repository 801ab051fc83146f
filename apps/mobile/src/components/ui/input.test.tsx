import { screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';
import { renderPart } from '@/testing/render';
import { Input } from './input';

const ANDROID_NO_COLOUR = 0;

test('the text under a resting amount is unseen, in a colour that Android takes as one', async () => {
  await renderPart(<Input label="Price" value="12000" restingText="12,000" />);
  const color = processColor(StyleSheet.flatten(screen.getByLabelText('Price').props.style).color);

  expect(color).toEqual(expect.any(Number));
  expect(color).not.toBe(ANDROID_NO_COLOUR);
  expect(Number(color) >>> 24).toBe(0);
});
