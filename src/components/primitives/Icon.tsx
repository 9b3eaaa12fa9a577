import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { useTheme, type ColorName } from '@/theme';
import { internStyle } from '@/theme/internStyle';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the enclosing control's label must carry its meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  // The font loads at start-up, so the glyph needs none of the `Ionicons` component's loading state.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={internStyle({ fontFamily: Ionicons.getFontFamily(), fontSize: size, color: colors[color] })}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
