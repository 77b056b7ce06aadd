import { matchesSearch } from '@sbm/contract';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../icon';
import { List } from '../list/list';
import { Sheet } from '../overlay/sheet';
import { Row } from '../row';
import { EmptyState } from '../states';
import { Text } from '../text';
import { space, useIsDesk } from '../theme';
import { Touchable } from '../touchable';
import { Field, useControlStyles, type FieldProps } from './field';
import { SearchField } from './search-field';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line, which is searched too. */
  detail?: string;
  leading?: ReactNode;
}

interface Choice<Value extends string> {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

const MOST_WITHOUT_SEARCH = 8;

function OptionRow({
  option,
  chosen,
  onPress,
}: {
  option: Option;
  chosen: boolean;
  onPress?: () => void;
}): ReactNode {
  return (
    <Row
      title={option.label}
      subtitle={option.detail}
      leading={option.leading}
      trailing={chosen && <Icon icon={Check} color="accent" />}
      selected={chosen}
      onPress={onPress}
    />
  );
}

function SearchedOptions<Value extends string>({
  options,
  value,
  onChange,
}: Choice<Value>): ReactNode {
  const isDesk = useIsDesk();
  const [query, setQuery] = useState('');
  const items = options
    .filter(({ label, detail }) => matchesSearch([label, detail ?? null], query.trim()))
    .map((option) => ({ ...option, id: option.value }));
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search"
          autoFocus={isDesk}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => {
            if (isDesk && query && items[0]) onChange(items[0].value);
          }}
        />
      </View>
      <List
        key={query}
        label="Choices"
        list={{ items }}
        selectedId={value ?? undefined}
        onOpen={(option) => onChange(option.value)}
        renderItem={(option) => <OptionRow option={option} chosen={option.value === value} />}
        empty={<EmptyState title="Nothing matches" message="Try another word." />}
      />
    </>
  );
}

/** A choice among options, with a search when they are many. Choosing closes it. */
export function PickerSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheet
}: Choice<Value> & { title: string; open: boolean; onClose: () => void }): ReactNode {
  const searched = options.length > MOST_WITHOUT_SEARCH;

  function choose(chosen: Value): void {
    sheet.onClose();
    onChange(chosen);
  }

  return (
    <Sheet {...sheet} content={searched ? 'list' : 'rows'}>
      {searched ? (
        <SearchedOptions options={options} value={value} onChange={choose} />
      ) : (
        options.map((option) => (
          <OptionRow
            key={option.value}
            option={option}
            chosen={option.value === value}
            onPress={() => choose(option.value)}
          />
        ))
      )}
    </Sheet>
  );
}

interface PickerButtonProps extends FieldProps {
  /** The words for what is chosen. */
  chosen: string | undefined;
  placeholder?: string;
  disabled?: boolean;
  onPress: () => void;
  /** The sheet that it opens. */
  children: ReactNode;
}

/** A field whose value is chosen in a sheet. */
export function PickerButton({
  label,
  hint,
  error,
  chosen,
  placeholder = 'Choose…',
  disabled,
  onPress,
  children,
}: PickerButtonProps): ReactNode {
  const control = useControlStyles();
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={chosen ? `${label}: ${chosen}` : label}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={onPress}
        style={[control.box, styles.button, !!error && control.invalid, disabled && control.locked]}
      >
        <Text color={chosen ? 'text' : 'muted'} style={styles.value}>
          {chosen ?? placeholder}
        </Text>
        {!disabled && <Icon icon={ChevronDown} />}
      </Touchable>
      {children}
    </Field>
  );
}

export type PickerProps<Value extends string> = Choice<Value> &
  Omit<PickerButtonProps, 'chosen' | 'onPress' | 'children'>;

export function Picker<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: PickerProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <PickerButton {...field} chosen={chosen?.label} onPress={() => setOpen(true)}>
      <PickerSheet
        title={field.label}
        open={open}
        onClose={() => setOpen(false)}
        {...{ options, value, onChange }}
      />
    </PickerButton>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  button: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1 },
});
