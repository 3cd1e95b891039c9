import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import type { ComponentProps } from 'react';

import { ListRow, PagedList, Text } from '../../src/components';
import { en } from '../../src/locales/en';
import { pressButton, renderWithProviders } from '../support';

type Query = ComponentProps<typeof PagedList>['query'];

async function renderList(items: string[] | undefined, status: Partial<Query> = {}) {
  const query = { data: items, error: null, refetch: jest.fn(), ...status };
  await renderWithProviders(
    <PagedList
      query={query}
      items={items ?? []}
      getKey={(item) => item}
      getSectionTitle={(item) => item.charAt(0)}
      renderItem={(item) => <ListRow title={item} />}
      empty={<Text>Nothing yet</Text>}
    />,
  );
  return query;
}

describe('PagedList', () => {
  it('shows a skeleton during the first load', async () => {
    await renderList(undefined);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the empty state', async () => {
    await renderList([]);
    expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
  });

  it('shows the offline state after a connection error', async () => {
    await renderList(undefined, { error: new AxiosError('Network Error') });
    expect(screen.getByText(en.common.states.offlineTitle)).toBeOnTheScreen();
  });

  it('refetches from the error state', async () => {
    const { refetch } = await renderList(undefined, { error: new Error('failed') });
    await pressButton('Try again');
    expect(refetch).toHaveBeenCalledTimes(1);
  });

  it('keeps cached rows after a failed refresh', async () => {
    await renderList(['Centrum'], { error: new Error('failed') });
    expect(screen.getByText(en.common.states.refreshFailed)).toBeOnTheScreen();
    expect(screen.getByText('Centrum')).toBeOnTheScreen();
  });

  it('shows one header for consecutive items of a section', async () => {
    await renderList(['Centrum', 'Charlesburg', 'Noord']);
    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual(['C', 'N']);
  });
});
