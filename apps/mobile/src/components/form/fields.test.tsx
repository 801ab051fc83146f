import { moneyField, nameField, positiveQuantityField, RuleError } from '@cashier/core';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { FormScreen } from '@/components/layout';
import { i18n } from '@/language/i18n';
import { renderPart } from '@/testing/render';
import { openTestShop } from '@/testing/test-shop';
import { press, type } from '@/testing/user';
import { MoneyField, QuantityField, TextField, useZodForm } from '.';

const Stack = createNativeStackNavigator();
const schema = z.object({
  name: nameField,
  price: moneyField.nullable(),
  qty: positiveQuantityField,
});

async function openForm(save = jest.fn(), { leaves = false } = {}) {
  function Form({ navigation }) {
    const form = useZodForm(schema, { name: 'Kopi', price: 12_000, qty: 1 });
    const onSubmit = async (values) => {
      await save(values);
      if (leaves) navigation.goBack();
    };
    return (
      <FormScreen title="Form" form={form} onSubmit={onSubmit}>
        <TextField control={form.control} name="name" label="Name" />
        <MoneyField control={form.control} name="price" label="Price" />
        <QuantityField control={form.control} name="qty" label="Quantity" unit="kg" />
      </FormScreen>
    );
  }
  await openTestShop();
  await renderPart(
    <NavigationContainer initialState={{ routes: [{ name: 'Before' }, { name: 'Form' }] }}>
      <Stack.Navigator>
        <Stack.Screen name="Before">{() => null}</Stack.Screen>
        <Stack.Screen name="Form" component={Form} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return save;
}

beforeEach(() => i18n.changeLanguage('en'));

test('numbers are read as people type them, and grams are saved as kilograms', async () => {
  const save = await openForm();
  await type('Price', ' Rp 15.500,- ');
  await type('Quantity', '250');
  await press('Typed in kg. Switch to g');
  await press('Save');
  expect(save.mock.calls).toEqual([[{ name: 'Kopi', price: 15_500, qty: 0.25 }]]);
});

test('a weight that reads two ways is saved only once the user has said which', async () => {
  const save = await openForm();
  await type('Quantity', '1,250');
  await press('Save');
  expect(save).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: '1250 kg' })).toBeOnTheScreen();
  await press('1.25 kg');
  await press('Save');
  expect(save.mock.calls).toMatchObject([[{ qty: 1.25 }]]);
});

test('a unit typed after a quantity is understood, and is the one asked about', async () => {
  const save = await openForm();
  await type('Quantity', '150gr');
  await press('Save');
  expect(screen.getByRole('button', { name: 'Typed in g. Switch to kg' })).toBeOnTheScreen();
  await type('Quantity', '1,250 Kg');
  await press('1.25 kg');
  await press('Save');
  expect(save.mock.calls).toMatchObject([[{ qty: 0.15 }], [{ qty: 1.25 }]]);
});

test('an amount is edited without its thousands mark', async () => {
  await openForm();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('12000');
});

test('unreadable text holds back an optional field, and stays until it is corrected', async () => {
  const save = await openForm();
  await type('Price', '12,5');
  await press('Save');
  expect(screen.getByText('This has too many decimals.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('12,5');
  expect(save).not.toHaveBeenCalled();

  await type('Price', '');
  await press('Save');
  expect(save.mock.calls).toEqual([[{ name: 'Kopi', price: null, qty: 1 }]]);
});

test("an error follows the user's language", async () => {
  await openForm();
  await type('Name', 'x'.repeat(201));
  await press('Save');
  await act(() => i18n.changeLanguage('id'));
  expect(screen.getByText('Maksimal 200 karakter.')).toBeOnTheScreen();
});

test.each([
  ['price', true],
  ['noSuchField', false],
])(
  'a refusal that names %s is shown, and saving can be tried again',
  async (field, isBesideField) => {
    const save = await openForm(jest.fn().mockRejectedValueOnce(new RuleError('negative', field)));
    await press('Save');
    expect(screen.getByText('This cannot be below zero.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Price').props['aria-invalid']).toBe(isBesideField);
    await press('Save');
    expect(save).toHaveBeenCalledTimes(2);
    expect(screen.queryByText('This cannot be below zero.')).toBeNull();
  },
);

test('a second press during a save does nothing', async () => {
  const save = await openForm(jest.fn(() => new Promise(() => {})));
  await press('Save');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
  expect(save).toHaveBeenCalledTimes(1);
});

test('leaving with changes asks first', async () => {
  await openForm();
  await type('Name', 'Teh');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Teh');
  await press('Back');
  await press('Discard');
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('saving leaves without a question', async () => {
  await openForm(jest.fn(), { leaves: true });
  await type('Name', 'Teh');
  await press('Save');
  expect(screen.queryByLabelText('Name')).toBeNull();
});
