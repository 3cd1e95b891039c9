import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { Button, Dialog, useTheme } from 'react-native-paper';

import type { DateTimePickerProps } from './adapters';

const TIME_ZONE_NAME = 'America/Paramaribo';

function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode } = props;
  // The dialog opens once per mode. Reopening it on each render would reset the selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: props.value,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      timeZoneName: TIME_ZONE_NAME,
      is24Hour: true,
      firstDayOfWeek: 1,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, value) => props.onConfirm(value),
      onDismiss: props.onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosDateTimePicker(props: DateTimePickerProps) {
  const theme = useTheme();
  const [selectedValue, setSelectedValue] = useState(props.value);

  return (
    <Modal transparent onRequestClose={props.onDismiss}>
      <Dialog visible onDismiss={props.onDismiss} style={styles.dialog}>
        <Dialog.Title>{props.title}</Dialog.Title>
        <View style={styles.picker}>
          <NativePicker
            testID="native-picker"
            mode={props.mode}
            display={props.mode === 'date' ? 'inline' : 'spinner'}
            value={selectedValue}
            minimumDate={props.minimumDate}
            maximumDate={props.maximumDate}
            timeZoneName={TIME_ZONE_NAME}
            locale={props.locale}
            accentColor={theme.colors.primary}
            themeVariant={theme.dark ? 'dark' : 'light'}
            onValueChange={(_event, value) => setSelectedValue(value)}
          />
        </View>
        <Dialog.Actions>
          <Button onPress={props.onDismiss}>{props.cancelLabel}</Button>
          <Button onPress={() => props.onConfirm(selectedValue)}>{props.confirmLabel}</Button>
        </Dialog.Actions>
      </Dialog>
    </Modal>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({
  dialog: { marginHorizontal: 12 },
  picker: { alignItems: 'center' },
});
