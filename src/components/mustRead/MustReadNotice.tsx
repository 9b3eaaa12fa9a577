import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MenuSheet } from '@/components/primitives/MenuSheet';
import { Notice } from '@/components/primitives/Notice';
import type { Caveat } from '@/domain/mustReadStatus';
import { useAccounts } from '@/hooks/useAccounts';
import { useCurrentMinute } from '@/hooks/useCurrentTime';
import { describeCaveats } from '@/locales/describeCaveats';
import { SPACE } from '@/theme';
import { useCaveatFixes } from './useCaveatFixes';

/** Warns above the articles that the list may be incomplete. */
export function MustReadNotice({ problems }: { problems: readonly Caveat[] }): ReactNode {
  const { t } = useTranslation('mustRead');
  const now = useCurrentMinute();
  const accounts = useAccounts() ?? [];
  const fixes = useCaveatFixes(problems);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View style={styles.notice}>
      <Notice
        testID="must-read-notice"
        tone="warning"
        message={t('status.incomplete', { caveats: describeCaveats(problems, accounts, now) })}
        action={{ label: t('status.details'), onPress: () => setIsSheetVisible(true) }}
      />
      <MenuSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('status.detailsTitle')}
        actions={fixes}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
});
