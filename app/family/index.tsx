export { FamilyScreen as default } from '@/components/family/FamilyScreen';
