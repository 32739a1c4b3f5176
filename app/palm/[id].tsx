export { SavedReadingScreen as default } from '@/components/palm/SavedReadingScreen';
