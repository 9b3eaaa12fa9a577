import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACE } from '@/theme';
import { IconButton } from './IconButton';
import { InputBox, type InputProps } from './InputBox';
import { Text } from './Text';

export interface TextFieldProps extends InputProps {
  hint?: string;
  /** Replaces the hint, and is announced to screen readers. */
  error?: string;
  leading?: ReactNode;
}

/** Capitalisation and autocorrection are off unless set. A `secureTextEntry` field gets a reveal button. */
export function TextField({ hint, error, secureTextEntry, ...props }: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const description = error || hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" style={styles.text}>
        {props.label}
      </Text>
      <InputBox
        {...props}
        accessibilityHint={description}
        isInvalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={
          secureTextEntry && (
            <IconButton
              variant="plain"
              color="muted"
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'hidePassword' : 'showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
      {description ? (
        <Text
          variant="caption"
          weight={error ? 'semibold' : 'regular'}
          color={error ? 'danger' : 'muted'}
          style={styles.text}
        >
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { paddingHorizontal: SPACE.xs },
});
