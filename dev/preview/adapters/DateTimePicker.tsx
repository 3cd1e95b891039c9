import { formatInTimeZone } from 'date-fns-tz';
import { useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { Button, Dialog, useTheme } from 'react-native-paper';

import type { DateTimePickerProps } from '../../../frontend/src/services/device/adapters';

const UTC_OFFSET = '-03:00';

function formatDate(value: Date): string {
  return formatInTimeZone(value, UTC_OFFSET, 'yyyy-MM-dd');
}

function formatTime(value: Date): string {
  return formatInTimeZone(value, UTC_OFFSET, 'HH:mm');
}

/** A dialog around the browser's own date or time input. */
export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, value, minimumDate, maximumDate } = props;
  const theme = useTheme();
  const isDateMode = mode === 'date';
  const [text, setText] = useState(isDateMode ? formatDate(value) : formatTime(value));
  const [isValid, setIsValid] = useState(true);

  function confirmSelection(): void {
    const localTime = isDateMode ? `${text}T${formatTime(value)}` : `${formatDate(value)}T${text}`;
    props.onConfirm(new Date(`${localTime}:00${UTC_OFFSET}`));
  }

  return (
    <Modal transparent onRequestClose={props.onDismiss}>
      <Dialog visible onDismiss={props.onDismiss}>
        <Dialog.Title>{props.title}</Dialog.Title>
        <Dialog.Content>
          <input
            data-testid="picker-input"
            aria-label={props.title}
            type={mode}
            required
            value={text}
            min={isDateMode && minimumDate ? formatDate(minimumDate) : undefined}
            max={isDateMode && maximumDate ? formatDate(maximumDate) : undefined}
            onChange={({ target }) => {
              setText(target.value);
              setIsValid(target.validity.valid);
            }}
            style={{
              padding: 14,
              borderRadius: 12,
              border: `1px solid ${isValid ? theme.colors.outline : theme.colors.error}`,
              background: 'transparent',
              color: theme.colors.onSurface,
              colorScheme: theme.dark ? 'dark' : 'light',
              fontFamily: theme.fonts.bodyLarge.fontFamily,
              fontSize: 20,
            }}
          />
        </Dialog.Content>
        <Dialog.Actions>
          <Button onPress={props.onDismiss}>{props.cancelLabel}</Button>
          <Button testID="picker-confirm" disabled={!isValid} onPress={confirmSelection}>
            {props.confirmLabel}
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Modal>
  );
}
