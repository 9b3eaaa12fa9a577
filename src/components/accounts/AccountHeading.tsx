import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/primitives/Text';
import type { Account, AccountService } from '@/domain/accounts';
import { getHost } from '@/domain/urls';
import { i18n } from '@/locales';
import { getServiceName } from '@/locales/accountName';
import { SPACE } from '@/theme';
import { ServiceTile } from './ServiceTile';

export function describeIdentity({ service, username, serverUrl }: Account): string {
  if (service === 'local') return i18n.t('accounts:details.onDevice');
  return [username, getHost(serverUrl ?? '')].filter(Boolean).join(' · ');
}

interface AccountHeadingProps {
  service: AccountService;
  subtitle?: string;
  /** Drawn at the trailing edge. */
  children?: ReactNode;
}

export function AccountHeading({ service, subtitle, children }: AccountHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <ServiceTile service={service} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{getServiceName(service)}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
});
