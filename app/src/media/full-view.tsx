import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { ActivityIndicator, Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFiles } from '@/sync/use-files';
import {
  Column,
  IconButton,
  Inline,
  makeStyles,
  sizes,
  space,
  Text,
  useAction,
  useColors,
} from '@/ui';
import { useFocusReturn } from '@/ui/screen/page';
import { Pager, type PagerHandle } from './pager';
import { Picture } from './picture';
import { useUploadProgress } from './use-picture';
import { Zoom } from './zoom';

/** Enough to read a model number. */
const ZOOMED = 3;

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

function WholePicture({ id }: { id: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isLoaded, setIsLoaded] = useState(false);
  const failure = (
    <Text color="onRail" align="center" style={styles.failure}>
      The full picture could not be loaded. Check your signal and open it again.
    </Text>
  );
  return (
    <View style={styles.stage}>
      {!isLoaded && (
        <>
          <Picture contained id={id} fallback={null} />
          <ActivityIndicator aria-label="Loading" color={colors.onRail} />
        </>
      )}
      <Picture whole id={id} fallback={failure} onLoad={() => setIsLoaded(true)} />
    </View>
  );
}

interface FullViewProps {
  ids: string[];
  firstId: string;
  onClose: () => void;
}

export function FullView({ ids, firstId, onClose }: FullViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const files = useFiles();
  const saving = useAction();
  const [id, setId] = useState(firstId);
  const [isZoomed, setIsZoomed] = useState(false);
  const isUploaded = useUploadProgress(id) === undefined;
  const place = ids.indexOf(id);
  const pager = useRef<PagerHandle>(null);
  useFocusReturn();

  function turn(step: number): void {
    setIsZoomed(false);
    pager.current?.turnTo((place + step + ids.length) % ids.length);
  }

  function onKeyDown(event: KeyboardEvent): void {
    const step = KEY_STEPS[event.key];
    if (!step || isZoomed) return;
    event.preventDefault();
    turn(step);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label="Picture"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View
        onAccessibilityEscape={onClose}
        {...(Platform.OS === 'web' && { onKeyDown })}
        style={[styles.ground, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Inline gap="xs" style={styles.bar}>
          <IconButton label="Close" icon={X} variant="onGraphite" onPress={onClose} />
          <Column grow />
          <IconButton
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            icon={isZoomed ? ZoomOut : ZoomIn}
            variant="onGraphite"
            onPress={() => setIsZoomed(!isZoomed)}
          />
          {isUploaded && (
            <IconButton
              label="Save picture"
              icon={Download}
              variant="onGraphite"
              busy={!!saving.running}
              onPress={() => saving.run('save', () => files.save('getMedia', { mediaId: id }))}
            />
          )}
        </Inline>
        {!!saving.failure && (
          <Text role="alert" color="onGraphite" align="center">
            {saving.failure}
          </Text>
        )}
        <Column grow>
          <Pager ref={pager} ids={ids} place={place} onTurn={setId}>
            {(pageId) => <WholePicture id={pageId} />}
          </Pager>
          {isZoomed && (
            <Zoom scale={ZOOMED}>
              <WholePicture id={id} />
            </Zoom>
          )}
        </Column>
        <Inline justify="center" gap="xl" style={styles.bar}>
          {ids.length > 1 && (
            <>
              <IconButton
                label="Previous picture"
                icon={ChevronLeft}
                variant="onGraphite"
                onPress={() => turn(-1)}
              />
              <Text variant="label" color="onRail" aria-live="polite">
                {place + 1} of {ids.length}
              </Text>
              <IconButton
                label="Next picture"
                icon={ChevronRight}
                variant="onGraphite"
                onPress={() => turn(1)}
              />
            </>
          )}
        </Inline>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.rail },
  bar: { minHeight: sizes.header, paddingHorizontal: space.sm },
  failure: { position: 'absolute', padding: space.lg, backgroundColor: colors.rail },
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.rail,
  },
}));
