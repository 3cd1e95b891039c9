import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { radii, shadows, spacing, type Tone } from '../../theme';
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

function createNoticeRenderer(tone: ToastTone): ToastConfig[string] {
  return function renderNotice({ isVisible, text1 = '' }: ToastConfigParams<unknown>) {
    return (
      isVisible && (
        <View style={styles.toast}>
          <Notice tone={tone} message={text1} />
        </View>
      )
    );
  };
}

const toastConfig: ToastConfig = {
  success: createNoticeRenderer('success'),
  info: createNoticeRenderer('info'),
  warning: createNoticeRenderer('warning'),
  error: createNoticeRenderer('error'),
  confirmation: ({ isVisible, text1 }) =>
    isVisible && (
      <Card variant="main" centered style={styles.confirmation}>
        <SuccessMark />
        <Text variant="title" align="center">
          {text1}
        </Text>
      </Card>
    ),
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
    borderRadius: radii.control,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  confirmation: {
    marginTop: 120,
    minWidth: 200,
    maxWidth: '80%',
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
