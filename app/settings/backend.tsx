export { BackendScreen as default } from '@/components/settings/BackendScreen';
