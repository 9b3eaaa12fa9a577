import { SERVICE_IDS, SERVICES, type ServiceId } from '@riffle/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PressableCard } from '@/components/primitives/Card';
import { Header } from '@/components/primitives/Header';
import { GroupTitle } from '@/components/primitives/RowGroup';
import { ScrollScreen } from '@/components/primitives/Screen';
import { groupBy } from '@/domain/collections';
import { useAddLocalAccount } from '@/hooks/useAccountActions';
import { useAccounts } from '@/hooks/useAccounts';
import { useServiceAvailability } from '@/hooks/useServiceAvailability';
import { getServiceName } from '@/locales/accountName';
import { SPACE } from '@/theme';
import { AccountHeading } from './AccountHeading';
import { BackendErrorNotice } from './BackendErrorNotice';

/** At the default font scale. */
const MIN_CARD_WIDTH = 154;

function getServiceGroup(serviceId: ServiceId): 'hosted' | 'selfHosted' | 'readLater' {
  const { kind, credentialFields, defaultServerUrl } = SERVICES[serviceId];
  if (kind === 'readLater') return kind;
  return credentialFields.includes('serverUrl') && !defaultServerUrl ? 'selfHosted' : 'hosted';
}

const SERVICE_GROUPS = [...groupBy(SERVICE_IDS, getServiceGroup)];

function ServiceCard({ service, isUnavailable }: { service: ServiceId; isUnavailable: boolean }): ReactNode {
  const { t } = useTranslation('accounts');
  const { fontScale } = useWindowDimensions();
  const subtitle = isUnavailable ? t('picker.unavailable') : undefined;
  return (
    <PressableCard
      label={[getServiceName(service), subtitle].filter(Boolean).join(', ')}
      onPress={() => router.navigate({ pathname: '/account/sign-in', params: { service } })}
      style={[styles.card, styles.gridCard, { minWidth: Math.min(fontScale, 1.5) * MIN_CARD_WIDTH }]}
      testID={`service-${service}`}
    >
      <AccountHeading service={service} subtitle={subtitle} />
    </PressableCard>
  );
}

export function ServicePickerScreen(): ReactNode {
  const { t } = useTranslation('accounts');
  const { data: availability, error } = useServiceAvailability();
  const canAddLocalAccount = useAccounts()?.every((account) => account.service !== 'local');
  const addLocalAccount = useAddLocalAccount(() => router.dismissTo('/'));

  return (
    <ScrollScreen testID="service-picker-screen" header={<Header title={t('add')} />}>
      {canAddLocalAccount && (
        <PressableCard
          label={`${getServiceName('local')}, ${t('picker.localHint')}`}
          onPress={addLocalAccount}
          style={styles.card}
          testID="service-local"
        >
          <AccountHeading service="local" subtitle={t('picker.localHint')} />
        </PressableCard>
      )}
      {error && (
        <BackendErrorNotice error={error} title={canAddLocalAccount ? t('picker.needsBackend') : undefined} />
      )}
      {SERVICE_GROUPS.map(([group, services]) => (
        <View key={group} style={styles.group}>
          <GroupTitle>{t(`picker.${group}`)}</GroupTitle>
          <View style={styles.grid}>
            {services.map((service) => (
              <ServiceCard
                key={service}
                service={service}
                isUnavailable={availability?.get(service)?.available === false}
              />
            ))}
          </View>
        </View>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  card: { justifyContent: 'center', padding: SPACE.md },
  gridCard: { flexGrow: 1, flexBasis: '40%' },
});
