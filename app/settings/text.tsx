export { TextSettingsScreen as default } from '@/components/settings/TextSettingsScreen';
