export { ActionFormScreen as default } from '@/components/actions/ActionFormScreen';
