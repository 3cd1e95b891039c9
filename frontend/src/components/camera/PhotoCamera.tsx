import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { CameraAccess } from '../../hooks/useCameraAccess';
import { spacing } from '../../theme';
import { Button } from '../buttons/Button';
import { EmptyState } from '../feedback/EmptyState';
import { Viewfinder } from './Viewfinder';

interface PhotoCameraProps {
  access: CameraAccess;
  /** Explains what the photo is for when the permission is refused. */
  refusedMessage: string;
  /** Receives the stored photo, which the caller then owns. Never called after an unmount. */
  onCapture(fileName: string): void;
}

function CenteredScrollView({ children }: PropsWithChildren): ReactNode {
  return <ScrollView contentContainerStyle={styles.centered}>{children}</ScrollView>;
}

/** Fills its parent with the viewfinder, or with the reason why there is none. */
export function PhotoCamera({ access, refusedMessage, onCapture }: PhotoCameraProps): ReactNode {
  const { t } = useTranslation();
  const [hasMountError, setHasMountError] = useState(false);

  if (access.status === 'refused') {
    const allowAction = { label: t('camera.allow'), onPress: access.requestAccess };
    const settingsAction = {
      label: t('common.actions.openSettings'),
      onPress: access.openSettings,
    };
    return (
      <CenteredScrollView>
        <EmptyState
          compact
          icon="camera-off-outline"
          tone="warning"
          title={t('camera.refusedTitle')}
          message={refusedMessage}
          action={access.canAskAgain ? allowAction : settingsAction}
        />
        {access.canAskAgain && <Button variant="text" {...settingsAction} />}
      </CenteredScrollView>
    );
  }

  if (hasMountError) {
    return (
      <CenteredScrollView>
        <EmptyState
          compact
          icon="camera-off-outline"
          tone="warning"
          title={t('camera.mountErrorTitle')}
          message={t('camera.mountErrorMessage')}
          onRetry={() => setHasMountError(false)}
        />
      </CenteredScrollView>
    );
  }

  return (
    <Viewfinder
      isEnabled={access.status === 'granted'}
      onCapture={onCapture}
      onMountError={() => setHasMountError(true)}
    />
  );
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.gutter,
  },
});
