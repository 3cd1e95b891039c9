import { useCameraPermissions } from 'expo-camera';

import { useAdapters } from '../contexts/AdaptersContext';
import { useAppForeground } from './useAppForeground';

export interface CameraAccess {
  status: 'requesting' | 'granted' | 'refused';
  /** False once the system no longer shows its permission prompt. */
  canAskAgain: boolean;
  requestAccess(): void;
  openSettings(): void;
}

/** Requests the camera permission on mount, and rechecks it on a return from system settings. */
export function useCameraAccess(): CameraAccess {
  const { openSystemSettings } = useAdapters();
  const [permission, requestPermission, getPermission] = useCameraPermissions({ request: true });
  useAppForeground(() => void getPermission());

  const answeredStatus = permission?.granted ? 'granted' : 'refused';
  return {
    status: permission ? answeredStatus : 'requesting',
    canAskAgain: permission?.canAskAgain ?? false,
    requestAccess: () => void requestPermission(),
    openSettings: () => void openSystemSettings(),
  };
}
