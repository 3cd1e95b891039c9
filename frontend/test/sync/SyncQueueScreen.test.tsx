import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SyncBanner } from '../../src/screens/sync/SyncBanner';
import { SyncQueueScreen } from '../../src/screens/sync/SyncQueueScreen';
import { useSyncToasts } from '../../src/screens/sync/useSyncToasts';
import { getAccountKey } from '../../src/services/storage';
import type { NewOperation } from '../../src/services/sync/operations';
import { advanceToSummary, createApi, renderCloseShift } from '../screens/employee/support';
import {
  buildOpenShift,
  FakeApiError,
  pressButton,
  renderAppHook,
  renderScreen,
  type RenderedPhone,
} from '../support';
import { renderApp } from '../support/renderApp';
import { buildClockIn, buildClose, buildQueuedExpense } from './fixtures';

async function enqueueOperation(phone: RenderedPhone, operation: NewOperation): Promise<void> {
  await act(() => phone.getAccount().queue.enqueueOperation(operation));
}

async function enqueueRefusedExpense(phone: RenderedPhone): Promise<void> {
  phone.api.failNext('createExpense', new FakeApiError(422, 'shop_inactive'));
  await enqueueOperation(phone, buildQueuedExpense());
}

describe('SyncQueueScreen', () => {
  it('shows the reason and the attempts of a refused operation', async () => {
    await enqueueRefusedExpense(await renderScreen(SyncQueueScreen));
    expect(await screen.findByText(/^This shop is no longer active/)).toBeOnTheScreen();
    expect(screen.getByText('Tried once.')).toBeOnTheScreen();
  });

  it('sends a refused operation again on request', async () => {
    await enqueueRefusedExpense(await renderScreen(SyncQueueScreen));
    await pressButton('Try again');
    expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
  });

  it('discards only after a confirmation', async () => {
    const phone = await renderScreen(SyncQueueScreen);
    await enqueueRefusedExpense(phone);
    await pressButton('Discard');
    await screen.findByText('Discard this for good?');
    expect(phone.getAccount().queue.contents.getValue().operations).toHaveLength(1);

    await pressButton('Discard');
    expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
  });

  it('shares every figure of a count as text', async () => {
    const phone = await renderScreen(SyncQueueScreen);
    await phone.setOnline(false);
    await enqueueOperation(
      phone,
      buildClose('shift-1', await phone.adapters.photoStore.savePhoto()),
    );
    await pressButton('Share as text');

    expect(phone.adapters.shareSheet.shareText.mock.calls[0][0].split('\n')).toEqual(
      expect.arrayContaining([
        'Test Member · Centrum',
        'Commission: SRD 150.00',
        'System balance: SRD 2,000.00',
        '5 × 500: SRD 2,500.00',
        '1 × 10: SRD 10.00',
        'Counted cash: SRD 2,510.00',
      ]),
    );
  });

  it('shows the progress of a photo upload', async () => {
    const phone = await renderScreen(SyncQueueScreen);
    const close = buildClose('shift-1', await phone.adapters.photoStore.savePhoto());
    await phone.setOnline(false);
    await enqueueOperation(phone, close);
    const activity = { operationId: close.request.client_id, uploadFraction: 0.4 };
    act(() => phone.getAccount().queue.activity.setValue(activity));
    expect(screen.getByText('Sending photo, 40%')).toBeOnTheScreen();
  });

  it('shares the raw text of an unreadable entry', async () => {
    await AsyncStorage.setItem(getAccountKey('employee@example.com', 'queue:a'), '{"version":9}');
    const { adapters } = await renderScreen(SyncQueueScreen);
    await pressButton('Share as text');
    expect(adapters.shareSheet.shareText).toHaveBeenCalledWith('{"version":9}');
  });
});

describe('SyncBanner', () => {
  const BannerScreen = () => <SyncBanner />;

  it('counts the work that is saved while offline', async () => {
    const phone = await renderScreen(BannerScreen);
    await phone.setOnline(false);
    expect(screen.getByText('No internet. Your work is saved on this phone.')).toBeOnTheScreen();

    await enqueueOperation(phone, buildClockIn());
    expect(screen.getByText('No internet. 1 item is saved on this phone.')).toBeOnTheScreen();
  });

  it('opens the sync screen for a refused operation', async () => {
    const phone = await renderScreen(BannerScreen);
    await enqueueRefusedExpense(phone);
    fireEvent.press(await screen.findByText('1 item could not be sent'));
    expect(phone.navigate).toHaveBeenCalledWith('SyncQueue', undefined);
  });
});

describe('sync toasts', () => {
  it('tells the user about a conflicting clock-in', async () => {
    const phone = await renderAppHook(useSyncToasts);
    phone.api.shifts = [buildOpenShift()];
    await enqueueOperation(phone, buildClockIn());
    expect(await screen.findByText('You already have an open shift')).toBeOnTheScreen();
  });

  it('announces that offline work has arrived', async () => {
    const phone = await renderAppHook(useSyncToasts);
    await phone.setOnline(false);
    await enqueueOperation(phone, buildQueuedExpense());
    await phone.setOnline(true);
    expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
  });
});

describe('the app', () => {
  it('opens the Shift tab when the reminder is tapped', async () => {
    const { adapters } = await renderApp();
    fireEvent.press(await screen.findByRole('tab', { name: 'History' }));
    act(() => adapters.reminderScheduler.tapReminder());
    await waitFor(() => expect(screen.getByRole('tab', { name: 'Shift' })).toBeSelected());
  });

  it('sends a count whose photo was refused with a new photo', async () => {
    const shift = buildOpenShift();
    const phone = await renderCloseShift({ api: createApi([shift]) });
    phone.api.failNext('uploadPhoto', new FakeApiError(415, 'not_a_jpeg'));
    await advanceToSummary();
    await pressButton('Submit');
    screen.unmount();
    await renderApp({ phone });

    await pressButton(/1 item could not be sent/);
    await pressButton('Take a new photo');
    await pressButton('Take photo');

    await waitFor(() => expect(shift.counted_cash_srd).toBe('2500.00'));
  });

  it('says that access was lost after a 403', async () => {
    const phone = await renderApp();
    await screen.findByRole('tab', { name: 'Shift' });
    phone.api.failNext('getMe', new FakeApiError(403, 'forbidden'));
    await phone.emitEvent('member.updated');
    expect(await screen.findByText('You no longer have access')).toBeOnTheScreen();
  });
});
