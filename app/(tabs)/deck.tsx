export { DeckScreen as default } from '@/components/deck/DeckScreen';
