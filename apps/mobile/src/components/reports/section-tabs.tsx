import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Radio, Text } from '@/components/ui';

const SECTIONS = ['profit', 'money', 'stock', 'statements'] as const;
export type Section = (typeof SECTIONS)[number];

/** Underlined, so that it does not look like the choice of period above it. */
export function SectionTabs({
  value,
  onChange,
}: {
  value: Section;
  onChange: (section: Section) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('reports.sections.label')}
      className="-mt-2 flex-row flex-wrap border-b border-line"
    >
      {SECTIONS.map((section) => (
        <Radio
          key={section}
          isChosen={section === value}
          onChoose={() => onChange(section)}
          className={clsx(
            '-mb-px min-h-11 shrink grow items-center justify-center border-b-2 px-1 active:opacity-70 md:grow-0 md:px-6',
            section === value ? 'border-primary-ink' : 'border-transparent',
          )}
        >
          <Text
            weight="semibold"
            tone={section === value ? 'primary' : 'second'}
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {t(`reports.sections.${section}`)}
          </Text>
        </Radio>
      ))}
    </View>
  );
}
