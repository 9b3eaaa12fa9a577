import type { SmtpSettings } from '@riffle/contract';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import { FormTextField } from '../primitives/FormTextField';
import { Notice } from '../primitives/Notice';
import { SegmentedControl } from '../primitives/SegmentedControl';
import { Text } from '../primitives/Text';
import { TextField } from '../primitives/TextField';

type Security = SmtpSettings['security'];

const SECURITY_MODES = ['tls', 'starttls', 'none'] as const;
const DEFAULT_PORTS: Record<Security, number> = { tls: 465, starttls: 587, none: 25 };

export const EMPTY_SMTP_SETTINGS: SmtpSettings = {
  host: '',
  port: DEFAULT_PORTS.starttls,
  security: 'starttls',
  username: '',
  password: '',
  fromAddress: '',
};

interface SmtpFieldsProps {
  control: Control<SmtpSettings>;
  hasSavedServer: boolean;
}

export function SmtpFields({ control, hasSavedServer }: SmtpFieldsProps): ReactNode {
  const { t } = useTranslation('email');
  const {
    field: { value: security, onChange: setSecurity },
  } = useController({ control, name: 'security' });
  const {
    field: { ref: portRef, value: port, onChange: setPort },
    fieldState: portState,
  } = useController({ control, name: 'port' });

  function changeSecurity(nextSecurity: Security): void {
    if (port === DEFAULT_PORTS[security]) setPort(DEFAULT_PORTS[nextSecurity]);
    setSecurity(nextSecurity);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="fromAddress"
        label={t('field.fromAddress')}
        placeholder={t('placeholder.address')}
        inputMode="email"
        autoComplete="email"
      />
      <View style={styles.row}>
        <View style={styles.host}>
          <FormTextField
            control={control}
            name="host"
            label={t('field.host')}
            placeholder={t('placeholder.host')}
            inputMode="url"
          />
        </View>
        <View style={styles.port}>
          <TextField
            ref={portRef}
            label={t('field.port')}
            value={port === 0 ? '' : String(port)}
            onChangeText={(text) => setPort(Number(text.replace(/\D/g, '')))}
            error={portState.error?.message}
            inputMode="numeric"
            maxLength={5}
          />
        </View>
      </View>
      <View style={styles.security}>
        <Text aria-hidden variant="label" style={styles.label}>
          {t('field.security')}
        </Text>
        <SegmentedControl
          label={t('field.security')}
          options={SECURITY_MODES.map((value) => ({ value, label: t(`security.${value}`) }))}
          value={security}
          onChange={changeSecurity}
        />
        {security === 'none' && <Notice tone="warning" message={t('settings.unencrypted')} />}
      </View>
      <FormTextField
        control={control}
        name="username"
        label={t('field.username')}
        hint={t('settings.usernameHint')}
        autoComplete="username"
      />
      <FormTextField
        control={control}
        name="password"
        label={t('field.password')}
        hint={t(hasSavedServer ? 'settings.savedPasswordHint' : 'settings.passwordHint')}
        autoComplete="current-password"
        secureTextEntry
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md },
  host: { flex: 5 },
  port: { flex: 2, minWidth: 84 },
  security: { gap: 6 },
  label: { paddingHorizontal: SPACE.xs },
});
