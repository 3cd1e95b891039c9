import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

type TouchableProps = PropsWithChildren<Omit<TouchableRippleProps, 'children' | 'style'>> & {
  style?: StyleProp<ViewStyle>;
};

/** A pressable area with press feedback clipped to its corners. The default role is "button". */
export function Touchable({ children, style, ...rippleProps }: TouchableProps): ReactNode {
  return (
    <TouchableRipple role="button" {...rippleProps} style={[styles.clipped, style]}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
