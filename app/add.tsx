export { QuickAddSheet as default } from '@/components/capture/QuickAddSheet';
