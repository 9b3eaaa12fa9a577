import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type FocusEvent, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ViewMode } from '@/domain/tree';
import { VIEW_MODES } from '@/domain/viewModes';
import { useGate } from '@/hooks/useGate';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { goBack } from '@/services/navigation';
import { DURATION_MS, SIZE, SPACE, useTheme } from '@/theme';
import { IconButton } from '../primitives/IconButton';
import { SegmentedControl, type Segment } from '../primitives/SegmentedControl';
import { TOP_BAR_HEIGHT } from './document/documentShell';
import type { ReaderActions } from './useReaderActions';

export const BOTTOM_BAR_HEIGHT = 56;

const BOTTOM_ACTION_IDS = [
  'toggleRead',
  'toggleStar',
  'share',
  'openInBrowser',
  'handOff',
  'previous',
  'next',
] as const;

interface ReaderToolbarsProps {
  actions: ReaderActions;
  /** `undefined` while loading. */
  mode: ViewMode | undefined;
  isHidden: boolean;
  onChooseMode(mode: ViewMode): void;
  onKeyboardFocusChange(hasKeyboardFocus: boolean): void;
  /** The page, which lies beneath the toolbars and between them in focus order. */
  children: ReactNode;
}

/** A browser also focuses a button that is tapped. */
function isKeyboardFocus({ target }: FocusEvent): boolean {
  return Platform.OS !== 'web' || (target as unknown as Element).matches(':focus-visible');
}

function useSlideStyle(offset: `${number}%`): AnimatedStyle<ViewStyle> {
  const duration = useReducedMotion() ? 0 : DURATION_MS.quick;
  return useAnimatedStyle(() => ({ transform: [{ translateY: withTiming(offset, { duration }) }] }));
}

export function ReaderToolbars({
  actions,
  mode,
  isHidden,
  onChooseMode,
  onKeyboardFocusChange,
  children,
}: ReaderToolbarsProps): ReactNode {
  const { t } = useTranslation(['reader', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTextLocked = !useGate('textMode').canEdit;
  const topSlideStyle = useSlideStyle(isHidden ? '-100%' : '0%');
  const bottomSlideStyle = useSlideStyle(isHidden ? '100%' : '0%');

  const barStyle = {
    backgroundColor: colors.page,
    borderColor: colors.border,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const focusHandlers = {
    onFocus: (event: FocusEvent): void => onKeyboardFocusChange(isKeyboardFocus(event)),
    onBlur: (): void => onKeyboardFocusChange(false),
  };
  const modeOptions = VIEW_MODES.map((value): Segment<ViewMode> => ({
    value,
    label: t(`mode.${value}`),
    ...(value === 'text' && isTextLocked && { icon: 'lock-closed', hint: t('common:premium') }),
  }));

  return (
    <View style={styles.container}>
      <Animated.View testID="reader-top-bar" style={[styles.bar, styles.top, barStyle, topSlideStyle]}>
        <View {...focusHandlers} style={[styles.row, styles.topRow]}>
          <IconButton
            variant="plain"
            icon="chevron-back"
            label={t('common:back')}
            onPress={() => goBack()}
            testID="button-back"
          />
          {mode && (
            <SegmentedControl
              label={t('viewMode')}
              options={modeOptions}
              value={mode}
              onChange={onChooseMode}
              style={styles.switcher}
            />
          )}
          <IconButton variant="plain" {...actions.toggleMustRead} />
        </View>
      </Animated.View>
      {children}
      <Animated.View
        testID="reader-bottom-bar"
        style={[styles.bar, styles.bottom, barStyle, { paddingBottom: insets.bottom }, bottomSlideStyle]}
      >
        <View {...focusHandlers} style={[styles.row, styles.bottomRow]}>
          {BOTTOM_ACTION_IDS.map((id) => (
            <IconButton key={id} variant="plain" {...actions[id]} />
          ))}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser would scroll a `hidden` container to reach a focused button of a hidden toolbar.
  container: { flex: 1, overflow: Platform.OS === 'web' ? ('clip' as 'hidden') : 'hidden' },
  bar: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  top: { top: 0, borderBottomWidth: StyleSheet.hairlineWidth },
  bottom: { bottom: 0, borderTopWidth: StyleSheet.hairlineWidth },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: SIZE.contentWidth,
    paddingHorizontal: 6,
  },
  topRow: { gap: SPACE.xs, minHeight: TOP_BAR_HEIGHT },
  bottomRow: { height: BOTTOM_BAR_HEIGHT },
  switcher: { flex: 1, maxWidth: 260 },
});
