import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewMode } from '@/domain/tree';
import { VIEW_MODES } from '@/domain/viewModes';
import { useGate } from '@/hooks/useGate';
import { useFeedViewMode, useSaveViewMode } from '@/hooks/useViewMode';
import type { IconName } from '../primitives/Icon';
import { MenuSheet, type MenuAction } from '../primitives/MenuSheet';

const MODE_ICONS: Record<ViewMode, IconName> = {
  article: 'newspaper-outline',
  web: 'globe-outline',
  text: 'reader-outline',
};

interface ViewModeSheetProps {
  feedId: number;
  subtitle?: string;
  visible: boolean;
  onClose(): void;
}

export function ViewModeSheet({ feedId, ...props }: ViewModeSheetProps): ReactNode {
  const { t } = useTranslation('reader');
  const textGate = useGate('textMode');
  const savedMode = useFeedViewMode(feedId);
  const saveViewMode = useSaveViewMode();
  if (savedMode === undefined) return null;

  const actions = VIEW_MODES.map((viewMode): MenuAction => {
    const saveChoice = (): void => saveViewMode({ feedId, viewMode });
    const isLocked = viewMode === 'text' && !textGate.canEdit;
    return {
      label: t(`mode.${viewMode}`),
      hint: t(`modeHint.${viewMode}`),
      icon: MODE_ICONS[viewMode],
      checked: viewMode === savedMode,
      isLocked,
      onPress: isLocked ? textGate.openPremium : saveChoice,
    };
  });

  return <MenuSheet {...props} title={t('viewMode')} actions={actions} testID="view-mode-sheet" />;
}
