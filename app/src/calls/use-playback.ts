import {
  setAudioModeAsync,
  useAudioPlayer,
  useAudioPlayerStatus,
  type AudioPlayer,
} from 'expo-audio';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useFiles } from '@/sync/use-files';
import { useAction } from '@/ui';

/** Starting one recording pauses the others. */
const players = new Set<AudioPlayer>();
/** A player stops a moment short of the length that it reports. */
const END_MARGIN = 0.2;

export interface Playback {
  isPlaying: boolean;
  isLoading: boolean;
  /** In seconds. */
  position: number;
  failure: string | undefined;
  toggle: () => unknown;
  seekTo: (seconds: number) => unknown;
}

/** Fetches the recording at the first Play, so that a thread costs no data for those not heard. */
export function usePlayback(mediaId: string): Playback {
  const files = useFiles();
  const player = useAudioPlayer(null, { updateInterval: 200 });
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);
  const { run, running, failure } = useAction();
  const [isFetched, setIsFetched] = useState(false);
  const isFocused = useIsFocused();
  const isOver = !playing && duration > 0 && currentTime >= duration - END_MARGIN;

  useEffect(() => {
    if (isFocused) players.add(player);
    else player.pause();
    return () => void players.delete(player);
  }, [player, isFocused]);

  async function play(): Promise<void> {
    const file = isFetched && !error ? undefined : await files.download('getMedia', { mediaId });
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    // The member may have left the thread during the download.
    if (!players.has(player)) return;
    for (const other of players) other.pause();
    if (file) player.replace({ uri: file.uri });
    else if (isOver) await player.seekTo(0);
    setIsFetched(true);
    player.play();
  }

  return {
    isPlaying: playing,
    isLoading: !!running && !isFetched,
    position: isOver ? 0 : currentTime,
    failure: failure ?? (error ? 'This voicemail could not be played. Try again.' : undefined),
    toggle: () => (playing ? player.pause() : run('play', play)),
    seekTo: (seconds) => player.seekTo(Math.max(seconds, 0)),
  };
}
