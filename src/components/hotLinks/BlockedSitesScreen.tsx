import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGate } from '@/hooks/useGate';
import { setDomainBlocked } from '@/services/blockList';
import { useSettingsStore } from '@/stores/settingsStore';
import { SPACE } from '@/theme';
import { LockedScreen } from '../premium/LockedScreen';
import { ReadOnlyNotice } from '../premium/ReadOnlyNotice';
import { Button } from '../primitives/Button';
import { EmptyState } from '../primitives/EmptyState';
import { Header } from '../primitives/Header';
import { RowGroup } from '../primitives/RowGroup';
import { ScrollScreen } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { BlockSiteForm } from './BlockSiteForm';

export function BlockedSitesScreen(): ReactNode {
  const { t } = useTranslation('hotLinks');
  const gate = useGate('hotLinks');
  const blockedDomains = useSettingsStore((state) => state.blockedDomains);

  if (!gate.canView) return <LockedScreen feature="hotLinks" />;
  return (
    <ScrollScreen testID="blocked-sites-screen" header={<Header title={t('blocked.title')} />}>
      {gate.canEdit ? <BlockSiteForm /> : <ReadOnlyNotice feature="hotLinks" />}
      {blockedDomains.length === 0 ? (
        <EmptyState icon="ban" title={t('blocked.emptyTitle')} message={t('blocked.emptyMessage')} />
      ) : (
        <RowGroup title={t('blocked.group')}>
          {blockedDomains.map((domain) => (
            <View key={domain} style={styles.row}>
              <Text variant="rowTitle" style={styles.domain}>
                {domain}
              </Text>
              <Button
                variant="plain"
                size="small"
                title={t('blocked.unblock')}
                label={t('blocked.unblockLabel', { domain })}
                onPress={() => gate.requireEdit(() => setDomainBlocked(domain, false))}
              />
            </View>
          ))}
        </RowGroup>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.lg, paddingVertical: SPACE.xs },
  domain: { flex: 1 },
});
