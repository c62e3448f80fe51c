export { TriageScreen as default } from '@/components/triage/TriageScreen';
