import { Linking } from 'react-native';
import type { LinksService } from '../services/services';

export const links: LinksService = {
  openUrl: (url) => Linking.openURL(url),
};
