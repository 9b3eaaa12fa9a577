import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/primitives/Chip';
import { Text } from '@/components/primitives/Text';
import type { Account } from '@/domain/accounts';
import { getAccountName } from '@/locales/accountName';
import { SPACE } from '@/theme';

interface AccountChipsProps {
  label: string;
  accounts: readonly Account[];
  selectedId: number;
  onSelect(accountId: number): void;
}

export function AccountChips({ label, accounts, selectedId, onSelect }: AccountChipsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      <Text aria-hidden variant="label" style={styles.label}>
        {label}
      </Text>
      {accounts.map((account) => (
        <Chip
          key={account.id}
          role="radio"
          label={getAccountName(account, accounts)}
          checked={account.id === selectedId}
          onPress={() => onSelect(account.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  label: { width: '100%', paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
});
