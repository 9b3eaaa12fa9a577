import { useRef, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEMPLATE_TOKENS, type ShareActionContent } from '@/domain/shareTemplates';
import { SPACE } from '@/theme';
import { Chip } from '../primitives/Chip';
import { FormTextField } from '../primitives/FormTextField';
import type { TextFieldProps } from '../primitives/TextField';

interface TemplateFieldProps extends Omit<TextFieldProps, 'ref'> {
  form: UseFormReturn<ShareActionContent>;
  name: 'subject' | 'template';
}

/** A text field with a chip for each token, which inserts it at the cursor. */
export function TemplateField({ form, name, ...props }: TemplateFieldProps): ReactNode {
  const { t } = useTranslation('actions');
  const selectionRef = useRef({ start: Infinity, end: Infinity });

  function insertToken(token: string): void {
    const text = form.getValues(name);
    const textToCursor = text.slice(0, selectionRef.current.start) + token;
    const options = { shouldDirty: true, shouldValidate: form.getFieldState(name).invalid };
    form.setValue(name, textToCursor + text.slice(selectionRef.current.end), options);
    selectionRef.current = { start: textToCursor.length, end: textToCursor.length };
  }

  return (
    <View>
      <FormTextField
        {...props}
        control={form.control}
        name={name}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
        }}
      />
      <View style={styles.tokens}>
        {TEMPLATE_TOKENS.map((token) => (
          <Chip
            key={token}
            title={token}
            label={t('form.insertToken', { token, field: props.label })}
            onPress={() => insertToken(token)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tokens: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, marginTop: SPACE.xs },
});
