import type { Language } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl, type Option } from '@/components/ui';
import { useLanguage } from '@/hooks/language/use-language';
import { chooseLanguage } from '@/stores/language';

// Each language is named in itself, so that it can be found from the other.
const OPTIONS: readonly Option<Language>[] = [
  { value: 'id', label: 'Indonesia' },
  { value: 'en', label: 'English' },
];

export function LanguageSwitch({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <SegmentedControl
      label={t('common.language')}
      options={OPTIONS}
      value={language}
      onChange={chooseLanguage}
      className={className}
    />
  );
}
