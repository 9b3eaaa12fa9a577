import { createContext, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNetworkStore } from '@/stores/networkStore';
import { EmptyState } from '../primitives/EmptyState';
import type { WebFrameProps } from './frameProps';
import { WebFrame } from './WebFrame';

/** How much of the page the toolbars cover. A site's own layout leaves no room for them. */
export const ToolbarInsetsContext = createContext({ paddingTop: 0, paddingBottom: 0 });

export function WebPage({ onShowArticle, ...props }: WebFrameProps & { onShowArticle(): void }): ReactNode {
  const { t } = useTranslation(['reader', 'common']);
  const toolbarInsets = useContext(ToolbarInsetsContext);
  const isOnline = useNetworkStore((state) => state.isOnline);
  // A page that has loaded stays readable when the connection drops.
  const [hasBeenOnline, setHasBeenOnline] = useState(isOnline);
  if (isOnline && !hasBeenOnline) setHasBeenOnline(true);
  useAnnouncement(hasBeenOnline ? undefined : t('common:offline'));

  return (
    <View style={[{ flex: 1 }, toolbarInsets]}>
      {hasBeenOnline ? (
        <WebFrame {...props} />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('common:offline')}
          message={t('web.offlineHint')}
          action={{ label: t('web.showArticle'), onPress: onShowArticle }}
        />
      )}
    </View>
  );
}
