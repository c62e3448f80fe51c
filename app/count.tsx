export { CountScreen as default } from '@/components/capture/CountScreen';
