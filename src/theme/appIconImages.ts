import type { ImageRequireSource } from 'react-native';
import type { AppIconId } from '@/theme/appIcons';

export const APP_ICON_IMAGES: Record<AppIconId, ImageRequireSource> = {
  default: require('../../assets/icons/default-rounded.png'),
  daylight: require('../../assets/icons/daylight-rounded.png'),
  midnight: require('../../assets/icons/midnight-rounded.png'),
  sepia: require('../../assets/icons/sepia-rounded.png'),
  orange: require('../../assets/icons/orange-rounded.png'),
};
