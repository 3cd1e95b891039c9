import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, PhotoCamera, Text } from '../../../components';
import { useCameraAccess } from '../../../hooks/useCameraAccess';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { StepScreen } from './StepScreen';

interface PhotoStepProps {
  onCapture(fileName: string): void;
  /** Set during a retake, when the form already has a photo. */
  onKeepPhoto?(): void;
}

export function PhotoStep({ onCapture, onKeepPhoto }: PhotoStepProps): ReactNode {
  const { t } = useTranslation();
  const access = useCameraAccess();
  const footer = onKeepPhoto ? (
    <Button variant="outlined" label={t('closeShift.photo.keep')} onPress={onKeepPhoto} />
  ) : (
    <>
      <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t(access.status === 'refused' ? 'closeShift.photo.refusedHint' : 'closeShift.photo.hint')}
      </Text>
      <Button disabled label={t('common.actions.submit')} onPress={() => undefined} />
    </>
  );
  return (
    <StepScreen step="photo" scrollable={false} footer={footer}>
      <PhotoCamera
        access={access}
        refusedMessage={t('closeShift.photo.refusedMessage')}
        onCapture={onCapture}
      />
    </StepScreen>
  );
}
