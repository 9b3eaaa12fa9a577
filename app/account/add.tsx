export { ServicePickerScreen as default } from '@/components/accounts/ServicePickerScreen';
