import { screen, waitFor } from '@testing-library/react-native';

import { AuditLogScreen } from '../../../src/screens/admin/audit/AuditLogScreen';
import type { AuditEntryResponse } from '../../../src/services/api';
import {
  buildAuditEntry,
  buildMe,
  buildMember,
  buildPage,
  FakeApiServer,
  pressButton,
  renderScreen,
  selectOption,
  SHOP_ID,
} from '../../support';

type Snapshot = AuditEntryResponse['after'];
type EntryKind = `${AuditEntryResponse['entity']} ${AuditEntryResponse['action']}`;

function renderLog(entries: AuditEntryResponse[], params?: { entityId: string }) {
  const api = new FakeApiServer();
  api.respond('listAuditEntries', buildPage(entries));
  api.respond('listMembers', buildPage([buildMember({ id: 'member-2', display_name: 'Carmen' })]));
  return renderScreen(AuditLogScreen, { api, me: buildMe('owner'), params });
}

function renderEntry(kind: EntryKind, before: Snapshot | null, after: Snapshot) {
  const [entity, action] = kind.split(' ') as [
    AuditEntryResponse['entity'],
    AuditEntryResponse['action'],
  ];
  return renderLog([buildAuditEntry({ entity, action, before, after })]);
}

describe('AuditLogScreen', () => {
  it.each<[EntryKind, Snapshot | null, Snapshot, string]>([
    ['business update', { name: 'A' }, { name: 'B' }, 'Business settings changed'],
    ['shop create', null, { active: true }, 'Shop added'],
    ['shop update', { active: true }, { active: true }, 'Shop changed'],
    ['shop update', { active: true }, { active: false }, 'Shop deactivated'],
    ['shop update', { active: false }, { active: true }, 'Shop reactivated'],
    ['member invite', null, { status: 'invited' }, 'Staff member invited'],
    ['member update', { status: 'active' }, { status: 'active' }, 'Staff details changed'],
    ['member update', { status: 'active' }, { status: 'deactivated' }, 'Staff member deactivated'],
    ['member update', { status: 'invited' }, { status: 'deactivated' }, 'Invite withdrawn'],
    ['member update', { status: 'deactivated' }, { status: 'active' }, 'Staff member reactivated'],
    ['member leave', { status: 'active' }, { status: 'deactivated' }, 'Left the business'],
    ['shift review', {}, {}, 'Shift reviewed'],
    ['shift force_close', {}, {}, 'Shift force-closed'],
    ['shift adjust', {}, {}, 'Shift adjusted'],
    ['expense update', {}, {}, 'Expense edited'],
    ['expense void', {}, {}, 'Expense voided'],
    ['cash_movement confirm', {}, {}, 'Cash movement confirmed'],
    ['cash_movement void', {}, {}, 'Cash movement voided'],
    ['correction_request approve', {}, {}, 'Correction request approved'],
    ['correction_request reject', {}, {}, 'Correction request rejected'],
  ])('names %s from %j to %j', async (kind, before, after, expectedTitle) => {
    await renderEntry(kind, before, after);
    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  it.each<[EntryKind, Snapshot | null, Snapshot, string]>([
    ['member update', { role: 'employee' }, { role: 'manager' }, 'Role: from Employee to Manager'],
    ['member update', { shop_ids: [] }, { shop_ids: [SHOP_ID] }, 'Shops: from None to Centrum'],
    ['member invite', null, { hourly_wage_srd: '50.00' }, 'Hourly wage: SRD 50.00'],
    [
      'shift adjust',
      { adjusted_hours: '8.00' },
      { adjusted_hours: '7.50' },
      'Hours: from 8.00 h to 7.50 h',
    ],
    [
      'shift force_close',
      { clock_out_at: null },
      { clock_out_at: '2027-01-05T01:00:00Z' },
      'Clock-out: 4 Jan 2027 22:00',
    ],
    [
      'expense update',
      { shop_id: null },
      { shop_id: SHOP_ID },
      'Shop: from Another shop to Centrum',
    ],
    [
      'expense update',
      { paid_from_till: false },
      { paid_from_till: true },
      'Paid from the till: from No to Yes',
    ],
    [
      'expense update',
      { receipt_photo_id: 'a' },
      { receipt_photo_id: 'b' },
      'Receipt photo: from Photo to New photo',
    ],
    [
      'expense void',
      { void_reason: null },
      { void_reason: 'Booked twice' },
      'Reason: Booked twice',
    ],
  ])('describes %s from %j to %j', async (kind, before, after, expectedChange) => {
    await renderEntry(kind, before, after);
    expect(await screen.findByLabelText(expectedChange)).toBeVisible();
  });

  it('leaves out unchanged fields', async () => {
    await renderLog([buildAuditEntry()]);
    await screen.findByText('Expense edited');
    expect(screen.queryByText('Category')).toBeNull();
  });

  it('filters by person and kind', async () => {
    const { api } = await renderLog([]);
    await pressButton('Person: Everyone');
    await selectOption('Carmen');
    await pressButton('Type: All types');
    await selectOption('Expenses');
    await waitFor(() =>
      expect(api.getRequests('listAuditEntries').at(-1)?.query).toEqual({
        member_id: 'member-2',
        entity: 'expense',
      }),
    );
  });

  it('filters by the record of the route', async () => {
    const { api } = await renderLog([], { entityId: 'expense-1' });
    await screen.findByText('You see the changes to one record.');
    expect(api.getRequests('listAuditEntries')[0].query).toEqual({ entity_id: 'expense-1' });
  });

  it('opens the expense of an entry', async () => {
    const { navigate } = await renderLog([buildAuditEntry()]);
    await pressButton(/Expense edited/);
    expect(navigate).toHaveBeenCalledWith('ExpenseDetail', { expenseId: 'expense-1' });
  });
});
