export { ReaderScreen as default } from '@/components/karmakanda/ReaderScreen';
