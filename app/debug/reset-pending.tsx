export { ResetScreen as default } from '@/components/queue/ResetScreen';
