import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import type { TextProps } from '../src/components';
import {
  buildClosedShift,
  buildDashboard,
  buildDashboardShop,
  buildExpense,
  buildMe,
  buildMember,
  buildPage,
  FakeApiServer,
} from './support';
import { renderApp } from './support/renderApp';

const mockOnTextRender = jest.fn<void, [ReactNode]>();

jest.mock('../src/components/display/Text', () => {
  const { Text } = jest.requireActual('../src/components/display/Text');
  return {
    Text: (props: TextProps) => {
      mockOnTextRender(props.children);
      return <Text {...props} />;
    },
  };
});

const SHOPS = Array.from({ length: 20 }, (_, index) =>
  buildDashboardShop({ shop_id: `shop-${index}`, shop_name: `Shop ${index}` }),
);

function createApi(): FakeApiServer {
  const api = new FakeApiServer();
  api.respond('getDashboard', buildDashboard({ shops: SHOPS }));
  api.respond(
    'listShifts',
    buildPage([buildClosedShift({ member_name: 'Ravi', shop_name: 'Noord' })]),
  );
  api.respond('listExpenses', { ...buildPage([buildExpense({ note: 'Ink' })]), total_srd: '1.00' });
  api.respond('listMembers', buildPage([buildMember({ display_name: 'Zoë' })]));
  return api;
}

async function collectRenderedTexts(action: () => unknown): Promise<ReactNode[]> {
  mockOnTextRender.mockClear();
  await action();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return mockOnTextRender.mock.calls.map(([text]) => text);
}

function openTab(name: string): void {
  fireEvent.press(screen.getByRole('tab', { name }));
}

it('re-renders only the changed shop card on a live event', async () => {
  const { api, emitEvent } = await renderApp({ api: createApi(), me: buildMe('owner') });
  await screen.findByText('Shop 19');
  const shops = SHOPS.map((shop, index) => (index === 7 ? { ...shop, open_shift_count: 9 } : shop));
  api.respond('getDashboard', buildDashboard({ shops }));

  const texts = await collectRenderedTexts(() => emitEvent('shift.opened'));

  expect(texts.filter((text) => /^Shop \d+$/.test(String(text)))).toEqual(['Shop 7']);
});

it.each([
  ['owner', 'Dashboard', 'Reports', 'Shop 0'],
  ['owner', 'Shifts', 'Reports', 'Ravi'],
  ['owner', 'Expenses', 'Reports', 'Ink'],
  ['owner', 'Staff', 'Reports', 'Zoë'],
  ['employee', 'History', 'Shift', 'Noord'],
] as const)(
  're-renders no row when an %s leaves %s for %s',
  async (role, tab, nextTab, rowText) => {
    await renderApp({ api: createApi(), me: buildMe(role) });
    await screen.findAllByRole('tab');
    await collectRenderedTexts(() => openTab(tab));
    await screen.findByText(rowText);

    const texts = await collectRenderedTexts(() => openTab(nextTab));

    expect(texts).toContain(nextTab);
    expect(texts).not.toContain(rowText);
  },
);
