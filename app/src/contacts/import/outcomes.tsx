import {
  formatCount,
  formatPhone,
  importOutcome,
  type ImportOutcome,
  type ImportReport,
} from '@sbm/contract';
import Ban from 'lucide-react-native/icons/ban';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Column, CountedFilters, Notice, Row, Section, Text } from '@/ui';

const FIRST_SHOWN = 4;

const labels: Record<ImportOutcome, string> = {
  new: 'New',
  merged: 'Merged',
  unchanged: 'Already saved',
  skipped: 'Skipped',
};

/** Who is new, merged or skipped, and why. */
export function Outcomes({ report }: { report: ImportReport }): ReactNode {
  const { counts, format } = report;
  const [chosen, setChosen] = useState<ImportOutcome>();
  const [unfolded, setUnfolded] = useState<ImportOutcome>();
  const outcome = chosen ?? importOutcome.options.find((name) => counts[name] > 0) ?? 'new';
  const listed = report.rows.filter((row) => row.outcome === outcome);
  const shown = unfolded === outcome ? listed : listed.slice(0, FIRST_SHOWN);
  const unlisted = shown.length === listed.length ? counts[outcome] - listed.length : 0;

  return (
    <Column gap="sm">
      <CountedFilters
        label="Outcomes"
        value={outcome}
        onChange={setChosen}
        options={importOutcome.options.map((value) => ({
          value,
          label: labels[value],
          count: counts[value],
        }))}
      />
      {shown.length > 0 && (
        <Section
          footer={unlisted > 0 ? `And ${unlisted.toLocaleString('en-US')} more.` : undefined}
        >
          {shown.map(({ row, name, phone, reason }) => (
            <Row
              key={row}
              title={name || 'No name'}
              subtitle={[phone && formatPhone(phone), reason].filter(Boolean).join('\n')}
              trailing={
                <Text variant="caption" color="muted">
                  {format === 'vcard' ? 'Card' : 'Row'} {row}
                </Text>
              }
            />
          ))}
          {shown.length < listed.length && (
            <Row icon={ChevronDown} title="Show more" onPress={() => setUnfolded(outcome)} />
          )}
        </Section>
      )}
      {counts.optedOut > 0 && (
        <Notice
          icon={Ban}
          message={`${formatCount(counts.optedOut, 'person in this file is', 'people in this file are')} opted out, and will get no bulk or automatic texts.`}
        />
      )}
    </Column>
  );
}
