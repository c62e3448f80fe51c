export { DeletedCardsScreen as default } from '@/components/deck/DeletedCardsScreen';
