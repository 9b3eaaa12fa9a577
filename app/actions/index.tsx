export { ActionsScreen as default } from '@/components/actions/ActionsScreen';
