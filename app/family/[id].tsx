export { PersonScreen as default } from '@/components/family/person/PersonScreen';
