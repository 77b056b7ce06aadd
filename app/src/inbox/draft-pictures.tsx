import { MAX_PICTURES } from '@sbm/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Thumbnail, usePictureInput, type PictureInput } from '@/media';
import { Icon, makeStyles, Notice, radius, sizes, space, Touchable } from '@/ui';
import { useDraftPictureIds, type DraftPictureIds } from './use-draft-picture-ids';

const SIDE = 72;

type DraftPictures = DraftPictureIds & PictureInput;

export function useDraftPictures(conversationId: string): DraftPictures {
  const draft = useDraftPictureIds(conversationId);
  const input = usePictureInput({ onAdd: draft.add, room: MAX_PICTURES - draft.ids.length });
  return {
    ...draft,
    ...input,
    remove(ids) {
      draft.remove(ids);
      input.clearRefusal();
    },
  };
}

/** The pictures that will go with the text being written. */
export function PictureTray({ pictures }: { pictures: DraftPictures }): ReactNode {
  const styles = useStyles();
  const { ids, refusal, isDropping, remove } = pictures;
  return (
    <>
      {!!refusal && <Notice tone="danger" message={refusal} />}
      {isDropping && (
        <Notice tone="accent" icon={ImagePlus} message="Drop pictures to add them to your text." />
      )}
      {ids.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.tray}
        >
          {ids.map((id, index) => (
            <View key={id}>
              <Thumbnail id={id} style={styles.picture} />
              <Touchable
                aria-label={`Remove picture ${index + 1}`}
                onPress={() => remove([id])}
                style={styles.remove}
              >
                <View style={styles.cross}>
                  <Icon icon={X} color="onGraphite" size={16} />
                </View>
              </Touchable>
            </View>
          ))}
        </ScrollView>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  tray: { gap: space.sm },
  picture: { width: SIDE, height: SIDE },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'flex-end',
    padding: space.xs,
    borderRadius: radius.control,
  },
  cross: { padding: space.xxs, borderRadius: radius.badge, backgroundColor: colors.graphite },
}));
