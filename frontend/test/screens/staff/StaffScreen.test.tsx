import { fireEvent, screen } from '@testing-library/react-native';

import { StaffScreen } from '../../../src/screens/admin/staff/StaffScreen';
import type { Role } from '../../../src/services/api';
import {
  buildMe,
  buildMember,
  buildPage,
  buildShop,
  FakeApiServer,
  fillField,
  pressButton,
  renderScreen,
  selectOption,
} from '../../support';

const members = [
  ...['Zoë Pinas', 'Ravi Kalloe', 'Mila Soerdjan'].map((name) =>
    buildMember({ id: name, display_name: name }),
  ),
  buildMember({ id: 'm4', display_name: 'Denise Wong', role: 'manager' }),
  buildMember({ id: 'm5', display_name: 'Jerrel Amoksi', status: 'invited' }),
  buildMember({ id: 'm6', display_name: 'Kevin Linger', status: 'deactivated' }),
];

async function renderStaff(role: Role = 'owner') {
  const api = new FakeApiServer();
  api.respond('listMembers', buildPage(members));
  const phone = await renderScreen(StaffScreen, { api, me: buildMe(role) });
  await screen.findByText('Ravi Kalloe');
  return phone;
}

it('finds a name without its accent or capital', async () => {
  await renderStaff();

  await fillField('Search by name or e-mail', 'zoe ');

  expect(screen.getByText('Zoë Pinas')).toBeOnTheScreen();
  expect(screen.queryByText('Ravi Kalloe')).toBeNull();
});

it('lists deactivated members on request', async () => {
  await renderStaff();
  expect(screen.queryByText('Kevin Linger')).toBeNull();

  await pressButton('Deactivated (1)');

  expect(screen.getByText('Kevin Linger')).toBeOnTheScreen();
});

it('resends an invite', async () => {
  const { api } = await renderStaff();
  api.respond('resendInvite', undefined);

  await pressButton(/^Resend the invite to/);

  await screen.findByText(/^Invite sent to/);
  expect(api.getRequests('resendInvite')[0]?.path).toEqual({ member_id: 'm5' });
});

it('does not let a manager open another manager', async () => {
  await renderStaff('manager');

  expect(screen.queryByRole('button', { name: /Denise Wong/ })).toBeNull();
});

it('does not offer a manager to add a shop', async () => {
  await renderStaff('manager');

  await selectOption('Shops');

  await screen.findByRole('button', { name: /^Centrum/ });
  expect(screen.queryByRole('button', { name: 'Add shop' })).toBeNull();
});

it('deactivates a shop', async () => {
  const { api } = await renderStaff();
  api.respond('updateShop', buildShop());

  await selectOption('Shops');
  await pressButton(/^Centrum/);
  fireEvent.press(await screen.findByRole('switch'));
  await pressButton('Save');

  await screen.findByText('Centrum saved');
  expect(api.getRequests('updateShop')[0]?.body).toEqual({ name: 'Centrum', active: false });
});
