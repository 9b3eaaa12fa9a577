export { EmailSettingsScreen as default } from '@/components/email/EmailSettingsScreen';
