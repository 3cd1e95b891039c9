import { act, render } from '@testing-library/react-native';

import { App } from '../../src/App';
import { API_URL, createPhone, type Phone } from './phone';
import type { RenderOptions } from './render';

/** Renders the whole app with its real navigation. It loads every screen, so it is slower. */
export async function renderApp(options: RenderOptions = {}): Promise<Phone> {
  const phone = options.phone ?? (await createPhone(options));
  render(<App adapters={phone.adapters} apiUrl={API_URL} />);
  await act(async () => {});
  return phone;
}
