import type { Placeholder } from '@sbm/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Button, Column, Inline, TextField } from '@/ui';
import { insertWords, type Selection } from './insertion';

interface TemplateFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  placeholders: Placeholder[];
  hint?: string;
  error?: string;
}

/** A text with placeholders, each of which a tap puts in at the cursor. */
export function TemplateField({
  value,
  onChange,
  placeholders,
  ...field
}: TemplateFieldProps): ReactNode {
  const input = useRef<TextInput>(null);
  const selection = useRef<Selection>(undefined);
  // Set only after an insertion: a selection that is always controlled fights a phone's keyboard.
  const [placed, setPlaced] = useState<Selection>();

  function insert(name: string): void {
    const { text, cursor } = insertWords(value, `{${name}}`, selection.current);
    input.current?.focus();
    selection.current = { start: cursor, end: cursor };
    onChange(text);
    setPlaced(selection.current);
  }

  return (
    <Column gap="sm">
      <TextField
        {...field}
        ref={input}
        multiline
        value={value}
        onChangeText={(text) => {
          setPlaced(undefined);
          onChange(text);
        }}
        selection={placed}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setPlaced(undefined);
        }}
      />
      <Inline wrap gap="sm" role="group" aria-label="Placeholders">
        {placeholders.map(({ name, label }) => (
          <Button
            key={name}
            compact
            variant="secondary"
            icon={Plus}
            label={label}
            spokenLabel={`Insert ${label}`}
            onPress={() => insert(name)}
          />
        ))}
      </Inline>
    </Column>
  );
}
