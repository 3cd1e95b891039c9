import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';

it('applies the chosen appearance to native dialogs', async () => {
  const { adapters } = await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Account and settings' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
  expect(adapters.setNativeAppearance).toHaveBeenLastCalledWith('dark');
});
