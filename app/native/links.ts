import { Linking, Platform, Share } from 'react-native';
import type { Links, Ports } from '../src/ports';

export const links: Links = {
  onUrlOpened(handleUrl) {
    void Linking.getInitialURL().then((launchUrl) => {
      if (launchUrl) handleUrl(launchUrl);
    });
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  },
  async openExternalUrl(url) {
    await Linking.openURL(url);
  },
};

export const shareLink: Ports['shareLink'] = async ({ title, url }) => {
  // Android ignores `url`, and iOS ignores `title`.
  await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url });
};
