import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputProps } from './InputBox';

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      enterKeyHint="search"
      placeholder={props.label}
      {...props}
      leading={<Icon name="search" size={18} color="muted" />}
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            color="muted"
            icon="close-circle"
            label={t('clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
