export { SwasthaniScreen as default } from '@/components/karmakanda/swasthani/SwasthaniScreen';
