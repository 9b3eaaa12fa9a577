import { SERVICES, type ServiceId } from '@riffle/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/primitives/Button';
import { Header } from '@/components/primitives/Header';
import { Notice } from '@/components/primitives/Notice';
import { GroupTitle } from '@/components/primitives/RowGroup';
import { ScrollScreen } from '@/components/primitives/Screen';
import { Text } from '@/components/primitives/Text';
import type { Account } from '@/domain/accounts';
import { useServiceAvailability } from '@/hooks/useServiceAvailability';
import { OAuthError } from '@/services/oauth';
import { AccountMismatchError } from '@/sync/accounts';
import { describeIdentity } from './AccountHeading';
import { BackendErrorNotice } from './BackendErrorNotice';
import { CredentialInputs } from './CredentialInputs';
import { ServiceTile } from './ServiceTile';
import { useSignInForm } from './useSignInForm';

interface SignInScreenProps {
  service: ServiceId;
  /** The account to sign in again. Without it, the form adds one. */
  account?: Account;
}

function SignInErrorNotice({ service, account, error }: SignInScreenProps & { error: Error }): ReactNode {
  const { t } = useTranslation('accounts');
  if (error instanceof OAuthError) {
    return <Notice tone="danger" message={t(`signIn.${error.code}`, { service: SERVICES[service].name })} />;
  }
  if (account && error instanceof AccountMismatchError) {
    return <Notice tone="danger" message={t('signIn.mismatch', { username: account.username })} />;
  }
  return <BackendErrorNotice error={error} />;
}

export function SignInScreen({ service, account }: SignInScreenProps): ReactNode {
  const { t } = useTranslation('accounts');
  const { name, credentialFields, defaultServerUrl, oauth } = SERVICES[service];
  const form = useSignInForm(service, account);
  const availability = useServiceAvailability().data?.get(service);
  const hasOAuth = oauth !== undefined && availability?.oauthAvailable !== false;
  const serverFields = credentialFields.filter((field) => field === 'serverUrl');
  const loginFields = credentialFields.filter((field) => field !== 'serverUrl');
  // Most users leave an optional server empty, so its field comes last.
  const orderedFields = defaultServerUrl ? [...loginFields, ...serverFields] : credentialFields;
  // Both sign-in methods need the server, so its field precedes the OAuth button.
  const oauthFields = hasOAuth ? serverFields : [];
  const remainingFields = hasOAuth ? loginFields : orderedFields;
  const inputProps = { service, form, isServerFixed: account !== undefined };

  return (
    <ScrollScreen
      testID="sign-in-screen"
      header={
        <Header title={name} subtitle={account && describeIdentity(account)}>
          <ServiceTile service={service} />
        </Header>
      }
    >
      {account && <Text color="muted">{t('signIn.again')}</Text>}
      {oauth && !hasOAuth && <Notice tone="warning" message={t('signIn.notConfigured', { service: name })} />}
      {availability?.available !== false && <Notice message={t(`hint.${service}`)} />}
      <CredentialInputs {...inputProps} fields={oauthFields} onSubmit={form.submitOAuth} />
      {hasOAuth && (
        <Button
          label={t('signIn.oauth', { service: name })}
          icon="open-outline"
          loading={form.pendingMethod === 'oauth'}
          onPress={form.submitOAuth}
          testID="button-oauth"
        />
      )}
      {hasOAuth && remainingFields.length > 0 && <GroupTitle>{t('signIn.orToken')}</GroupTitle>}
      <CredentialInputs {...inputProps} fields={remainingFields} onSubmit={form.submitCredentials} />
      {form.error && <SignInErrorNotice service={service} account={account} error={form.error} />}
      {remainingFields.length > 0 && (
        <Button
          label={t('signIn.submit')}
          variant={hasOAuth ? 'secondary' : 'primary'}
          loading={form.pendingMethod === 'credentials'}
          onPress={form.submitCredentials}
          testID="button-sign-in"
        />
      )}
      <Text variant="caption" color="muted" align="center">
        {t('signIn.privacy')}
      </Text>
      {form.discardSheet}
    </ScrollScreen>
  );
}
