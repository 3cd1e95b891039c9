import { act, screen, waitFor } from '@testing-library/react-native';

import { en } from '../../../src/locales/en';
import { SettingsScreen } from '../../../src/screens/settings/SettingsScreen';
import { loadPreferences } from '../../../src/services/preferences';
import { createClockInOperation } from '../../../src/services/sync/createOperation';
import {
  buildBusiness,
  buildMe,
  buildShop,
  FakeApiError,
  fillField,
  pressButton,
  renderScreen,
  selectOption,
} from '../../support';

async function renderWithQueuedClockIn(): Promise<void> {
  const phone = await renderScreen(SettingsScreen);
  await phone.setOnline(false);
  await act(() => phone.getAccount().queue.enqueueOperation(createClockInOperation(buildShop())));
}

describe('preferences', () => {
  it('applies the picked language', async () => {
    await renderScreen(SettingsScreen);
    await selectOption('Nederlands');
    expect(await screen.findByRole('heading', { name: 'Instellingen' })).toBeOnTheScreen();
  });

  it('stores the picked appearance', async () => {
    await renderScreen(SettingsScreen);
    await selectOption('Dark');
    expect(await loadPreferences()).toMatchObject({ appearance: 'dark' });
  });
});

describe('roles', () => {
  it.each([
    ['owner', true, true],
    ['manager', false, true],
    ['employee', false, false],
  ] as const)('offers the role %s tolerance=%s and auditLog=%s', async (role, ...expected) => {
    await renderScreen(SettingsScreen, { me: buildMe(role) });
    const rows = [/Tolerance/, /Audit log/].map((name) => screen.queryByRole('button', { name }));
    expect(rows.map(Boolean)).toEqual(expected);
  });

  it('saves a tolerance typed with a decimal comma', async () => {
    const { api } = await renderScreen(SettingsScreen, { me: buildMe('owner') });
    api.respond('updateBusiness', buildBusiness());
    await pressButton(/Tolerance/);
    await fillField('Tolerance', '30,5');
    await pressButton('Save');
    await screen.findByText(en.settings.business.saved);
    expect(api.getRequests('updateBusiness')[0]?.body.tolerance_srd).toBe('30.50');
  });
});

describe('sign-out', () => {
  it('deletes the token', async () => {
    const { adapters } = await renderScreen(SettingsScreen);
    await pressButton('Sign out');
    await waitFor(async () => expect(await adapters.tokenStore.getToken()).toBeNull());
  });

  it('warns about queued work first', async () => {
    await renderWithQueuedClockIn();
    await pressButton('Sign out');
    expect(screen.getByText(/1 item has not been sent yet/)).toBeOnTheScreen();
  });
});

describe('leaving the business', () => {
  it('signs out after the confirmation', async () => {
    const { api, adapters } = await renderScreen(SettingsScreen);
    api.respond('leaveBusiness', () => undefined);
    await pressButton('Leave business');
    await pressButton('Leave');
    await screen.findByText(/You have left/);
    expect(await adapters.tokenStore.getToken()).toBeNull();
  });

  it('explains why the last owner cannot leave', async () => {
    const { api } = await renderScreen(SettingsScreen, { me: buildMe('owner') });
    api.failNext('leaveBusiness', new FakeApiError(422, 'last_owner_required'));
    await pressButton('Leave business');
    await pressButton('Leave');
    expect(await screen.findByText(en.errors.last_owner_required)).toBeOnTheScreen();
  });

  it('is refused while work is queued', async () => {
    await renderWithQueuedClockIn();
    await pressButton('Leave business');
    expect(await screen.findByText(en.settings.leave.hasUnsentWork)).toBeOnTheScreen();
  });
});
