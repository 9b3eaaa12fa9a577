import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHARE_ACTION_KINDS } from '@/domain/shareTemplates';
import { useGate } from '@/hooks/useGate';
import { useShareActionStore } from '@/stores/shareActionStore';
import { LockedScreen } from '../premium/LockedScreen';
import { ReadOnlyNotice } from '../premium/ReadOnlyNotice';
import { Button } from '../primitives/Button';
import { Header } from '../primitives/Header';
import { RowGroup } from '../primitives/RowGroup';
import { LinkRow } from '../primitives/Rows';
import { ScrollScreen } from '../primitives/Screen';
import { ActionGroup } from './ActionGroup';

export function ActionsScreen(): ReactNode {
  const { t } = useTranslation(['actions', 'common']);
  const gate = useGate('urlActions');
  const allActions = useShareActionStore((state) => state.actions);
  const [isReordering, setIsReordering] = useState(false);
  if (!gate.canView) return <LockedScreen feature="urlActions" />;

  const groups = SHARE_ACTION_KINDS.map((kind) => ({
    kind,
    actions: allActions.filter((action) => action.kind === kind),
  }));
  const canReorder = gate.canEdit && groups.some(({ actions }) => actions.length > 1);

  return (
    <ScrollScreen
      testID="actions-screen"
      header={
        <Header title={t('title')}>
          {canReorder && (
            <Button
              label={t(isReordering ? 'common:done' : 'reorder')}
              variant={isReordering ? 'primary' : 'secondary'}
              size="small"
              onPress={() => setIsReordering(!isReordering)}
            />
          )}
        </Header>
      }
    >
      <ReadOnlyNotice feature="urlActions" />
      {groups.map((group) => (
        <ActionGroup key={group.kind} {...group} isReordering={canReorder && isReordering} />
      ))}
      <RowGroup title={t('more')}>
        <LinkRow
          label={t('directory.title')}
          hint={t('directory.hint')}
          icon="apps-outline"
          isLocked={!gate.canEdit}
          onPress={() => gate.requireEdit(() => router.navigate('/actions/directory'))}
        />
        <LinkRow
          label={t('import.title')}
          hint={t('import.hint')}
          icon="download-outline"
          isLocked={!gate.canEdit}
          onPress={() => gate.requireEdit(() => router.navigate('/actions/import'))}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
