import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/theme';

export function PullControl(props: RefreshControlProps): ReactNode {
  const { colors } = useTheme();
  return (
    <RefreshControl
      {...props}
      tintColor={colors.muted}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
