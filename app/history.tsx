export { HistoryScreen as default } from '@/components/marking/HistoryScreen';
