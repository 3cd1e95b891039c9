import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, KeyFigure, Row, StatusBadge } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { OpeningFloat } from '../../../hooks/useOpeningFloat';

export function TillCard({ openingFloat }: { openingFloat: OpeningFloat }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormat();
  const lastCount = openingFloat.parts.previous_count;
  return (
    <Card>
      <KeyFigure
        testID="till-amount"
        label={t('cashBook.inTill')}
        value={formatAmount(openingFloat.cents, { currency: true })}
        caption={
          lastCount
            ? t('cashBook.sinceCount', { time: formatDateTime(lastCount.counted_at) })
            : t('cashBook.neverCounted')
        }
      />
      {openingFloat.isProvisional && (
        <Row>
          <StatusBadge tone="warning" icon="clock-outline" label={t('common.provisional')} />
        </Row>
      )}
    </Card>
  );
}
