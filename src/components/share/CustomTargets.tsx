import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHARE_ACTION_FEATURES, type ShareAction, type ShareActionKind } from '@/domain/shareTemplates';
import { useGate } from '@/hooks/useGate';
import { useShareActionStore } from '@/stores/shareActionStore';
import { ACTION_ICONS } from '../actions/actionIcons';
import { RowGroup } from '../primitives/RowGroup';
import { ActionRow } from '../primitives/Rows';

interface CustomTargetsProps {
  kind: ShareActionKind;
  onRun(action: ShareAction): void;
  closeThenRun(action: () => void): void;
}

/** Lists the user's actions of one kind or, with none, a way to add one. */
export function CustomTargets({ kind, onRun, closeThenRun }: CustomTargetsProps): ReactNode {
  const { t } = useTranslation('actions');
  const gate = useGate(SHARE_ACTION_FEATURES[kind]);
  const actions = useShareActionStore((state) => state.actions).filter((action) => action.kind === kind);

  return (
    <RowGroup title={t(`${kind}.group`)}>
      {actions.map((action) => (
        <ActionRow
          key={action.id}
          label={action.name}
          icon={ACTION_ICONS[kind]}
          isLocked={!gate.canEdit}
          onPress={() => (gate.canEdit ? onRun(action) : closeThenRun(gate.openPremium))}
        />
      ))}
      {actions.length === 0 && (
        <ActionRow
          label={t(`${kind}.setUp`)}
          icon="add"
          tone="neutral"
          isLocked={!gate.canEdit}
          onPress={() => closeThenRun(() => gate.requireEdit(() => router.navigate('/actions')))}
        />
      )}
    </RowGroup>
  );
}
