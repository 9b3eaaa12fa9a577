export { MustReadFeedsScreen as default } from '@/components/mustRead/MustReadFeedsScreen';
