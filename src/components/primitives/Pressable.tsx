import {
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Platform,
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { focusView } from '@/services/focus';
import { SIZE, useTheme } from '@/theme';
import { SheetCursorContext } from './sheets/sheetCursor';

export interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'accessibilityLabel' | 'aria-label' | 'onPress'
> {
  /** What a screen reader says. */
  label: string;
  hint?: string;
  /** The state of a tab or toggle button. */
  selected?: boolean;
  /** The state of a switch, radio button or checkbox. */
  checked?: boolean;
  autoFocus?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming. */
  pressedStyle?: StyleProp<ViewStyle>;
  ref?: Ref<View | null>;
}

const IS_WEB = Platform.OS === 'web';

export function Pressable({
  label,
  hint,
  role = 'button',
  selected,
  checked,
  autoFocus = false,
  style,
  pressedStyle = styles.pressed,
  ref,
  ...props
}: PressableProps): ReactNode {
  const { colors } = useTheme();
  const viewRef = useRef<View>(null);
  // Browsers draw the focus ring with `:focus-visible`, in index.html.
  const [hasFocusRing, setHasFocusRing] = useState(false);
  // ARIA does not allow `aria-selected` on a button, and React Native has no `aria-pressed`.
  const selectedAttribute = IS_WEB && role === 'button' ? 'aria-pressed' : 'aria-selected';

  useImperativeHandle<View | null, View | null>(ref, () => viewRef.current, []);
  useEffect(() => {
    if (autoFocus && viewRef.current) focusView(viewRef.current);
  }, [autoFocus]);

  const sheetCursor = useContext(SheetCursorContext);
  const handleKeyPress = useEffectEvent(() => props.onPress?.());
  useEffect(() => {
    if (!viewRef.current || props.disabled) return;
    return sheetCursor?.addControl({
      view: viewRef.current,
      isInitial: autoFocus,
      press: () => handleKeyPress(),
      setHighlighted: setHasFocusRing,
    });
  }, [sheetCursor, autoFocus, props.disabled]);

  return (
    <NativePressable
      accessibilityHint={hint}
      aria-checked={checked}
      {...{ [selectedAttribute]: selected }}
      {...props}
      ref={viewRef}
      role={role}
      aria-label={label}
      onFocus={(event) => {
        setHasFocusRing(!IS_WEB);
        props.onFocus?.(event);
      }}
      onBlur={(event) => {
        setHasFocusRing(false);
        props.onBlur?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        props.disabled && styles.disabled,
        style,
        pressed && pressedStyle,
        hasFocusRing && [styles.focusRing, { outlineColor: colors.accentText }],
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
  focusRing: { outlineWidth: 2, outlineOffset: -2 },
});
