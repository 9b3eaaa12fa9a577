export { ThemeScreen as default } from '@/components/settings/ThemeScreen';
