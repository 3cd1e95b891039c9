import { screen, userEvent } from '@testing-library/react-native';

import { en } from '../../../src/locales/en';
import { buildBusiness, buildMe, fillField, pressButton } from '../../support';
import { renderApp } from '../../support/renderApp';

const newUser = buildMe('owner', { member: null, business: null, shops: [] });

async function submitNames(businessName: string, shopName: string): Promise<void> {
  await fillField('Business name', businessName);
  await fillField('First shop', shopName);
  await pressButton('Create business');
}

describe('Create Business', () => {
  it('creates the business and opens the Dashboard', async () => {
    const { api } = await renderApp({ me: newUser });
    api.respond('createBusiness', () => {
      api.setAccount(buildMe('owner', { email: newUser.email }));
      return buildBusiness();
    });
    await submitNames(' Palm Retail ', 'Centrum');
    await screen.findByRole('tab', { name: 'Dashboard' });
    expect(api.getRequests('createBusiness').map(({ body }) => body)).toEqual([
      { name: 'Palm Retail', shop_name: 'Centrum' },
    ]);
  });

  it('sends the owner’s name when it is filled in', async () => {
    const { api } = await renderApp({ me: newUser });
    api.respond('createBusiness', buildBusiness());
    await fillField('Your name (optional)', ' Anand ');
    await submitNames('Palm Retail', 'Centrum');
    expect(api.getRequests('createBusiness')[0].body.display_name).toBe('Anand');
  });

  it('explains a blank and an overlong name', async () => {
    await renderApp({ me: newUser });
    await submitNames(' ', 'x'.repeat(61));
    expect(await screen.findByText(en.common.validation.required)).toBeOnTheScreen();
    expect(screen.getByText(en.common.validation.name_too_long)).toBeOnTheScreen();
  });

  it('says so when there is no invite', async () => {
    await renderApp({ me: newUser });
    await pressButton('Check for an invite');
    expect(await screen.findByText(en.auth.createBusiness.noInvite)).toBeOnTheScreen();
  });

  it('opens the employee tabs when the check finds an invite', async () => {
    const { api } = await renderApp({ me: newUser });
    const checkButton = await screen.findByRole('button', { name: 'Check for an invite' });
    api.setAccount(buildMe('employee', { email: newUser.email }));
    await userEvent.press(checkButton);
    expect(await screen.findByRole('tab', { name: 'History' })).toBeOnTheScreen();
  });
});
