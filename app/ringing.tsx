export { RingingScreen as default } from '@/components/ringing/RingingScreen';
