import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, type ReactNode, type RefAttributes } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE, useTheme } from '@/theme';

export interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content, clear of the home bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

interface ScrollScreenProps extends ScreenProps, Pick<ScrollViewProps, 'refreshControl'> {
  scrollViewProps?: ScrollViewProps & RefAttributes<ScrollView>;
}

/** Returns the bottom padding that keeps scrolling content clear of the tab bar or the home bar. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isInTab ? SIZE.tabBarClearance : insets.bottom + SPACE.xl;
}

/** A centred column inside the safe area. It has no gutter, for content that scrolls by itself, such as a list. */
export function Screen({ header, footer, children, testID }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="main"
      testID={testID}
      style={[
        styles.page,
        {
          backgroundColor: colors.page,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.column}>
        {header}
        {children}
        {footer && (
          <View
            style={[styles.footer, { borderColor: colors.border, paddingBottom: insets.bottom + SPACE.md }]}
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A `Screen` whose children scroll, with the gutter around them and a gap between them. Use it for forms. */
export function ScrollScreen({
  children,
  refreshControl,
  scrollViewProps,
  ...props
}: ScrollScreenProps): ReactNode {
  const bottomClearance = useBottomClearance();
  return (
    <Screen {...props}>
      <ScrollView
        {...scrollViewProps}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: props.footer ? SPACE.lg : bottomClearance }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: SIZE.contentWidth, alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACE.gutter, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
