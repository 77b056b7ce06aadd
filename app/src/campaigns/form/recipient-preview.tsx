import { formatCount, nameOrNumber, shorten, type CampaignPreview } from '@sbm/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextPreview } from '@/templates';
import { Column, Divider, IconButton, Inline, Row, space, Text } from '@/ui';
import { PeopleSheet } from '../people-sheet';
import { CostNote, type EditedText } from './cost-note';

export function formatSegments({ recipients }: CampaignPreview): string {
  const total = recipients.reduce((sum, { segments }) => sum + segments, 0);
  return formatCount(total, 'SMS segment');
}

interface RecipientPreviewProps {
  preview: CampaignPreview;
  /** Null while there is no message to show, and only the people count. */
  text: EditedText | null;
}

/** Each person's text, exactly as it will go, and how many get one. */
export function RecipientPreview({ preview, text }: RecipientPreviewProps): ReactNode {
  const { recipients, count, costlyCharacters } = preview;
  const [shownId, setShownId] = useState<string>();
  const [showsAll, setShowsAll] = useState(false);
  const found = recipients.findIndex(({ contactId }) => contactId === shownId);
  const place = Math.max(found, 0);
  const shown = recipients[place];
  const step = (by: number): void => setShownId(recipients.at((place + by) % count)?.contactId);
  const title = formatCount(count, 'recipient');

  return (
    <>
      {text && shown && (
        <>
          <Inline style={styles.pager}>
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {`To ${nameOrNumber(shown.name, shown.phone)}`}
            </Text>
            <IconButton
              compact
              label="Previous recipient"
              icon={ChevronLeft}
              disabled={count === 1}
              onPress={() => step(-1)}
            />
            <Text variant="small" color="muted">{`${place + 1} of ${count}`}</Text>
            <IconButton
              compact
              label="Next recipient"
              icon={ChevronRight}
              disabled={count === 1}
              onPress={() => step(1)}
            />
          </Inline>
          <Column gap="sm" style={styles.text}>
            <TextPreview body={shown.body} />
            <Text variant="caption" color="muted">
              {`${formatCount(shown.body.length, 'character')} · ${formatCount(shown.segments, 'SMS segment')}`}
            </Text>
            {shown.segments > 1 && costlyCharacters.length > 0 && (
              <CostNote characters={costlyCharacters} {...text} />
            )}
          </Column>
          <Divider />
        </>
      )}
      <Row
        chevron
        icon={Users}
        title={title}
        subtitle={text ? `${formatSegments(preview)} in all` : undefined}
        onPress={() => setShowsAll(true)}
      />
      {showsAll && (
        <PeopleSheet
          title={title}
          list={{ items: recipients }}
          describe={({ body }) => (text ? shorten(body, 80) : null)}
          onOpen={({ contactId }) => {
            setShownId(contactId);
            setShowsAll(false);
          }}
          onClose={() => setShowsAll(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pager: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.xs },
  name: { flex: 1 },
  text: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
