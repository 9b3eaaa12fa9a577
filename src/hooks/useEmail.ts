import type { MailSendRequest, SmtpSettings } from '@riffle/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { FailureError } from '@/domain/failures';
import { useEmailStore } from '@/stores/emailStore';
import { useRuntime } from './useRuntime';

export type EmailMessage = Pick<MailSendRequest, 'to' | 'subject' | 'body'>;

/** Has the backend sign in to the SMTP server, and replaces the saved server only if that succeeds. */
export function useSaveSmtpServer(): UseMutationResult<void, Error, SmtpSettings> {
  const { api, tokens } = useRuntime();
  return useMutation({
    async mutationFn(settings) {
      const previousTokenRef = await tokens.getToken('smtp');
      const { tokenRef } = await api.testSmtp(settings);
      if (previousTokenRef !== null) await api.forgetSmtp({ tokenRef: previousTokenRef });
      await tokens.setToken('smtp', tokenRef);
      const { password, ...server } = settings;
      useEmailStore.setState({ server });
    },
  });
}

export function useRemoveSmtpServer(): UseMutationResult<void, Error, void> {
  const { api, tokens } = useRuntime();
  return useMutation({
    async mutationFn() {
      const tokenRef = await tokens.getToken('smtp');
      if (tokenRef !== null) await api.forgetSmtp({ tokenRef });
      await tokens.deleteToken('smtp');
      useEmailStore.setState({ server: null });
    },
  });
}

/** While the caller is mounted, a retry of the same message reuses its idempotency key, so it is sent once. */
export function useSendEmail(): UseMutationResult<void, Error, EmailMessage> {
  const { api, tokens } = useRuntime();
  const [keysByMessage] = useState(() => new Map<string, string>());
  return useMutation({
    async mutationFn({ to, subject, body }) {
      const serializedMessage = JSON.stringify([to, subject, body]);
      const idempotencyKey = keysByMessage.get(serializedMessage) ?? randomUUID();
      keysByMessage.set(serializedMessage, idempotencyKey);

      const tokenRef = await tokens.getToken('smtp');
      if (tokenRef === null) {
        throw new FailureError({
          code: 'token_ref_unknown',
          message: 'No SMTP token is stored for this backend.',
        });
      }
      await api.sendMail({ tokenRef, idempotencyKey, to, subject, body });
    },
  });
}
