import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { getMeOptions, getShiftOptions } from '../../src/services/api';
import { setApiUrl } from '../../src/services/api/httpClient';
import type { Account } from '../../src/services/auth/Account';
import { AuthService } from '../../src/services/auth/AuthService';
import type { NewOperation } from '../../src/services/sync/operations';
import {
  buildMe,
  buildMember,
  buildOpenShift,
  FakeApiError,
  FakeWebSocket,
} from '../../../dev/fake-api';
import { API_URL, createPhone, type Phone } from '../support/phone';
import { buildClose, buildQueuedExpense } from './fixtures';

const ME = buildMe();
const COLLEAGUE = buildMe('employee', { email: 'colleague@example.com', member: buildMember() });
const FORBIDDEN = new FakeApiError(403, 'forbidden');
const DRAFT = { name: 'close-shift', version: 1, schema: z.object({ balance: z.string() }) };

let phone: Phone;
let auth: AuthService;

function getAccount(): Account {
  return auth.state.getValue()!.account!;
}

function getCachedMe() {
  return getAccount().queryClient.getQueryData(getMeOptions().queryKey);
}

async function signIn(me = ME): Promise<void> {
  await auth.signIn(me.email, phone.api.setAccount(me));
  await waitFor(() => expect(getCachedMe()).toBeDefined());
  await getAccount().queue.sync();
}

async function enqueueOffline(...operations: NewOperation[]): Promise<void> {
  phone.api.setReachable(false);
  for (const operation of operations) await getAccount().queue.enqueueOperation(operation);
  await getAccount().queue.sync();
  phone.api.setReachable(true);
}

async function enqueueOfflineClose(): Promise<void> {
  const shift = buildOpenShift();
  phone.api.shifts = [shift];
  await enqueueOffline(buildClose(shift.client_id, await phone.adapters.photoStore.savePhoto()));
}

async function waitForSignOut(signOutReason: string): Promise<void> {
  await waitFor(() => expect(auth.state.getValue()).toEqual({ account: null, signOutReason }));
}

beforeEach(async () => {
  phone = await createPhone({ me: null });
  setApiUrl(API_URL);
  auth = new AuthService(AsyncStorage, phone.adapters);
  await signIn();
});

afterEach(() => auth.signOut());

describe('sign-out', () => {
  it('empties the cache in memory', async () => {
    const { queryClient } = getAccount();
    await auth.signOut();
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  it('shows and sends nothing of the previous account', async () => {
    await enqueueOfflineClose();
    await getAccount().drafts.saveDraft(DRAFT, { balance: '2000' });
    await auth.signOut();
    await signIn(COLLEAGUE);

    expect(getAccount().queue.contents.getValue().operations).toEqual([]);
    expect(await getAccount().drafts.loadDraft(DRAFT)).toBeNull();
    expect(phone.api.photos).toEqual([]);
  });

  it('sends the queue when its account returns, however the address is typed', async () => {
    await enqueueOfflineClose();
    await auth.signOut();
    await auth.signIn(' Employee@Example.com ', phone.api.setAccount(ME));
    await waitFor(() => expect(phone.api.shifts[0].status).toBe('closed'));
  });

  it('keeps drafts', async () => {
    await getAccount().drafts.saveDraft(DRAFT, { balance: '2000' });
    await auth.signOut();
    await signIn();
    expect(await getAccount().drafts.loadDraft(DRAFT)).toEqual({ balance: '2000' });
  });

  it('deletes the token, the cached server data and the reminder', async () => {
    const { tokenStore, reminderScheduler } = phone.adapters;
    await getAccount().persistence.saveCache();
    await reminderScheduler.scheduleReminder({
      date: new Date(),
      title: '',
      body: '',
      channelName: '',
    });
    await auth.signOut();

    expect(await tokenStore.getToken()).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual(['kasklaar:preferences']);
    expect(reminderScheduler.reminder).toBeNull();
  });

  it('revokes the token on the server', async () => {
    await auth.signOut();
    expect(phone.api.getRequests('signOut')).toMatchObject([{ caller: { email: ME.email } }]);
  });
});

describe('lost access', () => {
  it('keeps the queue through a 401, and sends it after the next sign-in', async () => {
    phone.api.failNext('createExpense', new FakeApiError(401, 'invalid_token'));
    await getAccount().queue.enqueueOperation(buildQueuedExpense());
    await waitForSignOut('session_expired');

    await signIn();
    expect(phone.api.expenses).toHaveLength(1);
  });

  it('sends the queued photo and close before a 403 drops the token', async () => {
    await enqueueOfflineClose();
    phone.api.failNext('getMe', FORBIDDEN);
    await getAccount().queryClient.refetchQueries();
    await waitForSignOut('access_revoked');

    const operationIds = phone.api.getRequests().map(({ operationId }) => operationId);
    expect(operationIds.slice(-3)).toEqual(['uploadPhoto', 'closeShift', 'signOut']);
  });

  it('does not sign out again for queued expenses that were refused with 403', async () => {
    await enqueueOffline(buildQueuedExpense(), buildQueuedExpense());
    phone.api.respond('createExpense', () => Promise.reject(FORBIDDEN));
    void getAccount().queue.sync();
    await waitForSignOut('access_revoked');

    await signIn();
    expect(getAccount().queue.contents.getValue().operations).toMatchObject([
      { status: 'failed', lastError: 'forbidden' },
      { status: 'failed', lastError: 'forbidden' },
    ]);
  });

  it('keeps the session when a change of role explains the 403', async () => {
    phone.api.setAccount({ ...ME, member: { ...ME.member!, role: 'manager' } });
    phone.api.failNext('createExpense', FORBIDDEN);
    await getAccount().queue.enqueueOperation(buildQueuedExpense());

    await waitFor(() => expect(getCachedMe()?.member?.role).toBe('manager'));
    await getAccount().queue.sync();
    expect(auth.state.getValue()?.account).not.toBeNull();
  });

  it('drops cached records when the member loses a shop', async () => {
    const { queryClient } = getAccount();
    const shift = buildOpenShift();
    const { queryKey } = getShiftOptions({ path: { shift_id: shift.id } });
    queryClient.setQueryData(queryKey, shift);
    phone.api.setAccount({ ...ME, member: { ...ME.member!, shop_ids: [] } });

    await queryClient.refetchQueries({ queryKey: getMeOptions().queryKey });
    expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  });

  it('signs out when the socket closes and the member turns out to be deactivated', async () => {
    await waitFor(() => expect(FakeWebSocket.instances).toHaveLength(1));
    phone.api.setAccount({ ...ME, member: null, business: null });
    FakeWebSocket.getLatest().dropConnection(4403);
    await waitForSignOut('access_revoked');
  });

  it('keeps an account that never had a membership signed in', async () => {
    await auth.signOut();
    await signIn({ ...ME, member: null, business: null });
    expect(getCachedMe()?.member).toBeNull();
  });

  it('ignores a 401 for the token of an earlier session', async () => {
    let rejectRequest = (_error: unknown) => {};
    phone.api.respond('createExpense', () => new Promise((_, reject) => (rejectRequest = reject)));
    const { queue } = getAccount();
    await queue.enqueueOperation(buildQueuedExpense());
    await waitFor(() => expect(phone.api.getRequests('createExpense')).toHaveLength(1));
    await auth.signOut();
    await signIn(COLLEAGUE);

    rejectRequest(new FakeApiError(401, 'invalid_token'));
    await queue.sync();
    expect(getAccount().credentials.email).toBe(COLLEAGUE.email);
  });
});

describe('replay triggers', () => {
  it('replays when the app returns to the foreground', async () => {
    focusManager.setFocused(false);
    await enqueueOffline(buildQueuedExpense());
    const sync = jest.spyOn(getAccount().queue, 'sync');
    focusManager.setFocused(true);
    expect(sync).toHaveBeenCalled();
  });

  it('sends a close that was refused as too long when a force-close event arrives', async () => {
    await enqueueOfflineClose();
    phone.api.respond('closeShift', () => Promise.reject(new FakeApiError(422, 'shift_too_long')));
    await getAccount().queue.sync();
    phone.api.respond('closeShift', phone.api.handlers.closeShift!);

    FakeWebSocket.getLatest().receiveMessage({ type: 'shift.force_closed' });
    await waitFor(() => expect(phone.api.shifts[0].counted_cash_srd).toBe('2510.00'));
  });
});

describe('drafts', () => {
  it('keeps and reports a draft of another format version', async () => {
    const { drafts, queue } = getAccount();
    await drafts.saveDraft({ ...DRAFT, version: 2 }, { balance: '2000' });

    expect(await drafts.loadDraft(DRAFT)).toBeNull();
    expect(queue.contents.getValue().unreadableEntries).toMatchObject([
      { text: '{"version":2,"value":{"balance":"2000"}}' },
    ]);
  });
});
