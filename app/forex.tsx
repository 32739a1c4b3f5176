export { ForexScreen as default } from '@/components/forex/ForexScreen';
