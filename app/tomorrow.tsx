export { NextHandScreen as default } from '@/components/nextHand/NextHandScreen';
