import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import sound from '../../assets/sounds/alert.wav';

let player: AudioPlayer | undefined;

export async function playChime(): Promise<void> {
  // It obeys the silent switch, and leaves music and spoken directions playing.
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  player ??= createAudioPlayer(sound);
  await player.seekTo(0);
  player.play();
}
