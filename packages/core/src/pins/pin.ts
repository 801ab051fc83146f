import { z } from 'zod';
import { refusedAs } from '../input/fields';

export const PIN_LENGTH = 4;
/** After this many in a row, only the password opens it again. */
export const WRONG_PINS_ALLOWED = 5;

export const pinField = z
  .string(refusedAs('pin_digits'))
  .trim()
  .regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), refusedAs('pin_digits'));
