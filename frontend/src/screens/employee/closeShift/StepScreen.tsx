import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Screen, Text } from '../../../components';
import { CLOSE_STEPS, type CloseStep } from '../../../services/sync/closeDrafts';
import { MAX_BAR_FONT_SCALE, spacing, useAppTheme } from '../../../theme';

const NUMBERED_STEPS = CLOSE_STEPS.filter((step) => step !== 'summary');

function StepProgress({ step }: { step: CloseStep }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const stepIndex = CLOSE_STEPS.indexOf(step);
  const name = t(`closeShift.steps.${step}`);
  return (
    <Column gap={6}>
      <Text
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        variant="caption"
        color="onAppBar"
        aria-live="polite"
      >
        {step === 'summary'
          ? name
          : t('closeShift.progress', { number: stepIndex + 1, total: NUMBERED_STEPS.length, name })}
      </Text>
      <View style={styles.segments}>
        {NUMBERED_STEPS.map((segmentStep, index) => (
          <View
            key={segmentStep}
            style={[
              styles.segment,
              { backgroundColor: colors.onAppBar },
              index > stepIndex && styles.upcomingSegment,
            ]}
          />
        ))}
      </View>
    </Column>
  );
}

interface StepScreenProps extends PropsWithChildren {
  step: CloseStep;
  footer: ReactNode;
  scrollable?: boolean;
}

export function StepScreen({ step, ...screenProps }: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('closeShift.title')}
      appBarContent={<StepProgress step={step} />}
      {...screenProps}
    />
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: spacing.xs, borderRadius: 2 },
  upcomingSegment: { opacity: 0.3 },
});
