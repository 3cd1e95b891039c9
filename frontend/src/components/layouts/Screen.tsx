import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useAppTheme } from '../../theme';
import { Fab, FAB_CLEARANCE, type FabProps } from '../buttons/Fab';
import { AppBar, type AppBarAction } from './AppBar';
import { ScreenFooter } from './ScreenFooter';
import { ScreenScrollView } from './ScreenScrollView';

/** The banner that every screen shows, such as the connection and sync state. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** The icon of the leading button. A tab screen has the account button instead. */
  leading?: 'back' | 'close';
  actions?: AppBarAction[];
  /** Fixed content inside the app bar, below the title. */
  appBarContent?: ReactNode;
  /** Content of the curved header. It scrolls, and the first child overlaps it. */
  hero?: ReactNode;
  footer?: ReactNode;
  fab?: FabProps;
  onRefresh?(): Promise<unknown>;
  /** False gives the children the whole unpadded area, for a `PagedList` or a camera. */
  scrollable?: boolean;
  hideBanner?: boolean;
}

export function Screen({
  title,
  subtitle,
  leading = 'back',
  actions = [],
  appBarContent,
  hero,
  footer,
  fab,
  onRefresh,
  scrollable = true,
  hideBanner,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  const banner = hideBanner ? null : use(ScreenBannerContext);
  const bottomInset = isTabScreen ? 0 : insets.bottom;

  const backAction: AppBarAction = {
    icon: leading === 'back' ? 'arrow-left' : 'close',
    label: t(`common.actions.${leading}`),
    onPress: () => navigation.goBack(),
  };
  const accountAction: AppBarAction = {
    icon: 'account-circle-outline',
    label: t('common.account'),
    onPress: () => navigation.navigate('Settings'),
  };

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingBottom: footer ? 0 : bottomInset },
      ]}
    >
      <AppBar
        title={title}
        subtitle={subtitle}
        leadingAction={isTabScreen ? undefined : backAction}
        actions={isTabScreen ? [...actions, accountAction] : actions}
      >
        {appBarContent}
      </AppBar>
      {!hero && banner}
      <View style={styles.fill}>
        {scrollable ? (
          <ScreenScrollView
            hero={hero}
            onRefresh={onRefresh}
            bottomPadding={fab ? FAB_CLEARANCE : spacing.gutter}
            keyboardOffset={footer ? footerHeight : 0}
          >
            {children}
          </ScreenScrollView>
        ) : (
          children
        )}
        {fab && <Fab {...fab} />}
      </View>
      {hero && banner}
      {footer && (
        <ScreenFooter bottomInset={bottomInset} onHeightChange={setFooterHeight}>
          {footer}
        </ScreenFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
