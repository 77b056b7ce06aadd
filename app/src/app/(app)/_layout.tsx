import { formatCount } from '@sbm/contract';
import { router, usePathname } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactNode } from 'react';
import { Alerts } from '@/alerts/alerts';
import { useBusinessInReports } from '@/device';
import { useRefusalWording } from '@/inbox/use-refusal-wording';
import { RefusedEdits } from '@/live-docs/refused-edits';
import { usePaymentRefusalWording } from '@/payments/refusals';
import { useJobRefusalWording } from '@/schedule/refusals';
import { usePreloadedScreens } from '@/screens/deferred';
import { VisitsAhead } from '@/screens/visits-ahead';
import {
  useBusiness,
  useConnection,
  useMe,
  useOutbox,
  useQuery,
  useSync,
  type Write,
} from '@/sync';
import { RegistrationBanner } from '@/texting/registration-banner';
import { useTripRefusalWording } from '@/tracking/refusals';
import { SharingBar } from '@/tracking/sharing-bar';
import { Button, messageOf, Notice, TabShell, useAttempt, useUnreadInTitle, type Tab } from '@/ui';

function OfflineBanner(): ReactNode {
  const waiting = useOutbox().filter(({ route, refusal }) => route === 'sendMessage' && !refusal);
  if (useConnection() === 'online') return null;
  const texts = waiting.length > 0 ? formatCount(waiting.length, 'text') : 'Texts';
  return (
    <Notice
      banner
      tone="warning"
      icon={WifiOff}
      message={`You’re offline. ${texts} will go when you reconnect.`}
    />
  );
}

function RefusedWrite({ write }: { write: Write }): ReactNode {
  const wordings = [
    useRefusalWording(write),
    useJobRefusalWording(write),
    useTripRefusalWording(write),
    usePaymentRefusalWording(write),
  ];
  const { title = 'Your change was not saved', path } = wordings.find(Boolean) ?? {};
  const sync = useSync();
  const attempt = useAttempt();
  // Nobody asked for a thread to be marked as read, so nobody is asked to mend it.
  // A Stop is refused only when its session is gone.
  const isQuiet = write.route === 'markRead' || write.route === 'stopTracking';
  useEffect(() => {
    if (isQuiet) void attempt(sync.discardWrite(write.id));
  }, [isQuiet, attempt, sync, write.id]);

  if (usePathname() === path || isQuiet) return null;
  return (
    <Notice banner tone="danger" title={title} message={messageOf(write.refusal)}>
      {path ? (
        <Button compact variant="quiet" label="Show" onPress={() => router.navigate(path)} />
      ) : (
        <>
          <Button
            compact
            variant="quiet"
            label="Discard"
            onPress={() => attempt(sync.discardWrite(write.id))}
          />
          <Button
            compact
            variant="quiet"
            label="Retry"
            onPress={() => attempt(sync.retryWrite(write.id))}
          />
        </>
      )}
    </Notice>
  );
}

function Banners(): ReactNode {
  const refused = useOutbox().filter(({ route, refusal }) => refusal && route !== 'editLiveDoc');
  return (
    <>
      <OfflineBanner />
      <SharingBar />
      <RefusedEdits />
      <RegistrationBanner />
      {refused.map((write) => (
        <RefusedWrite key={write.id} write={write} />
      ))}
    </>
  );
}

export default function SignedInLayout(): ReactNode {
  const unread = useQuery('countConversations', {}).data?.unread;
  const isOwner = useMe().role === 'owner';
  useUnreadInTitle(unread ?? 0);
  useBusinessInReports(useBusiness().id);
  usePreloadedScreens();
  const tabs: Tab[] = [
    { name: 'inbox', label: 'Inbox', icon: Inbox, unread },
    { name: 'contacts', label: 'Contacts', icon: Users },
    { name: 'schedule', label: 'Schedule', icon: CalendarDays },
    { name: 'payments/index', label: 'Payments', icon: Wallet, deskOnly: true },
    ...(isOwner
      ? [{ name: 'overview', label: 'Overview', icon: ChartColumn, deskOnly: true }]
      : []),
    { name: 'settings', label: 'Settings', icon: Settings },
  ];
  return (
    <>
      <TabShell tabs={tabs} banners={<Banners />} />
      <Alerts />
      <VisitsAhead />
    </>
  );
}
