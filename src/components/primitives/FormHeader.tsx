import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/services/navigation';
import { SPACE } from '@/theme';
import { Button } from './Button';
import { Text } from './Text';

interface FormHeaderProps {
  title: string;
  submitLabel?: string;
  isSubmitting?: boolean;
  onSubmit(): void;
  onCancel?(): void;
}

export function FormHeader({
  title,
  submitLabel,
  isSubmitting,
  onSubmit,
  onCancel = goBack,
}: FormHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Button
        label={t('cancel')}
        variant="plain"
        size="small"
        onPress={() => onCancel()}
        testID="button-cancel"
      />
      <Text role="heading" variant="section" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <Button
        label={submitLabel ?? t('save')}
        size="small"
        loading={isSubmitting}
        onPress={() => onSubmit()}
        testID="button-submit"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 68,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.gutter,
  },
  title: { flex: 1 },
});
