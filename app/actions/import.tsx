export { ActionImportScreen as default } from '@/components/actions/ActionImportScreen';
