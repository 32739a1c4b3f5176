export { MuhuratScreen as default } from '@/components/muhurat/MuhuratScreen';
