import SquarePlus from 'lucide-react-native/icons/square-plus';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { AddPictureButton, type PictureInput } from '@/media';
import { Button, Inline } from '@/ui';
import type { DocEditor } from './doc-editor';

interface AddButtonsProps {
  editor: DocEditor;
  pictures: PictureInput;
}

export function AddButtons({ editor, pictures }: AddButtonsProps): ReactNode {
  return (
    <Inline wrap gap="sm" padding="sm">
      <Button
        compact
        label="Item"
        spokenLabel="Add item"
        variant="secondary"
        icon={SquarePlus}
        onPress={() => editor.append({ kind: 'item' })}
      />
      <Button
        compact
        label="Note"
        spokenLabel="Add note"
        variant="secondary"
        icon={Type}
        onPress={() => editor.append({ kind: 'text' })}
      />
      <AddPictureButton label="Photo" input={pictures} />
    </Inline>
  );
}
