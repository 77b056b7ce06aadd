import ListChecks from 'lucide-react-native/icons/list-checks';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { Button, Inline } from '@/ui';
import type { DocEditor } from './doc-editor';

export function AddButtons({ editor }: { editor: DocEditor }): ReactNode {
  const look = { compact: true, variant: 'link' } as const;
  return (
    <Inline wrap>
      <Button
        {...look}
        label="Add item"
        icon={ListChecks}
        onPress={() => editor.append({ kind: 'item' })}
      />
      <Button
        {...look}
        label="Add note"
        icon={Type}
        onPress={() => editor.append({ kind: 'text' })}
      />
    </Inline>
  );
}
