import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pickTime(label: string, timestamp: string): Promise<void> {
  await pressButton(new RegExp(`^${label}:`));
  fireEvent(await screen.findByTestId('date-time-picker'), 'confirm', new Date(timestamp));
}
