import type { CameraViewProps, PermissionResponse } from 'expo-camera';
import { createPermissionHook, PermissionStatus } from 'expo-modules-core';
import { useEffect, useEffectEvent, useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';

const PICTURE = { uri: 'file:///cache/picture.jpg', width: 3000, height: 4000, format: 'jpg' };

/** The state behind the `expo-camera` mock. It is reset before each test. */
export const fakeCamera = {
  isGranted: true,
  canAskAgain: true,
  hasMountError: false,
  takePictureAsync: jest.fn(),
};

export function resetFakeCamera(): void {
  Object.assign(fakeCamera, { isGranted: true, canAskAgain: true, hasMountError: false });
  fakeCamera.takePictureAsync.mockReset().mockResolvedValue(PICTURE);
}

async function getPermission(): Promise<PermissionResponse> {
  const { isGranted: granted, canAskAgain } = fakeCamera;
  const status = granted ? PermissionStatus.GRANTED : PermissionStatus.DENIED;
  return { status, granted, canAskAgain, expires: 'never' };
}

export const useCameraPermissions = createPermissionHook({
  getMethod: getPermission,
  requestMethod: getPermission,
});

export function CameraView({
  ref,
  onCameraReady,
  onMountError,
  ...viewProps
}: CameraViewProps & { ref?: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: fakeCamera.takePictureAsync }));
  const startCamera = useEffectEvent(() =>
    fakeCamera.hasMountError ? onMountError?.({ message: 'Camera in use' }) : onCameraReady?.(),
  );
  useEffect(() => startCamera(), []);
  return <View testID="camera-view" {...viewProps} />;
}
