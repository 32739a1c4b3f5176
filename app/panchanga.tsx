export { PanchangaScreen as default } from '@/components/panchanga/PanchangaScreen';
