export { FestivalsScreen as default } from '@/components/festivals/FestivalsScreen';
