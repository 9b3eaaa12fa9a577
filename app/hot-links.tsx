export { HotLinksScreen as default } from '@/components/hotLinks/HotLinksScreen';
