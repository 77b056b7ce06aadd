import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import type { PictureSource } from '@/device/pick-pictures';
import { Button, IconButton, Row, Sheet, useIsDesk } from '@/ui';
import type { PictureInput } from './use-picture-input';

interface AddPictureButtonProps {
  input: Pick<PictureInput, 'pick' | 'isBusy'>;
  /** Without one, the button is only an icon. */
  label?: string;
}

/** Asks "camera or library?" on a phone, and opens the file chooser at a desk. */
export function AddPictureButton({ input, label }: AddPictureButtonProps): ReactNode {
  const isDesk = useIsDesk();
  const [isAsking, setIsAsking] = useState(false);
  // The sheet closes afterwards, because iOS cannot open a picker over one that is closing.
  const pick = (source: PictureSource): void =>
    void input.pick(source).then(() => setIsAsking(false));
  const button = {
    icon: isDesk ? ImagePlus : Camera,
    busy: input.isBusy,
    onPress: () => (isDesk ? pick('library') : setIsAsking(true)),
  };
  return (
    <>
      {label ? (
        <Button compact variant="secondary" label={label} {...button} />
      ) : (
        <IconButton label="Add pictures" {...button} />
      )}
      <Sheet title="Add pictures" content="rows" open={isAsking} onClose={() => setIsAsking(false)}>
        <Row title="Take a photo" icon={Camera} onPress={() => pick('camera')} />
        <Row title="Choose from library" icon={Images} onPress={() => pick('library')} />
      </Sheet>
    </>
  );
}
