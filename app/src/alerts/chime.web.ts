import { Asset } from 'expo-asset';
import sound from '../../assets/sounds/alert.wav';

/** Rejects until the member has clicked or typed in the page. */
export function playChime(): Promise<void> {
  return new Audio(Asset.fromModule(sound).uri).play();
}
