import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '../services/ShareSheet';

export const shareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
