export { SeasonScreen as default } from '@/components/festivals/page/SeasonScreen';
