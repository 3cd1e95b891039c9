import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Divider,
  EmptyState,
  FigureRow,
  IconCircle,
  KeyFigure,
  Notice,
  Skeleton,
  StatusBadge,
  Text,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { OpeningFloat } from '../../../hooks/useOpeningFloat';
import type { OpeningFloatResponse } from '../../../services/api';
import { spacing } from '../../../theme';
import { NextButton } from './NextButton';
import { StepScreen } from './StepScreen';

interface FloatProps {
  shopName: string;
  openingFloat: OpeningFloat;
}

function FloatBreakdown({ parts }: { parts: OpeningFloatResponse }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormat();
  const { previous_count: count, movements } = parts;
  if (!count && movements.length === 0) return null;
  return (
    <Card gap={spacing.sm}>
      {count && (
        <FigureRow
          label={t('closeShift.float.counted', { time: formatDateTime(count.counted_at) })}
          value={formatAmount(count.counted_cash_srd)}
        />
      )}
      {movements.map(({ id, movement_type, occurred_at, signed_amount_srd }) => (
        <FigureRow
          key={id}
          label={`${t(`common.movementTypes.${movement_type}`)}, ${formatDateTime(occurred_at)}`}
          value={formatAmount(signed_amount_srd, { signed: true })}
        />
      ))}
      <Divider />
      <FigureRow
        bold
        label={t('common.figures.openingFloat')}
        value={formatAmount(parts.opening_float_srd)}
      />
    </Card>
  );
}

function FloatDetails({ shopName, openingFloat }: FloatProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { cents, parts, isProvisional, isKnown, isLoading } = openingFloat;

  if (isLoading) return <Skeleton variant="cards" count={2} />;
  if (!isKnown) {
    return (
      <Card variant="main">
        <EmptyState
          compact
          icon="cloud-off-outline"
          title={t('closeShift.float.unknownTitle')}
          message={t('closeShift.float.unknownMessage')}
          onRetry={() => void openingFloat.refetch()}
        />
      </Card>
    );
  }
  return (
    <>
      <Card variant="main" centered>
        <IconCircle icon="cash-register" size="large" />
        <KeyFigure
          centered
          label={t('common.figures.openingFloat')}
          value={formatAmount(cents, { currency: true })}
        />
        {isProvisional && (
          <StatusBadge tone="warning" icon="cloud-off-outline" label={t('common.provisional')} />
        )}
        <Text color="onSurfaceVariant" align="center">
          {t(`closeShift.float.${parts.previous_count ? 'carried' : 'firstCount'}`, { shopName })}
        </Text>
      </Card>
      <FloatBreakdown parts={parts} />
      {isProvisional && <Notice tone="info" message={t('closeShift.float.provisional')} />}
      {parts.follows_uncounted_shift && (
        <Notice tone="warning" message={t('closeShift.float.followsUncounted')} />
      )}
    </>
  );
}

export function FloatStep({ onNext, ...floatProps }: FloatProps & { onNext(): void }): ReactNode {
  return (
    <StepScreen step="float" footer={<NextButton onPress={onNext} />}>
      <FloatDetails {...floatProps} />
    </StepScreen>
  );
}
