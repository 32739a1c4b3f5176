export { LibraryScreen as default } from '@/components/karmakanda/LibraryScreen';
