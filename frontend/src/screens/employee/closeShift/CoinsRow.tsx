import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { coinsSchema, type CloseShiftControl } from './closeShiftSchema';
import { CountInput } from './CountInput';
import { CountRow } from './CountRow';

export function CoinsRow({ control }: { control: CloseShiftControl }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'coins' });
  return (
    <CountRow
      label={
        <Text bold aria-hidden>
          {t('common.figures.coins')}
        </Text>
      }
      amountCents={coinsSchema.safeParse(value).data ?? null}
      errorMessage={error?.message}
    >
      <CountInput
        ref={ref}
        aria-label={t('common.figures.coins')}
        width={160}
        inputMode="decimal"
        placeholder={formatAmount(0)}
        value={value}
        isInvalid={error !== undefined}
        onChangeText={onChange}
      />
    </CountRow>
  );
}
