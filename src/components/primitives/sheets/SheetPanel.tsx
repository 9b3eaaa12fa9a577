import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CommandHandlers } from '@/services/keyboard/commandRegistry';
import { RADIUS, SIZE, SPACE, useTheme } from '@/theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { ToastHost } from '../toast/ToastHost';
import { SheetCommandLayer } from './SheetCommandLayer';
import { SheetCursor, SheetCursorContext } from './sheetCursor';
import { useSheetMotion } from './useSheetMotion';

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Called for the close button, the scrim, a downward drag, Escape and Android's back. */
  onClose(): void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Set to false when `children` scroll by themselves, as a list does. */
  scrollable?: boolean;
  /** Keyboard commands that work while the sheet is open. */
  commands?: CommandHandlers;
  children?: ReactNode;
  testID?: string;
}

/** Keeps its last children while frozen, because callers clear a sheet's data as soon as it starts to close. */
const Freeze = memo(
  function Freeze({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previous, next) => next.isFrozen,
);

export function SheetPanel({
  isOpen,
  title,
  subtitle,
  onClose,
  footer,
  scrollable = true,
  commands,
  children,
  testID,
}: SheetContentProps & { isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { dragGesture, scrimStyle, panelStyle, measurePanel } = useSheetMotion(isOpen, onClose);
  const [cursor] = useState(() => (Platform.OS === 'web' ? null : new SheetCursor()));
  const contentStyle = [styles.content, { paddingBottom: footer ? SPACE.md : SPACE.gutter }];

  return (
    <SheetCommandLayer isActive={isOpen} commands={{ back: onClose, ...cursor?.commands, ...commands }}>
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.overlay, !isOpen && styles.closing]}
      >
        <Animated.View
          testID="sheet-scrim"
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            // A browser would otherwise send this touch's click to whatever the scrim covered.
            event.preventDefault();
            onClose();
          }}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: insets.top + SPACE.xxl }]}
        >
          <Animated.View
            testID={testID}
            onLayout={measurePanel}
            style={[
              styles.panel,
              { backgroundColor: colors.surface, paddingBottom: insets.bottom },
              panelStyle,
            ]}
          >
            <Freeze isFrozen={!isOpen}>
              <SheetCursorContext value={cursor}>
                <GestureDetector gesture={dragGesture}>
                  <View collapsable={false}>
                    <View style={[styles.handle, { backgroundColor: colors.border }]} />
                    <View style={styles.header}>
                      <View style={styles.titles}>
                        <Text role="heading" variant="sheetTitle" numberOfLines={3}>
                          {title}
                        </Text>
                        {subtitle ? (
                          <Text color="muted" numberOfLines={2}>
                            {subtitle}
                          </Text>
                        ) : null}
                      </View>
                      <IconButton
                        icon="close"
                        variant="plain"
                        color="muted"
                        label={t('close')}
                        onPress={() => onClose()}
                        testID="button-close-sheet"
                      />
                    </View>
                  </View>
                </GestureDetector>
                {scrollable ? (
                  <ScrollView
                    ref={cursor?.scrollViewRef}
                    keyboardShouldPersistTaps="handled"
                    alwaysBounceVertical={false}
                  >
                    <View ref={cursor?.contentRef} style={contentStyle}>
                      {children}
                    </View>
                  </ScrollView>
                ) : (
                  <View style={[contentStyle, styles.shrinkable]}>{children}</View>
                )}
                {footer && <View style={styles.footer}>{footer}</View>}
              </SheetCursorContext>
            </Freeze>
          </Animated.View>
        </KeyboardAvoidingView>
        {isOpen && <ToastHost position="top" />}
      </View>
    </SheetCommandLayer>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  closing: { pointerEvents: 'none' },
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.sheetWidth,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: { alignSelf: 'center', width: 36, height: 5, marginVertical: SPACE.sm, borderRadius: RADIUS.round },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  titles: { flex: 1, gap: SPACE.xxs, paddingVertical: SPACE.sm },
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.gutter },
  shrinkable: { flexShrink: 1 },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.gutter,
  },
});
