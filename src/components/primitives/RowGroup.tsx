import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useTheme } from '@/theme';
import { Card } from './Card';
import { Text } from './Text';

/** The small capitals above a group. */
export function GroupTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="caption" weight="bold" color="muted" style={styles.title}>
      {children}
    </Text>
  );
}

interface RowGroupProps {
  title?: string;
  footer?: string;
  role?: 'radiogroup';
  children: ReactNode;
}

/** A card of rows, with a divider between its direct children. */
export function RowGroup({ title, footer, role, children }: RowGroupProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      {title ? <GroupTitle>{title}</GroupTitle> : null}
      <Card role={role} aria-label={role && title} style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
              {row}
            </Fragment>
          ))}
      </Card>
      {footer ? (
        <Text variant="caption" color="muted" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  title: { paddingHorizontal: SPACE.xs, textTransform: 'uppercase', letterSpacing: 0.6 },
  card: { padding: 0, overflow: 'hidden' },
  divider: { height: StyleSheet.hairlineWidth, marginLeft: SPACE.lg },
  footer: { paddingHorizontal: SPACE.xs },
});
