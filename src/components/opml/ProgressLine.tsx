import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/primitives/ProgressBar';
import { Text } from '@/components/primitives/Text';
import type { ImportProgress } from '@/db/opmlImport';
import { SPACE } from '@/theme';

export function ProgressLine({ label, progress }: { label: string; progress: ImportProgress }): ReactNode {
  return (
    <View style={styles.line} testID="import-progress">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <ProgressBar label={label} fraction={progress.doneCount / progress.totalCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: SPACE.sm },
});
