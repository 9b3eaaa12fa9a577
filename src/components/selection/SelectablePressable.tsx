import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Pressable, type PressableProps } from '@/components/primitives/Pressable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCommands } from '@/hooks/useCommands';
import type { CommandHandlers } from '@/services/keyboard/commandRegistry';
import { useTheme } from '@/theme';
import { SelectionContext } from './selectionStore';

export interface SelectablePressableProps extends Omit<PressableProps, 'children' | 'onPress'> {
  selectionKey: string;
  onPress(): void;
  /** Called only while the control is selected. Enter always presses it. */
  getCommands?(): CommandHandlers;
  /** The corner radius, which the selection ring follows. */
  radius: number;
  children: ReactNode;
}

function SelectionCommands({ getCommands }: { getCommands(): CommandHandlers }): null {
  useCommands(getCommands);
  return null;
}

function SelectionRing({ label, radius }: Pick<SelectablePressableProps, 'label' | 'radius'>): ReactNode {
  const { colors } = useTheme();
  // Later changes of the label are not announced, or a sync would keep repeating the unread count.
  const [initialLabel] = useState(label);
  useAnnouncement(initialLabel);
  return (
    <View
      testID="selection-ring"
      style={[
        StyleSheet.absoluteFill,
        styles.ring,
        { borderRadius: radius, borderColor: colors.accentText, boxShadow: `inset 0 0 0 2px ${colors.card}` },
      ]}
    />
  );
}

/** A control that `useKeyboardSelection` can select. */
export function SelectablePressable({
  selectionKey,
  onPress,
  getCommands,
  radius,
  style,
  children,
  ...props
}: SelectablePressableProps): ReactNode {
  const store = useContext(SelectionContext);
  const origin = useStore(store, (selection) => (selection.key === selectionKey ? selection.origin : 'none'));

  return (
    <Pressable
      {...props}
      style={[style, { borderRadius: radius }]}
      onPress={() => onPress()}
      onFocus={() => store.setState({ key: selectionKey, origin: 'focus' })}
      onBlur={() => {
        if (store.getState().origin === 'focus') store.setState({ origin: 'none' });
      }}
    >
      {children}
      {origin === 'keys' && <SelectionRing label={props.label} radius={radius} />}
      {origin !== 'none' && <SelectionCommands getCommands={() => ({ open: onPress, ...getCommands?.() })} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 2, pointerEvents: 'none' },
});
