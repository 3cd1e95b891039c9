import { act, fireEvent, screen } from '@testing-library/react-native';

// Each action waits for its control, and then for the storage and validation work that it starts.

async function pressByRole(
  role: 'button' | 'radio' | 'switch',
  name: string | RegExp,
): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name);
}

export function selectOption(name: string | RegExp): Promise<void> {
  return pressByRole('radio', name);
}

export function toggleSwitch(name: string | RegExp): Promise<void> {
  return pressByRole('switch', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function confirmPicker(value: Date): Promise<void> {
  const picker = await screen.findByTestId('date-time-picker');
  await act(async () => fireEvent(picker, 'confirm', value));
}

export async function pickTime(label: string, timestamp: string): Promise<void> {
  await pressButton(new RegExp(`^${label}:`));
  await confirmPicker(new Date(timestamp));
}
