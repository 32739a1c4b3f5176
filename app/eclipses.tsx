export { EclipsesScreen as default } from '@/components/patro/EclipsesScreen';
