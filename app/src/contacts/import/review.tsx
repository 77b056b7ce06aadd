import {
  formatColumnChoices,
  importEncodings,
  tag as tagField,
  type ColumnMeaning,
  type ImportReport,
} from '@sbm/contract';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import type { LocalFile } from '@/device/file-types';
import { useFiles } from '@/sync/use-files';
import {
  Button,
  Column,
  Notice,
  Picker,
  ProgressBar,
  Row,
  Section,
  SwitchRow,
  Text,
  TextField,
  useAction,
} from '@/ui';
import { TagChips } from '../tag-chips';
import { Columns } from './columns';
import { ImportFrame } from './frame';
import { Outcomes } from './outcomes';
import { usePreview } from './use-preview';

function Progress({ fraction, work }: { fraction: number; work: string }): ReactNode {
  const label = fraction < 1 ? 'Uploading…' : work;
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}

interface ReviewProps {
  file: LocalFile;
  onChangeFile: () => unknown;
  onImported: (report: ImportReport) => void;
}

export function Review({ file, onChangeFile, onImported }: ReviewProps): ReactNode {
  const { upload } = useFiles();
  const [encoding, setEncoding] = useState('utf-8');
  const [sheet, setSheet] = useState<string>();
  const [choices, setChoices] = useState<Record<number, ColumnMeaning>>({});
  const [typedTag, setTypedTag] = useState('');
  const [isCustomer, setIsCustomer] = useState(false);
  const [sent, setSent] = useState(0);
  const { run, running, failure } = useAction<'import'>();

  const { data: tag, error: badTag } = tagField.optional().safeParse(typedTag.trim() || undefined);
  const options = { encoding, sheet, tag, isCustomer, columns: formatColumnChoices(choices) };
  const { report, error, progress, retry } = usePreview(file, options);
  const isUndecodable = error?.field === 'encoding';
  const hasNews = !!report && report.counts.new + report.counts.merged > 0;
  const isReading = progress !== undefined;

  async function importAll(): Promise<void> {
    onImported(await upload('importContacts', options, file, { onProgress: setSent }));
  }

  const encodingPicker = (
    <Picker
      label="Encoding"
      hint="Change it if names with accents look wrong."
      error={isUndecodable ? error.message : undefined}
      options={importEncodings}
      value={encoding}
      onChange={setEncoding}
    />
  );
  return (
    <ImportFrame
      footer={
        <>
          {!!failure && <Notice tone="danger" message={failure} />}
          {running && <Progress fraction={sent} work="Saving the contacts…" />}
          {!running && isReading && <Progress fraction={progress} work="Reading the file…" />}
          <Button
            label={report && !hasNews && !isReading ? 'Nothing new to import' : 'Import'}
            disabled={!running && (!hasNews || !!error || isReading || !!badTag)}
            busy={!!running}
            onPress={() => run('import', importAll)}
          />
        </>
      }
    >
      <Section>
        <Row
          icon={FileText}
          title={file.name}
          subtitle="Nothing is saved yet."
          trailing={
            <Button
              compact
              variant="link"
              label="Change"
              spokenLabel="Change file"
              disabled={!!running}
              onPress={onChangeFile}
            />
          }
        />
      </Section>
      {isUndecodable && encodingPicker}
      {error && !isUndecodable && (
        <Notice tone="danger" message={error.message}>
          {!error.field && <Button compact variant="quiet" label="Try again" onPress={retry} />}
        </Notice>
      )}
      {report && !isUndecodable && (
        <>
          {report.sheets.length > 1 && (
            <Picker
              label="Sheet"
              options={report.sheets.map((name) => ({ value: name, label: name }))}
              value={sheet ?? report.sheet}
              onChange={(name) => {
                setSheet(name);
                setChoices({});
              }}
            />
          )}
          {!error && <Outcomes report={report} />}
          <Column gap="xs">
            <TextField
              label="Tag for everyone"
              placeholder="Optional"
              autoCapitalize="none"
              autoComplete="off"
              value={typedTag}
              error={badTag?.issues[0]?.message}
              onChangeText={setTypedTag}
            />
            <TagChips
              chosen={[typedTag.trim()]}
              onPress={(chosen) => setTypedTag(chosen === typedTag ? '' : chosen)}
            />
          </Column>
          <Section>
            <SwitchRow
              label="Mark everyone as a customer"
              hint="They get offers that go to past customers."
              value={isCustomer}
              onChange={setIsCustomer}
            />
          </Section>
          <Columns columns={report.columns} choices={choices} onChange={setChoices} />
          {report.format !== 'xlsx' && encodingPicker}
        </>
      )}
    </ImportFrame>
  );
}
