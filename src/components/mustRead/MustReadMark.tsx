import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/primitives/Icon';

/** A control that encloses the mark hides its label, so that control's own label must include `mustRead:title`. */
export function MustReadMark({ size = 14 }: { size?: number }): ReactNode {
  const { t } = useTranslation('mustRead');
  return (
    <View role="img" aria-label={t('title')} testID="must-read-mark">
      <Icon name="flash" size={size} color="accentText" />
    </View>
  );
}
