import type { SmtpSettings } from '@riffle/contract';
import { createPersistedStore } from './createPersistedStore';

interface EmailState {
  /** The verified SMTP server. Only the backend holds its password. */
  server: Omit<SmtpSettings, 'password'> | null;
}

export const useEmailStore = createPersistedStore<EmailState>({ name: 'email', version: 1 }, () => ({
  server: null,
}));
