export { ActionDirectoryScreen as default } from '@/components/actions/ActionDirectoryScreen';
