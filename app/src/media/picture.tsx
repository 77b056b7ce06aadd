import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useConnection } from '@/sync';
import { Icon, makeStyles, ProgressBar, radius, space } from '@/ui';
import { usePictureSource, useUploadProgress } from './use-picture';

interface PictureProps {
  id: string;
  /** At full size, instead of its thumbnail. */
  whole?: boolean;
  /** Fits inside the frame, instead of being cropped to fill it. */
  contained?: boolean;
  /** Shown in its place when it cannot be loaded. */
  fallback: ReactNode;
  onLoad?: () => void;
}

/** Fills its parent. One that failed to load is tried again when the connection changes. */
export function Picture({
  id,
  whole = false,
  contained = whole,
  fallback,
  onLoad,
}: PictureProps): ReactNode {
  const source = usePictureSource(id, !whole);
  const attempt = `${source.uri} ${useConnection()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  if (failedAttempt === attempt) return fallback;
  return (
    <Image
      source={source}
      recyclingKey={id}
      accessibilityLabel=""
      contentFit={contained ? 'contain' : 'cover'}
      onLoad={onLoad}
      onError={() => setFailedAttempt(attempt)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Takes its size from its style, and shows how far the picture's upload has got. */
export function Thumbnail({ id, style }: { id: string; style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const progress = useUploadProgress(id);
  return (
    <View style={[styles.frame, style]}>
      <Picture id={id} fallback={<Icon icon={ImageOff} size={24} />} />
      {progress !== undefined && (
        <View style={styles.progress}>
          <ProgressBar label="Uploading" fraction={progress} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.selected,
  },
  progress: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    padding: space.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
}));
