import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import type { TextProps } from '../../../src/components';
import { ShiftScreen } from '../../../src/screens/employee/ShiftScreen';
import {
  buildOpenShift,
  fillField,
  getTimeHoursAgo,
  pressButton,
  renderScreen,
} from '../../support';
import { renderApp } from '../../support/renderApp';
import { advanceToCount, advanceToSummary, createApi, renderCloseShift } from './support';

const mockOnTextRender = jest.fn<void, [ReactNode]>();

// Every part of a screen holds text, so the profiled texts show which parts have rendered.
jest.mock('../../../src/components/display/Text', () => {
  const { Profiler } = jest.requireActual('react');
  const { Text } = jest.requireActual('../../../src/components/display/Text');
  return {
    Text: (props: TextProps) => (
      <Profiler id="text" onRender={() => mockOnTextRender(props.children)}>
        <Text {...props} />
      </Profiler>
    ),
  };
});

async function collectRenderedTexts(action: () => Promise<unknown>): Promise<ReactNode[]> {
  mockOnTextRender.mockClear();
  await action();
  return [...new Set(mockOnTextRender.mock.calls.map(([text]) => text))];
}

it('re-renders only the row and the total on a keystroke in the count', async () => {
  await renderCloseShift();
  await advanceToCount();
  await fillField('Notes of SRD 500', '2');

  const texts = await collectRenderedTexts(() => fillField('Notes of SRD 200', '3'));

  expect(texts).toEqual([200, '600.00', 'Counted', 'SRD 1,600.00']);
});

it('re-renders only the clock while it runs', async () => {
  jest.setSystemTime(new Date('2027-01-11T19:00:00Z'));
  const shift = buildOpenShift({ clock_in_at: getTimeHoursAgo(8) });
  await renderScreen(ShiftScreen, { api: createApi([shift]) });
  await act(() => jest.advanceTimersByTimeAsync(5000));

  const texts = await collectRenderedTexts(() => act(() => jest.advanceTimersByTimeAsync(1000)));

  expect(texts).toEqual(['At work in Centrum', expect.stringMatching(/^8:00:0\d$/), 'Since 08:00']);
});

it('re-renders only the running time of the summary', async () => {
  const shift = buildOpenShift({ clock_in_at: getTimeHoursAgo(8) });
  await renderCloseShift({ api: createApi([shift]) });
  await advanceToSummary();
  await act(() => jest.advanceTimersByTimeAsync(5000));

  const texts = await collectRenderedTexts(() => act(() => jest.advanceTimersByTimeAsync(20_000)));

  expect(texts).toEqual(['Commission 150.00', '09:00–17:00 · 8.01 h', 'Retake']);
});

it('closes a shift in six taps', async () => {
  await renderApp({ api: createApi([buildOpenShift()]) });
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await pressButton('Close shift');
  await advanceToSummary();
  await pressButton('Submit');

  expect(await screen.findByRole('button', { name: 'Closed' })).toBeOnTheScreen();
  expect(pressSpy).toHaveBeenCalledTimes(6);
});

it('opens History with one request', async () => {
  const { api } = await renderApp({ api: createApi() });
  await screen.findByText('Last week');
  const earlierRequestCount = api.getRequests().length;

  fireEvent.press(screen.getByRole('tab', { name: 'History' }));
  await screen.findByText('No shifts yet');

  expect(api.getRequests().slice(earlierRequestCount)).toMatchObject([
    { operationId: 'listShifts' },
  ]);
});
