import { Linking, Platform } from 'react-native';

const MAPS = Platform.select({
  ios: 'https://maps.apple.com/?daddr=',
  // Android offers each maps app that is installed.
  android: 'geo:0,0?q=',
  default: 'https://www.google.com/maps/dir/?api=1&destination=',
});

export async function openMaps(address: string): Promise<void> {
  await Linking.openURL(MAPS + encodeURIComponent(address.replace(/\s*\n\s*/g, ', ')));
}
