import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/layout';
import { ACT_LOOKS } from '@/components/money/act-looks';
import { MoveFields } from '@/components/money/move/move-fields';
import { useMoveForm } from '@/components/money/move/use-move-form';
import { Box, Card, Divider, Text, TintedIcon } from '@/components/ui';
import type { DetailProps } from '@/navigation/types';

export function MoveScreen({
  route: { params },
  navigation,
}: DetailProps<'MoneyMove'>): ReactElement {
  const { t } = useTranslation();
  const move = useMoveForm(params);
  const { icon, tone } = ACT_LOOKS[move.act];
  return (
    <FormScreen
      title={t(`money.acts.${move.act}.title`)}
      subtitle={'replaces' in params ? t('money.record.correcting') : undefined}
      form={move.form}
      onSubmit={(values) => move.save(values).then(navigation.goBack)}
    >
      <Card>
        <Box className="flex-row items-center gap-3">
          <TintedIcon round name={icon} tone={tone} />
          <Text variant="small" tone="second" className="flex-1">
            {t(`money.acts.${move.act}.help`)}
          </Text>
        </Box>
        <Divider />
        <MoveFields move={move} />
      </Card>
    </FormScreen>
  );
}
