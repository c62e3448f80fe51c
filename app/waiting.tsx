export { WaitingCardsScreen as default } from '@/components/deck/WaitingCardsScreen';
