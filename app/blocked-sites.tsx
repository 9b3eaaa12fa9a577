export { BlockedSitesScreen as default } from '@/components/hotLinks/BlockedSitesScreen';
