export { MustReadScreen as default } from '@/components/mustRead/MustReadScreen';
