import { PRODUCT_NAME } from '@sbm/contract';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { Column, Icon, Inline, Logo, makeStyles, radius, space, Text, useColors } from '@/ui';

const PROMISE = 'One number.\nYour whole team.';
const STRIPE = 16;

/** The chevrons on the back of a work van. */
function Stripe(): ReactNode {
  const id = useId();
  return (
    <View aria-hidden>
      <Svg width="100%" height={STRIPE}>
        <Defs>
          <Pattern id={id} width={24} height={STRIPE} patternUnits="userSpaceOnUse">
            <Path d="M0 0h12l7 8-7 8H0l7-8z" fill={useColors().brand} />
          </Pattern>
        </Defs>
        <Rect width="100%" height={STRIPE} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

function Wordmark(): ReactNode {
  return (
    <Inline gap="md">
      <Logo size={28} />
      <Column grow>
        <Text variant="heading" color="onGraphite">
          {PRODUCT_NAME}
        </Text>
      </Column>
    </Inline>
  );
}

function Illustration(): ReactNode {
  const styles = useStyles();
  return (
    <Column aria-hidden gap="lg">
      <Column gap="xs" align="flex-start">
        <Text variant="label" color="brand">
          New lead
        </Text>
        <View style={[styles.bubble, styles.incoming]}>
          <Text color="onGraphite">Our water heater just quit. Can anyone come out today?</Text>
        </View>
      </Column>
      <Column gap="xs" align="flex-end">
        <View style={[styles.bubble, styles.outgoing]}>
          <Text color="onGraphite">We can. Luis will be there by 2:00.</Text>
        </View>
        <Inline gap="xs">
          <Icon icon={CheckCheck} color="onRail" size={14} />
          <Text variant="caption" color="onRail">
            Delivered
          </Text>
        </Inline>
      </Column>
    </Column>
  );
}

/** Beside the form, at a desk. */
export function BrandPanel(): ReactNode {
  const styles = useStyles();
  return (
    <View role="banner" style={[styles.ground, styles.panel]}>
      <Column grow padding="huge">
        <Wordmark />
        <Column grow justify="center" gap="huge" style={styles.pitch}>
          <Column gap="lg">
            <Text variant="display" color="onGraphite" style={styles.lettering}>
              {PROMISE}
            </Text>
            <Text color="onRail">
              Every customer text lands in one shared inbox, so whoever is free can answer, from the
              desk or the van.
            </Text>
          </Column>
          <Illustration />
        </Column>
      </Column>
      <Stripe />
    </View>
  );
}

/** Above the form, on a phone. */
export function BrandBand({ tall }: { tall?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View role="banner" style={styles.ground}>
      <Column padding="lg">
        <Wordmark />
        {tall && (
          <Text
            variant="display"
            color="onGraphite"
            maxFontSizeMultiplier={1.2}
            style={styles.bandLettering}
          >
            {PROMISE}
          </Text>
        )}
      </Column>
      {tall && <Stripe />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  ground: { backgroundColor: colors.rail },
  panel: { width: '42%', maxWidth: 640, overflow: 'hidden' },
  pitch: { maxWidth: 440 },
  lettering: { fontSize: 56, lineHeight: 58 },
  bandLettering: { marginTop: space.huge, marginBottom: space.lg, fontSize: 42, lineHeight: 44 },
  bubble: {
    maxWidth: 300,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.bubble,
  },
  incoming: { borderWidth: 1, borderColor: colors.outline, borderBottomLeftRadius: radius.badge },
  outgoing: { backgroundColor: colors.graphite, borderBottomRightRadius: radius.badge },
}));
