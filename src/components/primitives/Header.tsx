import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/services/navigation';
import { SPACE } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A longer title above a subtitle is set smaller, since it has only one line. */
const MAX_LARGE_TITLE_LENGTH = 15;

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `tab` has the large title and no back button. */
  variant?: 'stack' | 'tab';
  onBack?(): void;
  /** Trailing buttons. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  variant = 'stack',
  onBack = goBack,
  children,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const isTab = variant === 'tab';
  const stackTitleVariant = subtitle && title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'sheetTitle';
  return (
    <View style={styles.header}>
      {!isTab && (
        <IconButton
          icon="chevron-back"
          label={t('back')}
          onPress={() => onBack()}
          style={styles.back}
          testID="button-back"
        />
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isTab ? 'screenTitle' : stackTitleVariant}
          numberOfLines={subtitle ? 1 : 2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 68,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
  },
  back: { marginRight: SPACE.xs },
  titles: { flex: 1 },
});
