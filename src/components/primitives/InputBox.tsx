import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { requestKeyCapture } from '@/stores/keyCaptureStore';
import { RADIUS, SIZE, SPACE, useTheme } from '@/theme';
import { getFontStyle, TEXT_VARIANTS } from '@/theme/typography';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  ref?: Ref<TextInput | null>;
}

interface InputBoxProps extends InputProps {
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bordered input inside `TextField` and `SearchField`. */
export function InputBox({
  label,
  isInvalid = false,
  leading,
  trailing,
  autoFocus,
  ref,
  ...props
}: InputBoxProps): ReactNode {
  const { colors, isDark } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isInvalid ? colors.danger : colors.border;

  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  // The input's own `autoFocus` fires before an enclosing sheet's focus trap has taken over.
  useEffect(() => {
    if (autoFocus) inputRef.current?.focus();
  }, [autoFocus]);

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor: isFocused ? colors.accentText : restingBorderColor },
      ]}
    >
      {leading}
      <TextInput
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accentText}
        {...props}
        ref={inputRef}
        aria-label={label}
        aria-invalid={isInvalid}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          requestKeyCapture();
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { color: props.readOnly ? colors.muted : colors.text },
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.input,
    borderWidth: 1.5,
  },
  input: {
    ...getFontStyle('inter', 'regular'),
    // Mobile Safari zooms in on a field whose text is smaller than 16 points.
    fontSize: TEXT_VARIANTS.cardTitle.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACE.md,
    paddingRight: SPACE.md,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
