export { CustomThemeScreen as default } from '@/components/settings/CustomThemeScreen';
