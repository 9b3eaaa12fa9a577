import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowClass } from '@/hooks/useWindowClass';
import { SPACE, type Tone } from '@/theme';
import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonAction;
  /** Shown below the action. */
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
  testID,
}: EmptyStateProps): ReactNode {
  const { isShort } = useWindowClass();
  return (
    <View testID={testID} style={styles.container}>
      {!isShort && <IconDisc name={icon} tone={tone} size={76} />}
      <View style={styles.texts}>
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.gutter,
    padding: SPACE.xl,
  },
  texts: { gap: SPACE.sm, width: '100%', maxWidth: 340 },
});
