import { createContext, use, useEffect, useState } from 'react';
import type { Dispatch, PropsWithChildren, ReactNode, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hosts sheets and dialogs, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

interface OverlayProps extends PropsWithChildren {
  /** Called for a press on the backdrop and for Android's back button. */
  onDismiss(): void;
  style?: StyleProp<ViewStyle>;
}

/** Open while mounted. Children render in a portal, outside the screen's navigation context. */
export function Overlay({ onDismiss, style, children }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const setOverlayCount = use(OverlayCountContext);

  useEffect(() => {
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.actions.dismiss')}
        style={style}
        contentContainerStyle={styles.surface}
      >
        {children}
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  surface: { shadowOpacity: 0, elevation: 0 },
});
