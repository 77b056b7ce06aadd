import { formatTimer, type Attachment } from '@sbm/contract';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { IconButton, Inline, Notice, ProgressBar, sizes, space, Text } from '@/ui';
import { usePlayback } from './use-playback';

/** Enough to hear an address or a number again. */
const REPLAY_SECONDS = 5;

const whyNotPlayable = {
  fetching: 'Getting the recording…',
  failed: 'The recording has not come from the carrier. We will try again.',
  over_quota: 'The recording was not kept: this number sent too many files today.',
};

interface VoicemailProps {
  recording: Attachment;
  seconds: number;
}

function Player({ recording, seconds }: VoicemailProps): ReactNode {
  const { isPlaying, isLoading, position, failure, toggle, seekTo } = usePlayback(recording.id);
  const [width, setWidth] = useState(1);
  const isBegun = isPlaying || position > 0;
  const scrub = ({ nativeEvent }: GestureResponderEvent): void =>
    void seekTo(Math.min(nativeEvent.locationX / width, 1) * seconds);

  return (
    <>
      <Inline>
        <IconButton
          compact
          variant="primary"
          label={isPlaying ? 'Pause voicemail' : 'Play voicemail'}
          icon={isPlaying ? Pause : Play}
          busy={isLoading}
          onPress={toggle}
        />
        <View
          style={styles.track}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => isBegun}
          onResponderGrant={scrub}
          onResponderMove={scrub}
        >
          <ProgressBar label="Played" fraction={position / Math.max(seconds, 1)} />
        </View>
        <Text variant="small" color="muted" style={styles.time}>
          {formatTimer(isBegun ? position : seconds)}
        </Text>
        <IconButton
          compact
          label={`Back ${REPLAY_SECONDS} seconds`}
          icon={RotateCcw}
          disabled={!isBegun}
          onPress={() => seekTo(position - REPLAY_SECONDS)}
        />
      </Inline>
      {!!failure && <Notice tone="danger" message={failure} />}
    </>
  );
}

export function VoicemailPlayer(props: VoicemailProps): ReactNode {
  const { state } = props.recording;
  return state === 'ready' ? <Player {...props} /> : <Notice message={whyNotPlayable[state]} />;
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: sizes.touch,
    justifyContent: 'center',
    marginHorizontal: space.md,
    pointerEvents: 'box-only',
  },
  time: { fontVariant: ['tabular-nums'] },
});
