import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../primitives/IconButton';

interface ListButtonsProps {
  isInToolbar: boolean;
  onSearch(): void;
  onOptions(): void;
}

export function ListButtons({ isInToolbar, onSearch, onOptions }: ListButtonsProps): ReactNode {
  const { t } = useTranslation('list');
  const variant = isInToolbar ? 'plain' : 'disc';
  return (
    <>
      <IconButton
        variant={variant}
        icon="search"
        label={t('search.open')}
        onPress={onSearch}
        testID="button-search-list"
      />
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
