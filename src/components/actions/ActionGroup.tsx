import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SHARE_ACTION_FEATURES, type ShareAction, type ShareActionKind } from '@/domain/shareTemplates';
import { useGate } from '@/hooks/useGate';
import { announceMessage } from '@/services/announce';
import { swapShareActions } from '@/stores/shareActionStore';
import { SPACE } from '@/theme';
import { IconButton } from '../primitives/IconButton';
import { IconDisc } from '../primitives/IconDisc';
import { RowGroup } from '../primitives/RowGroup';
import { ActionRow, LinkRow } from '../primitives/Rows';
import { Text } from '../primitives/Text';
import { ACTION_ICONS } from './actionIcons';

interface ReorderRowProps {
  action: ShareAction;
  /** The actions of its kind, in order. */
  actions: readonly ShareAction[];
}

function ReorderRow({ action, actions }: ReorderRowProps): ReactNode {
  const { t } = useTranslation('actions');
  const { name } = action;

  function renderMoveButton(step: -1 | 1): ReactNode {
    const targetIndex = actions.indexOf(action) + step;
    const neighbour = actions[targetIndex];
    return (
      <IconButton
        variant="plain"
        icon={step < 0 ? 'arrow-up' : 'arrow-down'}
        label={t(step < 0 ? 'moveUp' : 'moveDown', { name })}
        disabled={!neighbour}
        onPress={() => {
          if (neighbour) swapShareActions(action, neighbour);
          announceMessage(t('moved', { name, position: targetIndex + 1, total: actions.length }));
        }}
      />
    );
  }

  return (
    <View style={styles.row}>
      <IconDisc name={ACTION_ICONS[action.kind]} />
      <Text variant="rowTitle" style={styles.name}>
        {name}
      </Text>
      {renderMoveButton(-1)}
      {renderMoveButton(1)}
    </View>
  );
}

interface ActionGroupProps {
  kind: ShareActionKind;
  actions: readonly ShareAction[];
  isReordering: boolean;
}

export function ActionGroup({ kind, actions, isReordering }: ActionGroupProps): ReactNode {
  const { t } = useTranslation('actions');
  const gate = useGate(SHARE_ACTION_FEATURES[kind]);
  const openEditor = (params: { kind: ShareActionKind } | { id: number }): void =>
    gate.requireEdit(() => router.navigate({ pathname: '/actions/edit', params }));

  return (
    <RowGroup title={t(`${kind}.group`)} footer={actions.length === 0 ? t(`${kind}.about`) : undefined}>
      {actions.map((action) =>
        isReordering ? (
          <ReorderRow key={action.id} action={action} actions={actions} />
        ) : (
          <LinkRow
            key={action.id}
            label={action.name}
            hint={kind === 'url' ? action.template : action.subject}
            icon={ACTION_ICONS[kind]}
            onPress={() => openEditor({ id: action.id })}
            testID={`action-row-${action.id}`}
          />
        ),
      )}
      <ActionRow
        label={t(`${kind}.new`)}
        icon="add"
        tone="neutral"
        isLocked={!gate.canEdit}
        onPress={() => openEditor({ kind })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  name: { flex: 1, marginLeft: SPACE.md },
});
