export { LinksScreen as default } from '@/components/capture/LinksScreen';
