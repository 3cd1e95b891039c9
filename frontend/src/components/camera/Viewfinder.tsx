import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { getErrorCode } from '../../services/api';
import { MIN_TOUCH_TARGET, radii, spacing, useAppTheme } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { Notice } from '../feedback/Notice';

interface ViewfinderProps {
  /** False while the permission prompt is open. */
  isEnabled: boolean;
  onCapture(fileName: string): void;
  onMountError(): void;
}

const SHUTTER_SIZE = 76;
const DIMMING_SPREAD = 200;

export function Viewfinder({ isEnabled, onCapture, onMountError }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { photoStore } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // Darkens everything outside the guide frame, which is otherwise lost against white paper.
  const dimmingShadow = {
    offsetX: 0,
    offsetY: 0,
    spreadDistance: DIMMING_SPREAD,
    color: colors.backdrop,
  };

  async function capturePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    setIsCapturing(true);
    setErrorMessage(null);
    try {
      const picture = await cameraRef.current.takePictureAsync();
      const fileName = await photoStore.savePhoto(picture.uri);
      // Saving takes seconds on a slow phone, in which the user can leave the camera.
      if (cameraRef.current) onCapture(fileName);
      else await photoStore.deletePhoto(fileName);
    } catch (error) {
      const isCameraError = getErrorCode(error) === 'unknown';
      setErrorMessage(isCameraError ? t('camera.captureFailed') : getErrorMessage(error));
    } finally {
      setIsCapturing(false);
    }
  }

  return (
    <View style={[styles.viewfinder, { backgroundColor: colors.viewfinder }]}>
      {isEnabled && (
        <CameraView
          ref={cameraRef}
          facing="back"
          enableTorch={isTorchOn}
          onCameraReady={() => setIsReady(true)}
          onMountError={onMountError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        style={[styles.guideFrame, { borderColor: colors.onAppBar, boxShadow: [dimmingShadow] }]}
      >
        {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      </View>
      <View style={styles.controls}>
        <View style={styles.spacer} />
        <Touchable
          aria-label={t('camera.takePhoto')}
          aria-busy={isCapturing}
          disabled={!isReady || isCapturing}
          onPress={() => void capturePhoto()}
          style={[
            styles.shutter,
            { borderColor: colors.onAppBar, backgroundColor: colors.backdrop },
            !isReady && styles.disabled,
          ]}
        >
          <View style={[styles.shutterCenter, { backgroundColor: colors.onAppBar }]}>
            {isCapturing && <ActivityIndicator color={colors.viewfinder} aria-hidden />}
          </View>
        </Touchable>
        <IconButton
          icon="flashlight"
          label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
          color={isTorchOn ? 'viewfinder' : 'onAppBar'}
          disabled={!isReady}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={{ backgroundColor: isTorchOn ? colors.onAppBar : colors.backdrop }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    gap: spacing.gutter,
    margin: spacing.gutter,
    padding: spacing.gutter,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  guideFrame: {
    flex: 1,
    marginTop: spacing.sm,
    marginHorizontal: spacing.sm,
    padding: spacing.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.control,
  },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  spacer: { width: MIN_TOUCH_TARGET },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderWidth: 3,
    borderRadius: SHUTTER_SIZE / 2,
  },
  shutterCenter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SHUTTER_SIZE / 2,
  },
  disabled: { opacity: 0.5 },
});
