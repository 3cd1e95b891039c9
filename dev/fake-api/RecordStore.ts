import { randomUUID } from 'node:crypto';

import { parseDecimal, serializeDecimal } from '../../frontend/src/domain/money';
import { calculateShiftTotals } from '../../frontend/src/domain/shiftTotals';
import type {
  CashMovementResponse,
  CloseShiftRequest,
  ExpenseResponse,
  MeResponse,
  ShiftDetailResponse,
} from '../../frontend/src/services/api';
import { buildCashMovement, buildExpense, buildOpenShift, buildPage } from './builders';
import { FakeApiError } from './faults';
import type { Handlers } from './routes';

function findRecord<Item>(records: Item[], predicate: (record: Item) => boolean): Item {
  const record = records.find(predicate);
  if (!record) throw new FakeApiError(404, 'not_found');
  return record;
}

/** Returns the record with `clientId`, and stores the result of `build` if there is none. */
function storeOnce<Item extends { client_id: string }>(
  records: Item[],
  clientId: string,
  build: () => Item,
): Item {
  if (!records.some((record) => record.client_id === clientId)) records.unshift(build());
  return findRecord(records, (record) => record.client_id === clientId);
}

function applyClose(shift: ShiftDetailResponse, body: CloseShiftRequest): void {
  const countedAt = body.clock_out_at ?? new Date().toISOString();
  const clockOutAt = shift.clock_out_at ?? countedAt;
  const totals = calculateShiftTotals({
    openingFloatCents: parseDecimal(shift.opening_float_srd),
    balanceCents: parseDecimal(body.balance_srd),
    banknotes: body.banknotes,
    coinsCents: parseDecimal(body.coins_srd ?? '0'),
    durationMs: Date.parse(clockOutAt) - Date.parse(shift.clock_in_at),
    wageCents: parseDecimal(shift.wage_at_shift_srd),
    toleranceCents: 2500,
  });
  Object.assign(shift, {
    status: totals.status,
    has_discrepancy: totals.status === 'flagged',
    clock_out_at: clockOutAt,
    counted_at: countedAt,
    tolerance_srd: '25.00',
    commission_srd: body.commission_srd,
    adjusted_commission_srd: body.commission_srd,
    balance_srd: body.balance_srd,
    sheet_photo_id: body.sheet_photo_id,
    note: body.note ?? null,
    expected_cash_srd: serializeDecimal(totals.expectedCashCents),
    counted_cash_srd: serializeDecimal(totals.countedCashCents),
    difference_srd: serializeDecimal(totals.differenceCents),
    adjusted_difference_srd: serializeDecimal(totals.differenceCents),
    hours: serializeDecimal(totals.hoursHundredths),
    adjusted_hours: serializeDecimal(totals.hoursHundredths),
    labor_cost_srd: serializeDecimal(totals.laborCostCents),
    adjusted_labor_cost_srd: serializeDecimal(totals.laborCostCents),
  } satisfies Partial<ShiftDetailResponse>);
}

/** What the device queue sends, newest first, once per client id. Lists ignore their filters. */
export class RecordStore {
  shifts: ShiftDetailResponse[] = [];
  expenses: ExpenseResponse[] = [];
  cashMovements: CashMovementResponse[] = [];
  photos: { client_id: string; photo_id: string }[] = [];

  private readonly closeClientIds = new Set<string>();

  findOpenShift(caller: MeResponse | undefined): ShiftDetailResponse | undefined {
    const memberId = caller?.member?.id;
    return this.shifts.find((shift) => shift.member_id === memberId && shift.status === 'open');
  }

  readonly handlers: Handlers = {
    uploadPhoto: ({ body: { client_id } }) =>
      storeOnce(this.photos, client_id, () => ({ client_id, photo_id: randomUUID() })),

    clockIn: ({ body, caller }) =>
      storeOnce(this.shifts, body.client_id, () => {
        if (this.findOpenShift(caller)) throw new FakeApiError(409, 'open_shift_exists');
        return buildOpenShift({
          ...body,
          clock_in_at: body.clock_in_at ?? new Date().toISOString(),
          shop_name: findRecord(caller?.shops ?? [], ({ id }) => id === body.shop_id).name,
          member_id: caller?.member?.id,
        });
      }),

    closeShift: ({ body }) => {
      const shift = findRecord(this.shifts, ({ client_id }) => client_id === body.shift_client_id);
      if (this.closeClientIds.has(body.client_id)) return shift;
      if (shift.counted_at) throw new FakeApiError(409, 'shift_already_closed');
      this.closeClientIds.add(body.client_id);
      applyClose(shift, body);
      return shift;
    },

    createExpense: ({ body, caller }) =>
      storeOnce(this.expenses, body.client_id, () =>
        buildExpense({ ...body, created_by: caller?.member?.id }),
      ),

    createCashMovement: ({ body, caller }) =>
      storeOnce(this.cashMovements, body.client_id, () =>
        buildCashMovement({
          ...body,
          occurred_at: body.occurred_at ?? new Date().toISOString(),
          created_by: caller?.member?.id,
        }),
      ),

    listShifts: () => buildPage(this.shifts),
    getShift: ({ path }) => findRecord(this.shifts, ({ id }) => id === path.shift_id),

    listExpenses: () => {
      const totalCents = this.expenses
        .filter(({ voided }) => !voided)
        .reduce((cents, { amount_srd }) => cents + parseDecimal(amount_srd), 0);
      return { ...buildPage(this.expenses), total_srd: serializeDecimal(totalCents) };
    },
    getExpense: ({ path }) => ({
      audit_entries: [],
      ...findRecord(this.expenses, ({ id }) => id === path.expense_id),
    }),

    listCashMovements: () => buildPage(this.cashMovements),
    getCashMovement: ({ path }) =>
      findRecord(this.cashMovements, ({ id }) => id === path.movement_id),
  };
}
