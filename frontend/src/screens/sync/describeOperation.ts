import type { TFunction } from 'i18next';

import { convertToServerTime } from '../../domain/serverClock';
import type { Formatter } from '../../hooks/useFormat';
import type { Operation, OperationOf } from '../../services/sync/operations';
import { getOperationTime } from '../../services/sync/operationTime';

type Figure = { label: string; value: string };

export type OperationDescription = {
  title: string;
  occurredAt: string;
  /** The figures that identify the operation in the list. */
  keyFigures: Figure[];
  /** Everything that someone needs to enter the operation by hand. */
  allFigures: Figure[];
};

function formatTimestamp(instant: string, format: Formatter): string {
  return `${format.formatDate(instant, 'medium')} ${format.formatTime(instant)}`;
}

function describeClose(
  operation: OperationOf<'close'>,
  t: TFunction,
  format: Formatter,
): OperationDescription {
  const { request, totals, clockInAt } = operation;
  const createFigure = (label: string, amount: number | string, signed = false): Figure => ({
    label,
    value: format.formatAmount(amount, { currency: true, signed }),
  });
  const countedCash = createFigure(t('common.figures.countedCash'), totals.countedCashCents);
  const { openingFloatCents, differenceCents } = totals;
  const hasFloat = openingFloatCents !== null;
  const openingFloat = hasFloat
    ? [createFigure(t('common.figures.openingFloat'), openingFloatCents)]
    : [];
  const difference = hasFloat
    ? [createFigure(t('sync.provisionalDifference'), differenceCents, true)]
    : [];
  const banknotes = request.banknotes
    .filter(({ quantity }) => quantity > 0)
    .map(({ denomination, quantity }) =>
      createFigure(`${quantity} × ${denomination}`, denomination * quantity * 100),
    );
  return {
    title: t('sync.kinds.close'),
    occurredAt: getOperationTime(operation),
    keyFigures: [countedCash, ...difference],
    allFigures: [
      { label: t('sync.shareText.clockIn'), value: formatTimestamp(clockInAt, format) },
      { label: t('common.figures.hours'), value: format.formatHours(totals.hoursHundredths) },
      ...openingFloat,
      createFigure(t('common.figures.commission'), request.commission_srd),
      createFigure(t('common.figures.balance'), request.balance_srd),
      ...banknotes,
      createFigure(t('common.figures.coins'), request.coins_srd ?? 0),
      countedCash,
      ...difference,
    ],
  };
}

export function describeOperation(
  operation: Operation,
  t: TFunction,
  format: Formatter,
): OperationDescription {
  if (operation.kind === 'close') return describeClose(operation, t, format);
  const { kind, request } = operation;
  const title = t(`sync.kinds.${kind}`);
  if (kind === 'clock_in') {
    return { title, occurredAt: getOperationTime(operation), keyFigures: [], allFigures: [] };
  }

  const value = format.formatAmount(request.amount_srd, { currency: true });
  if (kind === 'cash_movement') {
    const figures = [{ label: t(`common.movementTypes.${request.movement_type}`), value }];
    return {
      title,
      occurredAt: getOperationTime(operation),
      keyFigures: figures,
      allFigures: figures,
    };
  }

  const keyFigures = [{ label: t(`common.expenseCategories.${request.category}`), value }];
  const allFigures = [
    ...keyFigures,
    { label: t('common.fields.date'), value: format.formatDate(request.date, 'medium') },
  ];
  if (request.paid_from_till && request.paid_at) {
    const label = t('common.movementTypes.expense');
    allFigures.push({ label, value: formatTimestamp(getOperationTime(operation), format) });
  }
  return { title, occurredAt: convertToServerTime(operation.createdAt), keyFigures, allFigures };
}

export function formatOperationAsText(
  operation: Operation,
  senderName: string,
  t: TFunction,
  format: Formatter,
): string {
  const { title, occurredAt, allFigures } = describeOperation(operation, t, format);
  const note = operation.kind === 'clock_in' ? null : operation.request.note;
  return [
    t('sync.shareText.heading', { kind: title }),
    `${senderName} · ${operation.shopName}`,
    formatTimestamp(occurredAt, format),
    ...allFigures.map(({ label, value }) => `${label}: ${value}`),
    ...(note ? [`${t('sync.shareText.note')}: ${note}`] : []),
  ].join('\n');
}
