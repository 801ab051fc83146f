export { ChoiceField, DateField, SwitchField } from './choice-fields';
export { MoneyField, PercentField } from './number-fields';
export { QuantityField } from './quantity-field';
export { ReasonDialog } from './reason-dialog';
export { PasswordField, TextField } from './text-fields';
export { useFocusOnOpen } from './use-focus-on-open';
export { useSubmit } from './use-submit';
export {
  focusField,
  useBoundField,
  useErrorText,
  useZodForm,
  WORDED,
  type DraftOf,
  type ZodForm,
} from './use-zod-form';
