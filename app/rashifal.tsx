export { RashifalScreen as default } from '@/components/rashifal/RashifalScreen';
