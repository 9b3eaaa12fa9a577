export { AppIconScreen as default } from '@/components/settings/AppIconScreen';
