import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../primitives/IconButton';

/** Below this window width the toolbar has no room for Search, which the options sheet also offers. */
const MIN_TOOLBAR_SEARCH_WIDTH = 360;

interface ListButtonsProps {
  isInToolbar: boolean;
  onSearch(): void;
  onOptions(): void;
}

export function ListButtons({ isInToolbar, onSearch, onOptions }: ListButtonsProps): ReactNode {
  const { t } = useTranslation('list');
  const { width, fontScale } = useWindowDimensions();
  const variant = isInToolbar ? 'plain' : 'disc';
  return (
    <>
      {(!isInToolbar || width / fontScale >= MIN_TOOLBAR_SEARCH_WIDTH) && (
        <IconButton
          variant={variant}
          icon="search"
          label={t('search.open')}
          onPress={onSearch}
          testID="button-search-list"
        />
      )}
      <IconButton
        variant={variant}
        icon="options-outline"
        label={t('options')}
        onPress={onOptions}
        testID="button-list-options"
      />
    </>
  );
}
