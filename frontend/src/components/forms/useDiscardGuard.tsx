import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

import { DiscardDialog } from '../modals/DiscardDialog';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactNode;
  /** Goes back without the question, for use after a save. */
  leaveScreen(): void;
}

/** Asks before any navigation, Android's back button included, removes a screen with unsaved input. */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    discardDialog: blockedAction && (
      <DiscardDialog
        onDiscard={() => {
          setBlockedAction(null);
          onDiscard?.();
          navigation.dispatch(blockedAction);
        }}
        onDismiss={() => setBlockedAction(null)}
      />
    ),
    leaveScreen() {
      isLeaveAllowed.current = true;
      navigation.goBack();
    },
  };
}
