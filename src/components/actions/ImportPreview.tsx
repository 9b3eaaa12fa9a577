import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportEntry } from '@/domain/actionSchema';
import { isSameAction, type ShareActionContent } from '@/domain/shareTemplates';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { goBack } from '@/services/navigation';
import { addShareActions, useShareActionStore } from '@/stores/shareActionStore';
import { showToast } from '@/stores/toastStore';
import { Button } from '../primitives/Button';
import { RowGroup } from '../primitives/RowGroup';
import { CheckboxRow, ValueRow } from '../primitives/Rows';
import { ACTION_ICONS } from './actionIcons';

export function ImportPreview({ entries }: { entries: readonly ImportEntry[] }): ReactNode {
  const { t } = useTranslation('actions');
  const savedActions = useShareActionStore((state) => state.actions);
  const [deselectedActions, setDeselectedActions] = useState<readonly ShareActionContent[]>([]);
  const title = t('import.found', { count: entries.length });
  useAnnouncement(title);

  const validActions = entries.flatMap((entry) => ('action' in entry ? [entry.action] : []));
  const newActions = validActions.filter(
    (action) => [...savedActions, ...validActions].find((other) => isSameAction(other, action)) === action,
  );
  const selectedActions = newActions.filter((action) => !deselectedActions.includes(action));

  function importActions(): void {
    addShareActions(selectedActions);
    goBack();
    showToast({ message: t('import.done', { count: selectedActions.length }) });
  }

  function renderEntry(entry: ImportEntry, index: number): ReactNode {
    if ('error' in entry) {
      const label = entry.name || t('import.unnamed');
      return (
        <ValueRow key={index} label={label} hint={entry.error} icon="alert-circle-outline" tone="danger" />
      );
    }
    const { action } = entry;
    const row = {
      label: action.name,
      hint: `${action.subject}\n${action.template}`.trim(),
      icon: ACTION_ICONS[action.kind],
    };
    if (!newActions.includes(action))
      return <ValueRow key={index} {...row} value={t('import.duplicate')} tone="neutral" />;
    return (
      <CheckboxRow
        key={index}
        {...row}
        checked={selectedActions.includes(action)}
        onChange={(isChecked) =>
          setDeselectedActions(
            isChecked
              ? deselectedActions.filter((other) => other !== action)
              : [...deselectedActions, action],
          )
        }
      />
    );
  }

  return (
    <>
      <RowGroup title={title} footer={t('import.warning')}>
        {entries.map(renderEntry)}
      </RowGroup>
      <Button
        label={t('import.submit', { count: selectedActions.length })}
        disabled={selectedActions.length === 0}
        onPress={importActions}
      />
    </>
  );
}
