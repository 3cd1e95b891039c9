import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  AmountField,
  Button,
  createAmountSchema,
  DateField,
  Screen,
  useDiscardGuard,
  useSubmit,
} from '../../src/components';
import { en } from '../../src/locales/en';
import { confirmPicker, pressButton, renderScreen } from '../support';

const formSchema = z.object({
  amount: createAmountSchema({ signed: true, nonZero: true }),
  date: z.string(),
});

async function renderForm() {
  const save = jest.fn();
  function FormScreen() {
    const form = useForm({
      resolver: zodResolver(formSchema),
      defaultValues: { amount: '', date: '2027-01-11' },
    });
    const { onSubmit, isDirty } = useSubmit(form, async (values) => {
      save(values);
      leaveScreen();
    });
    const { discardDialog, leaveScreen } = useDiscardGuard(isDirty);
    return (
      <Screen title="Form" footer={<Button label="Save" onPress={onSubmit} />}>
        <AmountField control={form.control} name="amount" label="Amount" signed />
        <DateField control={form.control} name="date" label="Date" />
        {discardDialog}
      </Screen>
    );
  }
  return { save, ...(await renderScreen(FormScreen)) };
}

async function enterAmount(text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Amount'), text));
}

describe('AmountField', () => {
  it('shows how the text was read after a blur', async () => {
    await renderForm();
    await userEvent.type(screen.getByLabelText('Amount'), '2510,5');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2,510.50');
  });

  it('submits negative cents after the sign button', async () => {
    const { save } = await renderForm();
    await enterAmount('100');
    await pressButton(en.common.fields.toggleSign);
    await pressButton('Save');
    expect(save).toHaveBeenCalledWith(expect.objectContaining({ amount: -10000 }));
  });

  it.each([
    ['0', en.common.validation.nonzero_required],
    ['12.345', en.common.validation.too_many_decimals],
    ['abc', en.common.validation.invalid_amount],
  ])('names the problem with "%s"', async (text, message) => {
    await renderForm();
    await enterAmount(text);
    await pressButton('Save');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('DateField', () => {
  it('stores the picked day in Suriname time', async () => {
    const { save } = await renderForm();
    await enterAmount('1');
    await pressButton(/^Date:/);
    await confirmPicker(new Date('2027-01-06T01:00:00Z'));
    await pressButton('Save');
    expect(save).toHaveBeenCalledWith(expect.objectContaining({ date: '2027-01-05' }));
  });
});

describe('useSubmit', () => {
  it('saves once after a double tap', async () => {
    const { save } = await renderForm();
    await enterAmount('100');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(save).toHaveBeenCalledTimes(1);
  });
});

describe('useDiscardGuard', () => {
  it('keeps the input when the user continues editing', async () => {
    await renderForm();
    await enterAmount('100');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
  });

  it('goes back after Discard', async () => {
    const { hasGoneBack } = await renderForm();
    await enterAmount('100');
    await pressButton('Back');
    await pressButton('Discard');
    expect(hasGoneBack()).toBe(true);
  });

  it('goes back without a question after a save', async () => {
    const { hasGoneBack } = await renderForm();
    await enterAmount('100');
    await pressButton('Save');
    await waitFor(() => expect(hasGoneBack()).toBe(true));
  });
});
