import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  Divider,
  FigureRow,
  IconCircle,
  Notice,
  Row,
  Text,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useMe';
import { useMembers } from '../../../hooks/useMembers';
import type { ExpenseResponse } from '../../../services/api';
import { spacing } from '../../../theme';
import { CATEGORY_ICONS } from './categoryIcons';

export function ExpenseSummaryCard({ expense }: { expense: ExpenseResponse }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime, formatRelativeDate } = useFormat();
  const shop = useSession().shops.find(({ id }) => id === expense.shop_id);
  const creator = useMembers().members.find(({ id }) => id === expense.created_by);
  const { voided } = expense;

  return (
    <Card>
      <Row>
        <IconCircle icon={CATEGORY_ICONS[expense.category]} tone={voided ? 'neutral' : 'info'} />
        <Column fill>
          <Text variant="overline">{t(`common.expenseCategories.${expense.category}`)}</Text>
          <Text
            variant="heading"
            color={voided ? 'onSurfaceVariant' : undefined}
            strikethrough={voided}
          >
            {formatAmount(expense.amount_srd, { currency: true })}
          </Text>
        </Column>
      </Row>
      {expense.note && <Text>{expense.note}</Text>}
      {voided && (
        <Notice
          tone="neutral"
          icon="cancel"
          message={t('cashBook.voidedWithReason', { reason: expense.void_reason })}
        />
      )}
      <Divider />
      <Column gap={spacing.sm}>
        <FigureRow label={t('common.fields.date')} value={formatRelativeDate(expense.date)} />
        {shop && <FigureRow label={t('common.fields.shop')} value={shop.name} />}
        <FigureRow
          label={t('expenses.paidFromTill')}
          value={
            expense.paid_at
              ? t('expenses.detail.paidAt', { time: formatDateTime(expense.paid_at) })
              : t('expenses.detail.notFromTill')
          }
        />
        <FigureRow
          label={t('expenses.detail.bookedAt')}
          value={[creator?.display_name, formatDateTime(expense.created_at)]
            .filter(Boolean)
            .join(', ')}
        />
      </Column>
    </Card>
  );
}
