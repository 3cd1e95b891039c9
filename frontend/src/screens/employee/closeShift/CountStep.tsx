import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row, RowGroup, Text } from '../../../components';
import { DENOMINATIONS } from '../../../domain/shiftTotals';
import { spacing, useIsLargeFont } from '../../../theme';
import { BanknoteRow } from './BanknoteRow';
import type { CloseShiftFormHandle } from './closeShiftSchema';
import { CoinsRow } from './CoinsRow';
import { CountedTotal } from './CountedTotal';
import { NextButton } from './NextButton';
import { StepScreen } from './StepScreen';

interface CountStepProps {
  form: CloseShiftFormHandle;
  onNext(): void;
}

/** Subscribes to no form value itself, so a keystroke re-renders only its row and the total. */
export function CountStep({ form, onNext }: CountStepProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const FooterLayout = useIsLargeFont() ? Column : Row;

  function focusRow(index: number): void {
    form.setFocus(index < DENOMINATIONS.length ? `quantities.${index}` : 'coins');
  }

  return (
    <StepScreen
      step="count"
      footer={
        <FooterLayout gap={spacing.sm}>
          <CountedTotal control={control} />
          <NextButton onPress={onNext} />
        </FooterLayout>
      }
    >
      <RowGroup>
        {DENOMINATIONS.map((denomination, index) => (
          <BanknoteRow
            key={denomination}
            control={control}
            name={`quantities.${index}`}
            denomination={denomination}
            onNext={() => focusRow(index + 1)}
          />
        ))}
        <CoinsRow control={control} />
      </RowGroup>
      <Text variant="caption">{t('closeShift.count.hint')}</Text>
    </StepScreen>
  );
}
