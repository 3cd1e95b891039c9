import { screen } from '@testing-library/react-native';

import { ErrorBoundary, Text } from '../../src/components';
import { en } from '../../src/locales/en';
import { pressButton, renderWithProviders } from '../support';

afterEach(() => jest.restoreAllMocks());

describe('ErrorBoundary', () => {
  it('offers a way back after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const Content = jest.fn();
    Content.mockImplementation(() => {
      throw new Error('render failed');
    });
    await renderWithProviders(
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>,
    );

    Content.mockImplementation(() => <Text>Content</Text>);
    await pressButton(en.common.crash.restart);

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});
