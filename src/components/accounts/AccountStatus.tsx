import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import type { Account } from '@/domain/accounts';
import { useAccountStatus, type AccountStatusSummary } from '@/hooks/useAccountStatus';
import { SPACE, type ColorName } from '@/theme';

const APPEARANCES: Record<AccountStatusSummary['state'], { icon: IconName; color: ColorName }> = {
  syncing: { icon: 'sync', color: 'accentText' },
  authFailed: { icon: 'lock-closed', color: 'danger' },
  paused: { icon: 'pause-circle', color: 'warning' },
  offline: { icon: 'cloud-offline', color: 'warning' },
  backendDown: { icon: 'cloud-offline', color: 'warning' },
  failed: { icon: 'alert-circle', color: 'danger' },
  neverSynced: { icon: 'time', color: 'muted' },
  synced: { icon: 'checkmark-circle', color: 'muted' },
};

export function AccountStatus({ account }: { account: Account }): ReactNode {
  const { state, text } = useAccountStatus(account);
  const { icon, color } = APPEARANCES[state];
  return (
    <View style={styles.line}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.text} testID={`account-status-${account.id}`}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  text: { flexShrink: 1 },
});
