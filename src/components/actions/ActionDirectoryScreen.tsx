import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { DIRECTORY_URL_ACTIONS } from '@/domain/actionDirectory';
import { isSameAction, type ShareActionContent } from '@/domain/shareTemplates';
import { useGate } from '@/hooks/useGate';
import { addShareActions, useShareActionStore } from '@/stores/shareActionStore';
import { showToast } from '@/stores/toastStore';
import { LockedScreen } from '../premium/LockedScreen';
import { Header } from '../primitives/Header';
import { Icon } from '../primitives/Icon';
import { RowGroup } from '../primitives/RowGroup';
import { ActionRow } from '../primitives/Rows';
import { ScrollScreen } from '../primitives/Screen';

const URL_GROUP_IDS = ['tasks', 'web'] as const;
const EMAIL_ENTRY_IDS = ['link', 'recommend'] as const;

function DirectoryRow({ hint, ...content }: ShareActionContent & { hint: string }): ReactNode {
  const { t } = useTranslation('actions');
  const isAdded = useShareActionStore((state) =>
    state.actions.some((action) => isSameAction(action, content)),
  );

  function addAction(): void {
    if (!isAdded) addShareActions([content]);
    showToast({ message: t('directory.inShareSheet', { name: content.name }) });
  }

  return (
    <ActionRow
      label={content.name}
      hint={hint}
      value={t(isAdded ? 'directory.added' : 'directory.add')}
      onPress={addAction}
    >
      <Icon
        name={isAdded ? 'checkmark-circle' : 'add-circle'}
        size={24}
        color={isAdded ? 'success' : 'accentText'}
      />
    </ActionRow>
  );
}

export function ActionDirectoryScreen(): ReactNode {
  const { t } = useTranslation('actions', { keyPrefix: 'directory' });
  const gate = useGate('urlActions');
  if (!gate.canEdit) return <LockedScreen feature="urlActions" />;

  return (
    <ScrollScreen testID="action-directory-screen" header={<Header title={t('title')} />}>
      {URL_GROUP_IDS.map((groupId) => (
        <RowGroup key={groupId} title={t(`group.${groupId}`)}>
          {DIRECTORY_URL_ACTIONS[groupId]
            .filter(({ isAppleOnly }) => !isAppleOnly || Platform.OS !== 'android')
            .map(({ id, template }) => (
              <DirectoryRow
                key={id}
                kind="url"
                name={t(`entry.${id}.name`)}
                hint={t(`entry.${id}.hint`)}
                subject=""
                template={template}
              />
            ))}
        </RowGroup>
      ))}
      <RowGroup title={t('group.email')}>
        {EMAIL_ENTRY_IDS.map((id) => (
          <DirectoryRow
            key={id}
            kind="email"
            name={t(`entry.${id}.name`)}
            hint={t(`entry.${id}.hint`)}
            subject={t(`entry.${id}.subject`)}
            template={t(`entry.${id}.body`)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
