import type { Campaign } from '@sbm/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '@/ui';

/** What has been sent, has failed and was skipped, against what is still to go. */
export function CampaignBar({ campaign, thin }: { campaign: Campaign; thin?: boolean }): ReactNode {
  const styles = useStyles();
  const { recipientCount, queuedCount, sentCount, failedCount, skippedCount } = campaign;
  return (
    <View
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={recipientCount}
      aria-valuenow={recipientCount - queuedCount}
      style={[styles.track, thin && styles.thin]}
    >
      <View style={[styles.sent, { flexGrow: sentCount }]} />
      <View style={[styles.failed, { flexGrow: failedCount }]} />
      <View style={[styles.skipped, { flexGrow: skippedCount }]} />
      <View style={{ flexGrow: queuedCount }} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    height: space.md,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: space.xxs,
    backgroundColor: colors.line,
  },
  thin: { height: space.xs },
  sent: { backgroundColor: colors.success },
  failed: { backgroundColor: colors.danger },
  skipped: { backgroundColor: colors.outline },
}));
