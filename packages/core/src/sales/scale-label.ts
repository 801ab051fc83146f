import { refusedAs, shortTextField } from '../input/fields';

/**
 * The 13 digits of a scale's label, such as `20IIIIIWWWWWC`: those that mark it as one, the Item's
 * code, any that are skipped (X), the Weight in grams or the Price in minor units, a Check digit.
 */
const LAYOUT = /^(?=.{13}$)(\d+)(I+)X*(W+|P+)C$/;

/** Empty for a shop without such a scale. */
export const scaleLabelField = shortTextField
  .toUpperCase()
  .refine((layout) => layout === '' || LAYOUT.test(layout), refusedAs('invalid_scale_label'));
