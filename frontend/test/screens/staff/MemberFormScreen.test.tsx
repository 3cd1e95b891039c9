import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MemberFormScreen } from '../../../src/screens/admin/staff/MemberFormScreen';
import type { MemberResponse, Role } from '../../../src/services/api';
import {
  buildMe,
  buildMember,
  buildPage,
  FakeApiError,
  FakeApiServer,
  fillField,
  pressButton,
  renderScreen,
  SHOP_ID,
} from '../../support';

const ravi = buildMember({ id: 'm2', display_name: 'Ravi Kalloe', email: 'ravi@example.com' });

async function renderForm(role: Role, member?: MemberResponse) {
  const api = new FakeApiServer();
  api.respond('listMembers', buildPage(member ? [member] : []));
  api.respond('inviteMember', ravi);
  api.respond('updateMember', ravi);
  const params = { memberId: member?.id };
  const phone = await renderScreen(MemberFormScreen, { api, me: buildMe(role), params });
  await screen.findByLabelText('Name');
  return phone;
}

async function fillInvite() {
  await fillField('Name', ' Ravi Kalloe ');
  await fillField('E-mail address', ' Ravi@Example.com');
  await fillField('Hourly wage', '52,5');
}

it('invites with input as people type it', async () => {
  const { api, hasGoneBack } = await renderForm('owner');

  await fillInvite();
  await pressButton('Send invite');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(api.getRequests('inviteMember')[0]?.body).toEqual({
    display_name: 'Ravi Kalloe',
    email: 'ravi@example.com',
    role: 'employee',
    hourly_wage_srd: '52.50',
    shop_ids: [SHOP_ID],
    language: 'en',
  });
});

it('requires a shop for an employee', async () => {
  await renderForm('owner');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Centrum' }));
  await pressButton('Send invite');

  expect(await screen.findByText('Choose at least one shop.')).toBeOnTheScreen();
});

it('keeps the input when the invite is refused', async () => {
  const { api } = await renderForm('owner');
  api.failNext('inviteMember', new FakeApiError(409, 'member_exists'));

  await fillInvite();
  await pressButton('Send invite');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(/Ravi Kalloe/);
});

it('sends only the edited field', async () => {
  const { api, hasGoneBack } = await renderForm('owner', ravi);

  await fillField('Hourly wage', '60');
  await pressButton('Save');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(api.getRequests('updateMember')[0]?.body).toEqual({
    hourly_wage_srd: '60.00',
    language: 'en',
  });
});

it('offers a manager no role choice', async () => {
  await renderForm('manager');

  expect(screen.queryByRole('radio', { name: 'Owner' })).toBeNull();
});

it('does not let a manager change a wage', async () => {
  await renderForm('manager', ravi);

  expect(screen.getByText('SRD 50.00')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Hourly wage')).not.toBeOnTheScreen();
});

it('does not let an owner deactivate themselves', async () => {
  await renderForm('owner', buildMe('owner').member ?? undefined);

  expect(screen.queryByRole('button', { name: 'Deactivate' })).toBeNull();
});

it.each([
  ['active', 'Deactivate', 'deactivated'],
  ['invited', 'Withdraw invite', 'deactivated'],
  ['deactivated', 'Reactivate', 'active'],
] as const)('changes a member with status %s through %s', async (status, action, expected) => {
  const { api, hasGoneBack } = await renderForm('owner', { ...ravi, status });

  await pressButton(action);
  await screen.findByText(/Ravi Kalloe\?$/);
  await pressButton(action);

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(api.getRequests('updateMember')[0]?.body).toMatchObject({ status: expected });
});
