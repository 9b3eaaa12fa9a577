import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ArticleListModel } from '@/hooks/list/useArticleList';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { MenuSheet } from '../primitives/MenuSheet';
import { SegmentedControl } from '../primitives/SegmentedControl';

const ORDERS = ['newest', 'oldest'] as const;
const LAYOUTS = ['full', 'compact', 'headlines'] as const;

interface ListOptionsSheetProps {
  model: ArticleListModel;
  visible: boolean;
  onClose(): void;
  onRefresh(): void;
}

export function ListOptionsSheet({ model, onRefresh, ...sheetProps }: ListOptionsSheetProps): ReactNode {
  const { t } = useTranslation(['list', 'marking']);
  const currentLayout = useSettingsStore((state) => state.layout);
  return (
    <MenuSheet
      {...sheetProps}
      title={t('options')}
      actions={[
        { label: t('refresh'), icon: 'refresh', onPress: onRefresh },
        {
          label: t('marking:history.title'),
          icon: 'arrow-undo-outline',
          onPress: () => router.push('/history'),
        },
      ]}
    >
      <SegmentedControl
        label={t('order.label')}
        options={ORDERS.map((value) => ({ value, label: t(`order.${value}`) }))}
        value={model.view.order}
        onChange={(order) => model.setPreferences({ order })}
      />
      <SegmentedControl
        label={t('layout.label')}
        options={LAYOUTS.map((value) => ({ value, label: t(`layout.${value}`) }))}
        value={currentLayout}
        onChange={(layout) => updateSettings({ layout })}
      />
    </MenuSheet>
  );
}
