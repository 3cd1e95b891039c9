import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { radii, shadows, spacing, TONE_COLORS, useAppTheme, type Tone } from '../../theme';
import { Card } from '../display/Card';
import { Text } from '../display/Text';
import { Notice } from './Notice';
import { SuccessMark } from './SuccessMark';

type ToastTone = Exclude<Tone, 'neutral'>;

const APP_BAR_CLEARANCE = 64;
const CONFIRMATION_DURATION_MS = 1600;
const TOAST_DURATIONS_MS: Record<ToastTone, number> = {
  success: 3000,
  info: 4000,
  warning: 6000,
  error: 6000,
};

// A shadow is invisible in dark mode, so a border sets each toast apart from the card below it.
function NoticeToast({ tone, message }: { tone: ToastTone; message: string }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.toast, { borderColor: colors[TONE_COLORS[tone].foreground] }]}>
      <Notice tone={tone} message={message} />
    </View>
  );
}

function ConfirmationToast({ message }: { message: string }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Card variant="main" centered style={[styles.confirmation, { borderColor: colors.success }]}>
      <SuccessMark />
      <Text variant="title" align="center">
        {message}
      </Text>
    </Card>
  );
}

function createNoticeRenderer(tone: ToastTone): ToastConfig[string] {
  return function renderNotice({ isVisible, text1 = '' }: ToastConfigParams<unknown>) {
    return isVisible && <NoticeToast tone={tone} message={text1} />;
  };
}

const toastConfig: ToastConfig = {
  success: createNoticeRenderer('success'),
  info: createNoticeRenderer('info'),
  warning: createNoticeRenderer('warning'),
  error: createNoticeRenderer('error'),
  confirmation: ({ isVisible, text1 = '' }) => isVisible && <ConfirmationToast message={text1} />,
};

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={top + APP_BAR_CLEARANCE} />;
}

export function showToast(message: string, tone: ToastTone = 'success'): void {
  Toast.show({ type: tone, text1: message, visibilityTime: TOAST_DURATIONS_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows a short check mark animation above every screen, so it survives a navigation. */
export function showConfirmation(message: string): void {
  Toast.show({ type: 'confirmation', text1: message, visibilityTime: CONFIRMATION_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.gutter,
    borderWidth: 1,
    borderRadius: radii.control + 1,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  confirmation: {
    marginTop: 120,
    minWidth: 200,
    maxWidth: '80%',
    borderWidth: 1,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
