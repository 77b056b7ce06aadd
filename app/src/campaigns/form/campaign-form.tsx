import type { CampaignPreview, Placeholder } from '@sbm/contract';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { NeedsConnection } from '@/business';
import { newId } from '@/device';
import { SyncError, useSync, useTimeView } from '@/sync';
import { TemplateField } from '@/templates';
import { Button, Notice, ScrollScreen, useAction, useDebounced, useToast } from '@/ui';
import { formatPeople } from '../people';
import { AudienceField } from './audience-field';
import { checkDraft, type Faults } from './check-draft';
import { PreviewSection } from './preview-section';
import { SendSheet } from './send-sheet';
import type { KeptDraft } from './use-campaign-draft';
import { usePreview, type CampaignInput } from './use-preview';
import { WhenField } from './when-field';

/** A placeholder that is still being typed is not a fault yet. */
const TYPING_PAUSE = 900;

interface CampaignFormProps {
  title: string;
  back: string;
  /** From `useCampaignDraft`. */
  kept: KeptDraft;
  placeholders: Placeholder[];
  /** What this kind of campaign adds to the request, such as `kind` and `jobId`. */
  terms?: Partial<CampaignInput>;
  /** Stands above the fields. */
  intro?: ReactNode;
  /** Stands under the audience, for more ways to narrow it. */
  audienceOptions?: ReactNode;
  onSent: (campaignId: string) => void;
}

interface Asked {
  id: string;
  input: CampaignInput;
  preview: CampaignPreview;
}

/** The screen on which any kind of campaign is written, previewed and sent. */
export function CampaignForm({
  kept: { draft, change, clear },
  placeholders,
  terms,
  intro,
  audienceOptions,
  onSent,
  ...screen
}: CampaignFormProps): ReactNode {
  const { call } = useSync();
  const toast = useToast();
  const { run, running, failure } = useAction();
  const [asked, setAsked] = useState<Asked>();
  const [tried, setTried] = useState<string>();
  const isTyping = useDebounced(draft.template, TYPING_PAUSE) !== draft.template;

  const { faults, ...checked } = checkDraft(draft, placeholders, useTimeView());
  const input = { ...checked.input, ...terms };
  // Lets the people be counted before there is a message.
  const anyText = placeholders.map(({ name }) => `({${name}})`).join('');
  const template = faults.template ? anyText : input.template;
  const preview = usePreview(faults.tags ? null : { ...input, template, sendAt: null });
  const shows = { tags: tried, template: (tried || draft.template) && !isTyping, sendAt: true };

  function errorOf(field: keyof Faults): string | undefined {
    if (preview.error?.field === field) return preview.error.message;
    return (shows[field] && faults[field]) || undefined;
  }

  // Previews afresh, since the hour and the people may have changed while the screen stood open.
  async function ask(): Promise<void> {
    Keyboard.dismiss();
    setTried(JSON.stringify(input));
    const fault = Object.values(faults).find(Boolean);
    if (fault) throw new Error(fault);
    const { id = newId() } = draft;
    change({ id });
    const fresh = await call('previewCampaign', input);
    if (fresh.whyEmpty) throw new Error(fresh.whyEmpty);
    setAsked({ id, input, preview: fresh });
  }

  async function send({ id, input, preview }: Asked, outsideHours: boolean): Promise<void> {
    try {
      await call('createCampaign', { ...input, id, outsideHours, expectedCount: preview.count });
      clear();
    } catch (error) {
      const code = error instanceof SyncError && error.code;
      if (code === 'audience_changed') await ask();
      if (code !== 'key_reused') throw error;
      // An earlier try went through, though its answer never came.
      const sent = await call('getCampaign', { campaignId: id });
      if (sent.template === input.template.trim()) clear();
      else change({ id: newId() });
      toast('Your earlier try went through, so nothing more was sent.');
    }
    setAsked(undefined);
    onSent(id);
  }

  function startOver(): void {
    clear();
    setTried(undefined);
    toast('Draft cleared', { action: { label: 'Undo', onPress: () => change({}) } });
  }

  const count = preview.data?.count;
  const text = {
    template: draft.template,
    onChange: (typed: string) => change({ template: typed }),
  };
  const hasText = !faults.template && preview.template !== anyText;
  return (
    <ScrollScreen
      sunken
      {...screen}
      actions={!!draft.id && <Button compact variant="quiet" label="Clear" onPress={startOver} />}
      footer={
        <>
          {failure && tried === JSON.stringify(input) ? (
            <Notice tone="danger" message={failure} />
          ) : (
            <NeedsConnection to="send this. Your draft is kept" />
          )}
          <Button
            label={count ? `Send to ${formatPeople(count)}` : 'Send'}
            icon={SendHorizontal}
            busy={!!running}
            onPress={() => run('ask', ask)}
          />
        </>
      }
    >
      {intro}
      <AudienceField value={draft} onChange={change} error={errorOf('tags')} />
      {audienceOptions}
      <TemplateField
        label="Message"
        value={draft.template}
        onChange={text.onChange}
        placeholders={placeholders}
        error={errorOf('template')}
      />
      <PreviewSection preview={preview} hasAudience={!faults.tags} text={hasText ? text : null} />
      <WhenField
        value={draft.later}
        onChange={(later) => change({ later })}
        error={errorOf('sendAt')}
      />
      {asked && (
        <SendSheet
          preview={asked.preview}
          sendAt={asked.input.sendAt}
          onSend={(outsideHours) => send(asked, outsideHours)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </ScrollScreen>
  );
}
