import { Share } from 'react-native';

export const canShare: boolean = true;

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}
