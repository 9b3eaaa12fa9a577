export { SyncIssuesScreen as default } from '@/components/queue/SyncIssuesScreen';
