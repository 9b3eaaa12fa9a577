import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type ColorName } from '@/theme';
import { internStyle } from '@/theme/internStyle';
import {
  DEFAULT_TEXT_SIZE,
  getFontStyle,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Applies the user's reading font and text size. Set it on article titles and excerpts. */
  isReading?: boolean;
}

const MIN_FONT_SIZE = TEXT_VARIANTS.badge.fontSize;

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isReading = false,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, fontId, textSize } = useTheme();
  const metrics = TEXT_VARIANTS[variant];
  const scale = isReading ? Math.max(textSize / DEFAULT_TEXT_SIZE, MIN_FONT_SIZE / metrics.fontSize) : 1;

  return (
    <NativeText
      {...props}
      style={[
        internStyle({
          ...getFontStyle(isReading ? fontId : 'inter', weight ?? metrics.weight),
          color: colors[color],
          fontSize: Math.round(metrics.fontSize * scale),
          lineHeight: Math.round(metrics.lineHeight * scale),
          letterSpacing: metrics.letterSpacing,
          textAlign: align,
        }),
        style,
      ]}
    />
  );
}
