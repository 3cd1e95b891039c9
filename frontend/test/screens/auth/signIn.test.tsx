import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { en } from '../../../src/locales/en';
import {
  buildMe,
  FakeApiError,
  FakeApiServer,
  fillField,
  pressButton,
  VALID_CODE,
} from '../../support';
import type { Phone } from '../../support/phone';
import { renderApp } from '../../support/renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const employee = buildMe('employee');

async function requestCode(email = employee.email): Promise<void> {
  await fillField('E-mail address', email);
  await pressButton('Send code');
}

async function enterCode(code: string): Promise<void> {
  await fillField('Sign-in code', code);
}

async function openCodeScreen(me = employee): Promise<FakeApiServer> {
  const api = new FakeApiServer();
  api.setAccount(me);
  await renderApp({ me: null, api });
  await requestCode(me.email);
  await screen.findByLabelText('Sign-in code');
  return api;
}

describe('requesting a code', () => {
  it('sends the normalized address with the current language', async () => {
    const { api } = await renderApp({ me: null });
    await requestCode(' Asha@Example.com ');
    await screen.findByText('Check your e-mail');
    expect(api.getRequests('requestCode').map(({ body }) => body)).toEqual([
      { email: 'asha@example.com', language: 'en' },
    ]);
  });

  it('explains an invalid address', async () => {
    await renderApp({ me: null });
    await requestCode('asha@example');
    expect(await screen.findByText(en.common.validation.invalid_email)).toBeOnTheScreen();
  });

  it.each([
    ['a mail failure', new FakeApiError(503, 'mail_unavailable'), en.errors.mail_unavailable],
    ['an unreachable server', 'network_error' as const, en.errors.offline],
  ])('explains %s and keeps the address', async (_name, fault, message) => {
    const { api } = await renderApp({ me: null });
    api.failNext('requestCode', fault);
    await requestCode();
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(employee.email);
  });

  it('switches the language', async () => {
    await renderApp({ me: null });
    await pressButton('Nederlands');
    expect(await screen.findByRole('button', { name: 'Code versturen' })).toBeOnTheScreen();
  });
});

describe('starting the app again before the code is entered', () => {
  async function requestCodeOnNewPhone(): Promise<Phone> {
    const phone = await renderApp({ me: null });
    await requestCode();
    await screen.findByLabelText('Sign-in code');
    return phone;
  }

  async function restartApp(phone: Phone): Promise<void> {
    screen.unmount();
    await renderApp({ phone });
  }

  it('returns to the code of the same address', async () => {
    await restartApp(await requestCodeOnNewPhone());
    expect(await screen.findByText(`Enter the code sent to ${employee.email}`)).toBeOnTheScreen();
  });

  it('asks for the address once the code has expired', async () => {
    const phone = await requestCodeOnNewPhone();
    jest.setSystemTime(Date.now() + 10 * 60_000);
    await restartApp(phone);
    await screen.findByText('Send code');
    expect(screen.queryByLabelText('Sign-in code')).toBeNull();
  });

  it('asks for the address after the user went back to change it', async () => {
    const phone = await requestCodeOnNewPhone();
    await pressButton('Change e-mail address');
    await restartApp(phone);
    await screen.findByText('Send code');
    expect(screen.queryByLabelText('Sign-in code')).toBeNull();
  });
});

describe('entering the code', () => {
  it.each([
    ['employee', 'History'],
    ['manager', 'Dashboard'],
    ['owner', 'Dashboard'],
  ] as const)('opens the tabs of the role %s', async (role, tabName) => {
    await openCodeScreen(buildMe(role));
    await enterCode(VALID_CODE);
    expect(await screen.findByRole('tab', { name: tabName })).toBeOnTheScreen();
  });

  it('signs in with the code on the clipboard', async () => {
    jest.mocked(getStringAsync).mockResolvedValue(`Your code is ${VALID_CODE}.`);
    await openCodeScreen();
    await pressButton('Paste code');
    expect(await screen.findByRole('tab', { name: 'History' })).toBeOnTheScreen();
  });

  it('explains a wrong code', async () => {
    await openCodeScreen();
    await enterCode('000000');
    expect(await screen.findByText(en.errors.invalid_code)).toBeOnTheScreen();
  });

  it('explains a lockout', async () => {
    const api = await openCodeScreen();
    api.failNext('verifyCode', new FakeApiError(429, 'sign_in_locked'));
    await enterCode(VALID_CODE);
    expect(await screen.findByText(en.errors.sign_in_locked)).toBeOnTheScreen();
  });

  it('retries the same code after a network error', async () => {
    const api = await openCodeScreen();
    api.failNext('verifyCode', 'network_error');
    await enterCode(VALID_CODE);
    await pressButton('Try again');
    expect(await screen.findByRole('tab', { name: 'History' })).toBeOnTheScreen();
  });

  it('clears a wrong code when a new one is requested', async () => {
    await openCodeScreen();
    await enterCode('000000');
    await screen.findByText(en.errors.invalid_code);
    await pressButton('Send a new code');
    await screen.findByText(en.auth.verify.resent);
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('offers a retry when the account cannot be loaded', async () => {
    const api = await openCodeScreen();
    api.chooseFault = ({ operationId }) => (operationId === 'getMe' ? 'network_error' : undefined);
    await enterCode(VALID_CODE);
    await screen.findByText(en.auth.offlineTitle);
    api.setReachable(true);
    await pressButton('Try again');
    expect(await screen.findByRole('tab', { name: 'History' })).toBeOnTheScreen();
  });
});
