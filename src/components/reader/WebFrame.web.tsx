import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canFramePage } from '@/domain/links';
import { openContentLink } from '@/services/share/appLinks';
import { SPACE, useTheme } from '@/theme';
import { Button } from '../primitives/Button';
import { EmptyState } from '../primitives/EmptyState';
import { Text } from '../primitives/Text';
import type { WebFrameProps } from './frameProps';

/**
 * Never add `allow-same-origin`. Without it the frame's origin is opaque, so even a page that redirects to the app
 * cannot reach its storage. The server also forbids framing the app.
 */
const SANDBOX = 'allow-scripts allow-forms allow-popups allow-popups-to-escape-sandbox';

export function WebFrame({ title, url }: WebFrameProps): ReactNode {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();

  if (!canFramePage(url, window.location.origin)) {
    return <EmptyState icon="globe-outline" title={t('web.refused')} message={t('web.refusedHint')} />;
  }
  return (
    <>
      <iframe
        title={title}
        src={url}
        sandbox={SANDBOX}
        referrerPolicy="no-referrer"
        data-testid="web-frame"
        // A page that sets no background expects the browser's light canvas behind it.
        style={{
          flex: 1,
          width: '100%',
          minHeight: 0,
          border: 0,
          colorScheme: 'light',
          background: 'Canvas',
        }}
      />
      {/* A browser does not tell the app when a site refuses to be framed. */}
      <View style={[styles.hint, { backgroundColor: colors.inset }]}>
        <Text variant="caption" color="muted" style={styles.hintText}>
          {t('web.framingHint')}
        </Text>
        <Button label={t('web.open')} variant="plain" size="small" onPress={() => openContentLink(url)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', paddingLeft: SPACE.lg },
  hintText: { flexShrink: 1 },
});
