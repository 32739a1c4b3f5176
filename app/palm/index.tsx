export { PalmScreen as default } from '@/components/palm/PalmScreen';
