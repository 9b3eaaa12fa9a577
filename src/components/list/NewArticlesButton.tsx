import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { Button } from '../primitives/Button';

/** Floats above the rows, so that its arrival moves none of them. */
export function NewArticlesButton({ count, onPress }: { count: number; onPress(): void }): ReactNode {
  const { t } = useTranslation('list');
  const { colors } = useTheme();
  return (
    <Button
      size="small"
      icon="arrow-up"
      label={t('newArticles', { count })}
      hint={t('newArticlesHint')}
      onPress={onPress}
      testID="button-new-articles"
      style={[styles.button, { boxShadow: `0 4px 12px ${colors.shadow}` }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: SPACE.sm, zIndex: 1, alignSelf: 'center', borderRadius: RADIUS.round },
});
