export { SnoozedCardsScreen as default } from '@/components/deck/SnoozedCardsScreen';
