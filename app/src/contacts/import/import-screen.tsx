import { formatCount, importLimits, type ImportReport } from '@sbm/contract';
import { getDocumentAsync } from 'expo-document-picker';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { NeedsConnection } from '@/business/needs-connection';
import type { LocalFile } from '@/device/file-types';
import { useFileDrop } from '@/device/use-file-drop';
import {
  Button,
  Column,
  Icon,
  makeStyles,
  Notice,
  radius,
  Row,
  Section,
  Text,
  useAttempt,
  useGoBack,
  useIsDesk,
  useToast,
} from '@/ui';
import { ImportFrame } from './frame';
import { Outcomes } from './outcomes';
import { Review } from './review';

const sources = {
  'From another tool':
    'Export your customers from Jobber, Housecall Pro, QuickBooks or Square, and bring the file as it is.',
  'From an address book': 'Export your contacts from an iPhone, Android, Google or Outlook.',
  'From your own spreadsheet': 'Any layout will do, with one person in each row.',
};

function ChooseFile({ isOver, onChoose }: { isOver: boolean; onChoose: () => unknown }): ReactNode {
  const styles = useStyles();
  const isDesk = useIsDesk();
  return (
    <ImportFrame>
      <NeedsConnection to="import contacts" />
      <Column align="center" gap="md" padding="xl" style={[styles.target, isOver && styles.over]}>
        <Icon icon={Upload} color={isOver ? 'accent' : 'outline'} size={32} />
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {isDesk ? 'Drop a file here' : 'Bring your customers'}
        </Text>
        <Text variant="small" color="muted" align="center">
          CSV, Excel (.xlsx) or vCard (.vcf), up to {importLimits.megabytes} MB and{' '}
          {formatCount(importLimits.rows, 'row')}.
        </Text>
        <Button label="Choose a file" onPress={onChoose} />
      </Column>
      <Section footer="You see a preview first. An import never overwrites what your team typed, and never lifts an opt-out.">
        {Object.entries(sources).map(([title, how]) => (
          <Row key={title} title={title} subtitle={how} />
        ))}
      </Section>
    </ImportFrame>
  );
}

function Imported({
  report,
  onChoose,
}: {
  report: ImportReport;
  onChoose: () => unknown;
}): ReactNode {
  const leave = useGoBack('/contacts');
  return (
    <ImportFrame
      footer={
        <>
          <Button label="Done" onPress={leave} />
          <Button variant="secondary" label="Import another file" onPress={onChoose} />
        </>
      }
    >
      <Notice
        tone="success"
        title="Import finished"
        message={`${formatCount(report.counts.new, 'contact')} added.`}
      />
      <Outcomes report={report} />
    </ImportFrame>
  );
}

export function ImportScreen(): ReactNode {
  const attempt = useAttempt();
  const toast = useToast();
  const [{ file, report }, setStep] = useState<{ file?: LocalFile; report?: ImportReport }>({});
  const isOver = useFileDrop(([dropped, another]) => {
    if (another) toast('Import one file at a time.', { failure: true });
    else setStep({ file: dropped });
  });

  // Any type, since phones give CSV and vCard files all sorts. The server tells them by content.
  async function pick(): Promise<void> {
    const { assets } = await getDocumentAsync({ base64: false });
    if (assets?.[0]) setStep({ file: assets[0] });
  }

  const choose = (): Promise<boolean> => attempt(pick());
  if (report) return <Imported report={report} onChoose={choose} />;
  if (!file) return <ChooseFile isOver={isOver} onChoose={choose} />;
  return (
    <Review
      key={file.uri}
      file={file}
      onChangeFile={choose}
      onImported={(done) => setStep({ report: done })}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  over: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
