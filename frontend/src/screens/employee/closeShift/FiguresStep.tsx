import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField, Card } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { CloseShiftFormHandle } from './closeShiftSchema';
import { NextButton } from './NextButton';
import { StepScreen } from './StepScreen';

interface FiguresStepProps {
  form: CloseShiftFormHandle;
  previousCountAt: string | undefined;
  onNext(): void;
}

export function FiguresStep({ form, previousCountAt, onNext }: FiguresStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const balanceHelp = previousCountAt
    ? t('closeShift.figures.balanceHelp', { time: formatDateTime(previousCountAt) })
    : t('closeShift.figures.balanceHelpWithoutCount');
  return (
    <StepScreen step="figures" footer={<NextButton onPress={onNext} />}>
      <Card>
        <AmountField
          control={form.control}
          name="commission"
          label={t('common.figures.commission')}
          helperText={t('closeShift.figures.commissionHelp')}
          autoFocus={form.getValues('commission') === ''}
          onNext={() => form.setFocus('balance')}
        />
      </Card>
      <Card>
        <AmountField
          signed
          control={form.control}
          name="balance"
          label={t('common.figures.balance')}
          helperText={balanceHelp}
          onDone={onNext}
        />
      </Card>
    </StepScreen>
  );
}
