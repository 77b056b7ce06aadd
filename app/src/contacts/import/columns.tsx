import {
  columnMeaning,
  columnMeaningLabels,
  formatCount,
  shorten,
  type ColumnMeaning,
  type ImportReport,
} from '@sbm/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Icon, Inline, PickerSheet, Row, Section, Text } from '@/ui';

type FileColumn = ImportReport['columns'][number];

const meanings = columnMeaning.options.map((value) => ({
  value,
  label: columnMeaningLabels[value],
}));

function nameOf({ header, index }: FileColumn): string {
  return shorten(header, 60) || `Column ${index + 1}`;
}

interface ColumnsProps {
  columns: FileColumn[];
  choices: Record<number, ColumnMeaning>;
  onChange: (choices: Record<number, ColumnMeaning>) => void;
}

/** The file's columns as understood. Empty ones are left out, and ignored ones folded away. */
export function Columns({ columns, choices, onChange }: ColumnsProps): ReactNode {
  const [changing, setChanging] = useState<FileColumn>();
  const [showsAll, setShowsAll] = useState(false);
  const filled = columns
    .filter(({ samples }) => samples.length > 0)
    .map((column) => ({ ...column, meaning: choices[column.index] ?? column.meaning }));
  const shown = filled.filter(
    ({ index, meaning }) => showsAll || meaning !== 'ignore' || index in choices,
  );
  const hidden = filled.length - shown.length;
  if (filled.length === 0) return null;

  return (
    <>
      <Section title="Columns" footer="Choose a column to change what it is imported as.">
        {shown.map((column) => (
          <Row
            key={column.index}
            title={nameOf(column)}
            subtitle={shorten(column.samples.join(', '), 44)}
            onPress={() => setChanging(column)}
            trailing={
              <Inline gap="xs" style={{ maxWidth: '45%' }}>
                <Text
                  variant="label"
                  align="right"
                  color={column.meaning === 'ignore' ? 'muted' : 'text'}
                  style={{ flexShrink: 1 }}
                >
                  {columnMeaningLabels[column.meaning]}
                </Text>
                <Icon icon={ChevronDown} size={16} />
              </Inline>
            }
          />
        ))}
        {hidden > 0 && (
          <Row
            icon={ChevronDown}
            title={`Show ${formatCount(hidden, 'column')} not imported`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Section>
      {changing && (
        <PickerSheet
          open
          title={`Import “${nameOf(changing)}” as`}
          options={meanings}
          value={changing.meaning}
          onChange={(meaning) => onChange({ ...choices, [changing.index]: meaning })}
          onClose={() => setChanging(undefined)}
        />
      )}
    </>
  );
}
