export { PersonFormScreen as default } from '@/components/family/form/PersonForm';
