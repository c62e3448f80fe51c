export { FinishScreen as default } from '@/components/capture/FinishScreen';
