import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { Inline, space } from '@/ui';
import { FullView } from './full-view';
import { Thumbnail } from './picture';
import { useKeptPicture } from './use-picture';

const WIDTH = 260;

interface ShownPicture {
  id: string;
  width?: number | null;
  height?: number | null;
}

/** One picture keeps its shape, within reason. Several are squares. */
function tileSize(count: number, { width, height }: Omit<ShownPicture, 'id'>): ViewStyle {
  if (count === 1) {
    const ratio = width && height ? Math.min(2, Math.max(0.6, width / height)) : 4 / 3;
    return { width: Math.round(WIDTH * Math.min(1, ratio)), aspectRatio: ratio };
  }
  const columns = count === 2 || count === 4 ? 2 : 3;
  return { width: (WIDTH - (columns - 1) * space.xs) / columns, aspectRatio: 1 };
}

interface PictureGridProps {
  pictures: ShownPicture[];
  justify?: 'flex-start' | 'flex-end';
  /** All that the full view turns through, where that is more than these. */
  album?: () => string[];
}

/** Thumbnails that open the full view. */
export function PictureGrid({ pictures, justify, album }: PictureGridProps): ReactNode {
  const [openId, setOpenId] = useState<string>();
  const ids = pictures.map(({ id }) => id);
  const size = tileSize(ids.length, useKeptPicture(ids[0] ?? '') ?? pictures[0] ?? {});
  return (
    <Inline wrap gap="xs" justify={justify} style={styles.grid}>
      {ids.map((id, index) => (
        <Pressable
          key={id}
          role="button"
          aria-label={
            ids.length > 1 ? `Open picture ${index + 1} of ${ids.length}` : 'Open picture'
          }
          onPress={() => setOpenId(id)}
          style={({ pressed, hovered }) => (pressed ? styles.pressed : hovered && styles.hovered)}
        >
          <Thumbnail id={id} style={size} />
        </Pressable>
      ))}
      {!!openId && ids.includes(openId) && (
        <FullView ids={album?.() ?? ids} firstId={openId} onClose={() => setOpenId(undefined)} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  grid: { maxWidth: WIDTH },
  hovered: { opacity: 0.9 },
  pressed: { opacity: 0.7 },
});
