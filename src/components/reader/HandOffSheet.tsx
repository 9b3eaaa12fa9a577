import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { buildHandOffPath } from '@/domain/links';
import type { SharedLink } from '@/domain/shareTemplates';
import { getHost } from '@/domain/urls';
import { getApiUrl } from '@/services/apiUrl';
import { copyLink } from '@/services/share/appLinks';
import { hasSystemShareSheet, openSystemShareSheet } from '@/services/share/systemShare';
import { MenuSheet, type MenuAction } from '../primitives/MenuSheet';

interface HandOffSheetProps extends SharedLink {
  visible: boolean;
  onClose(): void;
}

export function HandOffSheet({ url, title, ...props }: HandOffSheetProps): ReactNode {
  const { t } = useTranslation('reader');
  const path = buildHandOffPath(url);
  const appLink = `riffle://${path}`;
  // The backend also serves the browser build.
  const browserAppUrl = Platform.OS === 'web' ? window.location.origin : getApiUrl();

  const actions: (MenuAction | false)[] = [
    hasSystemShareSheet() && {
      label: t('handOff.send'),
      hint: t('handOff.sendHint'),
      icon: 'share-outline',
      onPress: () => openSystemShareSheet({ url: appLink, title }),
    },
    {
      label: t('handOff.copyAppLink'),
      hint: t('handOff.copyAppLinkHint'),
      icon: 'phone-portrait-outline',
      onPress: () => copyLink(appLink),
    },
    browserAppUrl !== null && {
      label: t('handOff.copyBrowserLink'),
      hint: t('handOff.copyBrowserLinkHint', { host: getHost(browserAppUrl) }),
      icon: 'laptop-outline',
      onPress: () => copyLink(`${browserAppUrl}/${path}`),
    },
  ];

  return (
    <MenuSheet
      {...props}
      title={t('handOff.title')}
      subtitle={t('handOff.subtitle')}
      actions={actions.filter((action) => action !== false)}
      testID="hand-off-sheet"
    />
  );
}
