import { expect, test } from 'vitest';

test('each language keeps its own plurals on Hermes, which has no Intl.PluralRules', async () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  const { i18n } = await import('./i18n');
  for (const language of ['en', 'id']) {
    i18n.addResources(language, 'plurals', { form_one: 'one', form_other: 'other' });
  }

  expect(['en', 'id'].map((lng) => i18n.t('plurals:form', { lng, count: 1 }))).toEqual([
    'one',
    'other',
  ]);
});
