import type { ParseKeys } from 'i18next';

import type { Entity } from '../../../services/api';

export type ValueFormat =
  | 'text'
  | 'amount'
  | 'signedAmount'
  | 'hours'
  | 'signedHours'
  | 'date'
  | 'time'
  | 'boolean'
  | 'photo'
  | 'shop'
  | 'roles'
  | 'shiftStatuses'
  | 'expenseCategories'
  | 'movementTypes'
  | 'adjustmentTypes';

interface AuditField {
  name: string;
  label: ParseKeys;
  format: ValueFormat;
  /** `added`: shown without its previous value, which is always empty. `always`: also if unchanged. */
  display?: 'added' | 'always';
}

const VOID_REASON_FIELD: AuditField = {
  name: 'void_reason',
  label: 'common.fields.reason',
  format: 'text',
  display: 'added',
};

/** The snapshot fields that identify a record to the reader. */
export const SUBJECT_FIELDS: Record<Entity, Record<string, ValueFormat>> = {
  business: { name: 'text' },
  shop: { name: 'text' },
  member: { display_name: 'text' },
  shift: { member_name: 'text', shop_id: 'shop', work_date: 'date' },
  expense: { note: 'text', category: 'expenseCategories', amount_srd: 'amount', shop_id: 'shop' },
  cash_movement: { movement_type: 'movementTypes', amount_srd: 'amount', shop_id: 'shop' },
  correction_request: {
    adjustment_type: 'adjustmentTypes',
    amount_srd: 'signedAmount',
    hours: 'signedHours',
    shop_id: 'shop',
  },
};

/** The snapshot fields whose change is listed. The event's name covers `voided`, `active` and a member's `status`. */
export const CHANGE_FIELDS: Record<Entity, AuditField[]> = {
  business: [
    { name: 'name', label: 'common.fields.name', format: 'text' },
    { name: 'tolerance_srd', label: 'common.figures.tolerance', format: 'amount' },
  ],
  shop: [{ name: 'name', label: 'common.fields.name', format: 'text' }],
  member: [
    { name: 'display_name', label: 'common.fields.name', format: 'text' },
    { name: 'email', label: 'common.fields.email', format: 'text' },
    { name: 'role', label: 'common.fields.role', format: 'roles' },
    { name: 'hourly_wage_srd', label: 'common.figures.hourlyWage', format: 'amount' },
    { name: 'shop_ids', label: 'audit.fields.shops', format: 'shop' },
  ],
  shift: [
    { name: 'status', label: 'common.fields.status', format: 'shiftStatuses' },
    { name: 'clock_out_at', label: 'audit.fields.clockOut', format: 'time', display: 'added' },
    { name: 'adjusted_difference_srd', label: 'common.figures.difference', format: 'signedAmount' },
    { name: 'adjusted_commission_srd', label: 'common.figures.commission', format: 'amount' },
    { name: 'adjusted_hours', label: 'common.figures.hours', format: 'hours' },
  ],
  expense: [
    { name: 'amount_srd', label: 'common.fields.amount', format: 'amount' },
    { name: 'category', label: 'common.fields.category', format: 'expenseCategories' },
    { name: 'date', label: 'common.fields.date', format: 'date' },
    { name: 'shop_id', label: 'common.fields.shop', format: 'shop' },
    { name: 'note', label: 'audit.fields.note', format: 'text' },
    { name: 'paid_from_till', label: 'expenses.paidFromTill', format: 'boolean' },
    { name: 'paid_at', label: 'audit.fields.paidAt', format: 'time' },
    { name: 'receipt_photo_id', label: 'expenses.receipt', format: 'photo' },
    VOID_REASON_FIELD,
  ],
  cash_movement: [
    { name: 'occurred_at', label: 'common.fields.time', format: 'time', display: 'always' },
    VOID_REASON_FIELD,
  ],
  correction_request: [
    { name: 'reason', label: 'audit.fields.requestReason', format: 'text', display: 'always' },
    { name: 'rejection_reason', label: 'common.fields.reason', format: 'text', display: 'added' },
  ],
};
