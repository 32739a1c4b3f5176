import { memo } from 'react';
import { SettingsScreen } from '@/components/settings/SettingsScreen';

export default memo(SettingsScreen);
