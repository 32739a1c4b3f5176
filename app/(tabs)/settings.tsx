import { laterScreen } from '@/components/shell/later-screen';

export default laterScreen('SettingsScreen');
