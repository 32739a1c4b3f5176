export { FestivalScreen as default } from '@/components/festivals/page/FestivalScreen';
