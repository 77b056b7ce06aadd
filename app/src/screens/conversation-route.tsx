import { REQUEST_TOPIC, REVIEW_TOPIC } from '@sbm/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CallAction } from '@/calls/call-buttons';
import { CallEntry } from '@/calls/call-entry';
import { ConversationScreen, CustomerDetails, type TopicViews } from '@/inbox';
import { QueuedPayments, RequestPaymentAction, RequestStatus } from '@/payments/in-conversation';
import { PaymentsSection } from '@/payments/payments-section';
import { InviteLine } from '@/reviews/invite-line';
import { SendInviteAction } from '@/reviews/send-invite-action';
import { BookAction } from '@/schedule/book-buttons';
import { ContactJobs } from '@/schedule/contact-jobs';
import { ShareLocationAction } from '@/tracking/share-location-action';

const topics: TopicViews = {
  call: { Line: CallEntry },
  [REQUEST_TOPIC]: { Tag: RequestStatus },
  [REVIEW_TOPIC]: { Line: InviteLine },
};

export function ConversationRoute(): ReactNode {
  const { id, filter } = useLocalSearchParams<{ id: string; filter?: string }>();
  return (
    <ConversationScreen
      id={id}
      filter={filter}
      actions={(conversation) => (
        <>
          <CallAction customer={conversation} />
          <BookAction conversation={conversation} />
          <RequestPaymentAction conversation={conversation} />
          <ShareLocationAction conversation={conversation} />
          <SendInviteAction contactId={conversation.contactId} />
        </>
      )}
      notices={(conversation) => <QueuedPayments contactId={conversation.contactId} />}
      topics={topics}
      details={(conversation) => (
        <>
          <CustomerDetails conversation={conversation} />
          <ContactJobs contactId={conversation.contactId} />
          <PaymentsSection contactId={conversation.contactId} offersRequest={false} />
        </>
      )}
    />
  );
}
