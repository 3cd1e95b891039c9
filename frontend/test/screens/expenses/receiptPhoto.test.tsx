import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildExpense,
  buildMe,
  FakeApiServer,
  fakeCamera,
  fillField,
  pressButton,
  type Phone,
} from '../../support';
import { renderApp } from '../../support/renderApp';

async function openExpenses(options: { api?: FakeApiServer; phone?: Phone } = {}): Promise<Phone> {
  const phone = await renderApp({ me: buildMe('owner'), ...options });
  fireEvent.press(await screen.findByRole('tab', { name: 'Expenses' }));
  return phone;
}

async function takePhoto(buttonName: string): Promise<void> {
  await pressButton(buttonName);
  fireEvent.press(await screen.findByRole('button', { name: 'Take photo', disabled: false }));
  await screen.findByRole('button', { name: 'Retake receipt photo' });
}

describe('the receipt photo', () => {
  it('keeps the input when the app is killed while the camera is open', async () => {
    const phone = await openExpenses();
    await pressButton('Add expense');
    await fillField('Amount', '300');
    await pressButton('Add receipt photo');
    await screen.findByRole('button', { name: 'Take photo' });
    screen.unmount();

    await openExpenses({ phone });
    await pressButton('Add expense');
    expect(await screen.findByDisplayValue('300')).toBeOnTheScreen();
  });

  it('deletes the previous file on a retake', async () => {
    const { adapters } = await openExpenses();
    await pressButton('Add expense');
    await takePhoto('Add receipt photo');
    const [firstFileName] = adapters.photoStore.fileNames;
    await takePhoto('Retake receipt photo');
    await waitFor(() => expect(adapters.photoStore.fileNames).not.toContain(firstFileName));
    expect([...adapters.photoStore.fileNames]).toHaveLength(1);
  });

  it('deletes the file on a discard', async () => {
    const { adapters } = await openExpenses();
    await pressButton('Add expense');
    await takePhoto('Add receipt photo');
    await pressButton('Close');
    await pressButton('Discard');
    await waitFor(() => expect([...adapters.photoStore.fileNames]).toEqual([]));
  });

  it('is uploaded with an edit', async () => {
    const api = new FakeApiServer();
    const expense = buildExpense({ note: 'Paper rolls' });
    api.expenses = [expense];
    api.respond('updateExpense', expense);
    await openExpenses({ api });
    await pressButton(/Paper rolls/);
    await pressButton('Edit');
    await takePhoto('Add receipt photo');
    await pressButton('Save expense');
    await waitFor(() =>
      expect(api.getRequests('updateExpense')[0]?.body).toEqual({
        receipt_photo_id: expect.any(String),
      }),
    );
  });

  it('explains a refused camera', async () => {
    fakeCamera.isGranted = false;
    await openExpenses();
    await pressButton('Add expense');
    await pressButton('Add receipt photo');
    expect(await screen.findByText(/go back and save without one/)).toBeOnTheScreen();
  });
});
