export { GreetingsScreen as default } from '@/components/greetings/GreetingsScreen';
