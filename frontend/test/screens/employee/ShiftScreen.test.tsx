import { screen, waitFor } from '@testing-library/react-native';

import { getPresetRange } from '../../../src/domain/periods';
import { ShiftScreen } from '../../../src/screens/employee/ShiftScreen';
import {
  buildCashMovement,
  buildCorrectionRequest,
  buildMe,
  buildOpenShift,
  buildPage,
  buildShop,
  FakeApiError,
  getTimeHoursAgo,
  HOUR_MS,
  MEMBER_ID,
  pressButton,
  renderScreen,
  selectOption,
  SHOP_ID,
  type RenderOptions,
} from '../../support';
import { createApi, emitAppState, fillStorage, freeStorage } from './support';

const TWO_SHOPS = [buildShop(), buildShop({ id: 'shop-noord', name: 'Noord' })];

function renderShift(options: RenderOptions = {}) {
  return renderScreen(ShiftScreen, { api: createApi(), ...options });
}

async function returnAfterHours(hours: number): Promise<void> {
  jest.setSystemTime(Date.now() + hours * HOUR_MS);
  await emitAppState('active');
}

afterEach(freeStorage);

describe('without an open shift', () => {
  it('clocks in at the last shop with one tap', async () => {
    const me = buildMe('employee', { shops: TWO_SHOPS, last_shop_id: 'shop-noord' });
    const { api, adapters } = await renderShift({ me });

    await pressButton('Clock in at Noord');

    await waitFor(() => expect(api.shifts).toMatchObject([{ shop_id: 'shop-noord' }]));
    expect(screen.getByText('At work in Noord')).toBeOnTheScreen();
    expect(adapters.haptics.playSuccess).toHaveBeenCalled();
  });

  it('needs a choice when there are several shops and no last one', async () => {
    await renderShift({ me: buildMe('employee', { shops: TWO_SHOPS }) });
    expect(screen.getByRole('button', { name: 'Clock in' })).toBeDisabled();

    await selectOption('Noord');

    expect(screen.getByRole('button', { name: 'Clock in at Noord' })).toBeEnabled();
  });

  it('moves more than three shops into a sheet', async () => {
    const shops = ['A', 'B', 'C', 'D'].map((name) => buildShop({ id: name, name }));
    await renderShift({ me: buildMe('owner', { shops, last_shop_id: 'A' }) });

    await pressButton('Choose another shop');
    await selectOption('D');

    expect(await screen.findByRole('button', { name: 'Clock in at D' })).toBeOnTheScreen();
  });

  it('explains that an inactive shop leaves nowhere to clock in', async () => {
    await renderShift({ me: buildMe('employee', { shops: [buildShop({ active: false })] }) });

    expect(screen.getByText('No shop yet')).toBeOnTheScreen();
  });

  it('marks an offline clock-in as pending', async () => {
    const phone = await renderShift();
    await phone.setOnline(false);

    await pressButton('Clock in at Centrum');

    expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  });

  it('names the cause of a refused clock-in', async () => {
    const { api } = await renderShift();
    api.failNext('clockIn', new FakeApiError(422, 'shop_inactive'));

    await pressButton('Clock in at Centrum');

    expect(await screen.findByRole('button', { name: /no longer active/ })).toBeOnTheScreen();
  });

  it('reports a clock-in that the phone could not store', async () => {
    await renderShift();
    fillStorage();

    await pressButton('Clock in at Centrum');

    expect(await screen.findByText(/Free up some storage space/)).toBeOnTheScreen();
  });

  it('shows the hours of this week and last week', async () => {
    const api = createApi();
    const weeks = [
      { start_date: getPresetRange('thisWeek').startDate, shift_count: 2, hours: '16.25' },
      { start_date: getPresetRange('lastWeek').startDate, shift_count: 5, hours: '39.75' },
    ];
    api.respond('getOwnHours', { weeks, months: [] });

    await renderShift({ api });

    expect(await screen.findByLabelText('Hours 16.25')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last week 39.75 h')).toBeOnTheScreen();
  });

  it('shows only recent answers to correction requests', async () => {
    const api = createApi();
    const requests = [1, 200].map((hours) =>
      buildCorrectionRequest({
        member_id: MEMBER_ID,
        status: 'approved',
        decided_at: getTimeHoursAgo(hours),
      }),
    );
    api.respond('listCorrectionRequests', buildPage(requests));

    await renderShift({ api });

    expect(await screen.findAllByText('Correction approved')).toHaveLength(1);
  });

  it('leads an owner to their own history', async () => {
    const { navigate } = await renderShift({ me: buildMe('owner') });

    await pressButton('My shifts');

    expect(navigate).toHaveBeenCalledWith('MyHistory', undefined);
  });
});

describe('with an open shift', () => {
  it('shows the right elapsed time after a night in the background', async () => {
    await renderShift({ api: createApi([buildOpenShift({ clock_in_at: getTimeHoursAgo(2.5) })]) });

    await returnAfterHours(9);

    expect(screen.getByText(/^11:(29|30):\d\d$/)).toBeOnTheScreen();
  });

  it('explains the force-close once 24 hours have passed', async () => {
    await renderShift({ api: createApi([buildOpenShift()]) });

    await returnAfterHours(17);

    expect(screen.getByText(/An owner or manager must force-close/)).toBeOnTheScreen();
  });

  it('opens the cash form for the shop of the shift', async () => {
    const { navigate } = await renderShift({ api: createApi([buildOpenShift()]) });

    await pressButton(/Cash in or out/);

    expect(navigate).toHaveBeenCalledWith('CashMovementForm', { shopId: SHOP_ID });
  });

  it('lists only the member’s own movements of this shift', async () => {
    const api = createApi([buildOpenShift()]);
    api.cashMovements = [
      buildCashMovement({ amount_srd: '111.00' }),
      buildCashMovement({ amount_srd: '222.00', created_by: 'member-2' }),
      buildCashMovement({ amount_srd: '333.00', occurred_at: getTimeHoursAgo(9) }),
    ];

    await renderShift({ api });

    expect(await screen.findByText('−111.00')).toBeOnTheScreen();
    expect(screen.queryByText(/222|333/)).toBeNull();
  });
});
