import { screen, waitFor } from '@testing-library/react-native';

import { ShiftScreen } from '../../../src/screens/employee/ShiftScreen';
import { savePreferences } from '../../../src/services/preferences';
import { CLOSE_DRAFTS } from '../../../src/services/sync/closeDrafts';
import {
  buildClosedShift,
  buildOpenShift,
  fillField,
  pressButton,
  renderScreen,
  type Phone,
} from '../../support';
import {
  advanceToCount,
  advanceToSummary,
  createApi,
  fillStorage,
  forceCloseShift,
  freeStorage,
  getClosingShift,
  renderCloseShift,
} from './support';

async function restartOnShiftScreen(phone: Phone) {
  screen.unmount();
  const restartedPhone = await renderScreen(ShiftScreen, { phone });
  await phone.emitEvent('shift.force_closed');
  return restartedPhone;
}

async function createInterruptedCount() {
  const shift = buildOpenShift();
  const phone = await renderCloseShift({ api: createApi([shift]) });
  await advanceToSummary();
  forceCloseShift(shift);
  return { shift, phone };
}

describe('after the app was killed', () => {
  it('restores the step and the last keystroke', async () => {
    const phone = await renderCloseShift();
    await advanceToCount();
    await fillField('Notes of SRD 50', '12');

    screen.unmount();
    await renderCloseShift({ phone });

    expect(screen.getByLabelText('Notes of SRD 50')).toHaveDisplayValue('12');
  });

  it('submits with the photo that was taken before', async () => {
    const phone = await renderCloseShift();
    await advanceToSummary();

    screen.unmount();
    await renderCloseShift({ phone });
    await pressButton('Submit');

    await waitFor(() => expect(phone.api.shifts[0]?.sheet_photo_id).toEqual(expect.any(String)));
  });

  it('asks for a new photo when the file is gone', async () => {
    const phone = await renderCloseShift();
    await advanceToSummary();
    phone.adapters.photoStore.fileNames.clear();

    screen.unmount();
    await renderCloseShift({ phone });

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('returns to an amount that a new language cannot parse', async () => {
    const phone = await renderCloseShift();
    await advanceToCount('2,000');
    screen.unmount();
    await savePreferences({ language: 'nl', appearance: 'light' });
    await renderCloseShift({ phone });

    await pressButton('Volgende');

    expect(screen.getByLabelText('Saldo')).toHaveDisplayValue('2,000');
  });

  it('offers to continue from the Shift screen', async () => {
    const phone = await renderCloseShift();
    await advanceToCount();

    await restartOnShiftScreen(phone);

    expect(await screen.findByRole('button', { name: 'Continue closing' })).toBeOnTheScreen();
  });
});

it('deletes the draft once the close is queued', async () => {
  const phone = await renderCloseShift();
  await advanceToSummary();

  await pressButton('Submit');

  expect(await phone.getAccount().drafts.loadDraft(CLOSE_DRAFTS)).toEqual([]);
});

describe('when storage is full', () => {
  afterEach(freeStorage);

  it('warns that typed input is not saved', async () => {
    await renderCloseShift();
    await advanceToCount();
    fillStorage();

    await fillField('Coins', '5');

    expect(screen.getByText(/cannot save what you enter/)).toBeOnTheScreen();
  });

  it('keeps the form for another submit', async () => {
    const { api } = await renderCloseShift();
    await advanceToSummary();
    fillStorage();
    await pressButton('Submit');
    expect(screen.getByText(/Free up some storage space/)).toBeOnTheScreen();

    freeStorage();
    await pressButton('Submit');

    await waitFor(() => expect(api.shifts[0]?.counted_cash_srd).toBe('2500.00'));
  });
});

describe('after a force-close', () => {
  it('still sends the count from the open form', async () => {
    const { shift, phone } = await createInterruptedCount();
    await phone.emitEvent('shift.force_closed');
    await screen.findByText(/closed in the meantime/);

    await pressButton('Submit');

    await waitFor(() => expect(shift.counted_cash_srd).toBe('2500.00'));
  });

  it('offers the unsent count on the Shift screen', async () => {
    const { shift, phone } = await createInterruptedCount();
    const { navigate } = await restartOnShiftScreen(phone);

    await pressButton('Finish count');

    expect(navigate).toHaveBeenCalledWith('CloseShift', { shift: getClosingShift(shift) });
  });

  it('keeps the unsent count while the next shift is being closed', async () => {
    const { phone } = await createInterruptedCount();
    phone.api.shifts.unshift(buildOpenShift());
    screen.unmount();
    const { getAccount } = await renderCloseShift({ phone });

    await advanceToCount();

    expect(await getAccount().drafts.loadDraft(CLOSE_DRAFTS)).toHaveLength(2);
  });

  it('discards the count and its photo after a confirmation', async () => {
    const { phone } = await createInterruptedCount();
    await restartOnShiftScreen(phone);

    await pressButton('Discard');
    await screen.findByText('Discard this count?');
    await pressButton('Discard');

    expect(screen.queryByText('Your count has not been sent')).toBeNull();
    expect(phone.adapters.photoStore.fileNames.size).toBe(0);
  });
});

it('removes the draft of a shift that was counted on another phone', async () => {
  const { shift, phone } = await createInterruptedCount();
  phone.api.shifts = [buildClosedShift({ client_id: shift.client_id })];

  const { getAccount } = await restartOnShiftScreen(phone);

  await waitFor(async () => expect(await getAccount().drafts.loadDraft(CLOSE_DRAFTS)).toEqual([]));
});
