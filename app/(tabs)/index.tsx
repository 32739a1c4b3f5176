import { memo } from 'react';
import { HomeScreen } from '@/components/home/HomeScreen';

export default memo(HomeScreen);
