export { KeyboardHelpScreen as default } from '@/components/settings/KeyboardHelpScreen';
