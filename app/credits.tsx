export { CreditsScreen as default } from '@/components/about/AboutScreens';
