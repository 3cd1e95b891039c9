import type { TFunction } from 'i18next';

import type { Formatter } from '../../../hooks/useFormat';
import type { AuditEntryResponse, ShopResponse } from '../../../services/api';
import { getAuditEvent } from './auditEvents';
import { CHANGE_FIELDS, SUBJECT_FIELDS, type ValueFormat } from './auditFields';

type SnapshotValue = AuditEntryResponse['after'][string] | undefined;

export interface DescriptionContext {
  t: TFunction;
  formatter: Formatter;
  shops: readonly ShopResponse[];
}

export interface FieldChange {
  label: string;
  /** Null when only the new value is of interest. */
  before: string | null;
  after: string;
}

interface AuditDescription {
  title: string;
  subject: string;
  changes: FieldChange[];
}

function formatText(text: string, format: ValueFormat, context: DescriptionContext): string {
  const { t, formatter, shops } = context;
  switch (format) {
    case 'text':
      return text;
    case 'amount':
    case 'signedAmount':
      return formatter.formatAmount(text, { currency: true, signed: format === 'signedAmount' });
    case 'hours':
    case 'signedHours':
      return formatter.formatHours(text, { signed: format === 'signedHours' });
    case 'date':
      return formatter.formatDate(text, 'medium');
    case 'time':
      return `${formatter.formatDate(text, 'medium')} ${formatter.formatTime(text)}`;
    case 'boolean':
      return t(text === 'true' ? 'audit.values.yes' : 'audit.values.no');
    case 'photo':
      return t('audit.values.photo');
    case 'shop':
      return shops.find(({ id }) => id === text)?.name ?? t('audit.values.otherShop');
    default:
      return t(`common.${format}.${text}`, { defaultValue: text });
  }
}

/** Returns '' for an empty value. */
function formatValue(
  value: SnapshotValue,
  format: ValueFormat,
  context: DescriptionContext,
): string {
  // For a manager, the server clears the id of a shop outside their assignment.
  if (format === 'shop' && value === null) return context.t('audit.values.otherShop');
  return [value ?? []]
    .flat()
    .map((item) => formatText(String(item), format, context))
    .join(', ');
}

function isSameValue(first: SnapshotValue, second: SnapshotValue): boolean {
  const serializeValue = (value: SnapshotValue): string =>
    JSON.stringify([value ?? []].flat().sort());
  return serializeValue(first) === serializeValue(second);
}

function listChanges(entry: AuditEntryResponse, context: DescriptionContext): FieldChange[] {
  const { t } = context;
  const { entity, before, after } = entry;
  return CHANGE_FIELDS[entity]
    .filter(
      ({ name, display }) => display === 'always' || !isSameValue(before?.[name], after[name]),
    )
    .filter(({ name }) => before !== null || !(name in SUBJECT_FIELDS[entity]))
    .map(({ name, label, format, display }) => {
      const isPhotoReplaced = format === 'photo' && before?.[name] && after[name];
      const describeValue = (value: SnapshotValue): string =>
        formatValue(value, format, context) || t('audit.values.none');
      return {
        label: t(label),
        before: before && !display ? describeValue(before[name]) : null,
        after: isPhotoReplaced ? t('audit.values.newPhoto') : describeValue(after[name]),
      };
    });
}

/** Translates an entry's snapshots into the user's words. */
export function describeAuditEntry(
  entry: AuditEntryResponse,
  context: DescriptionContext,
): AuditDescription {
  return {
    title: context.t(`audit.events.${getAuditEvent(entry)}`),
    subject: Object.entries(SUBJECT_FIELDS[entry.entity])
      .map(([name, format]) => formatValue(entry.after[name], format, context))
      .filter(Boolean)
      .join(' · '),
    changes: listChanges(entry, context),
  };
}
