import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { radius, tones, useColors, type Tone } from './theme';

const avatarSizes = {
  small: { side: 32, text: 'label', icon: 16 },
  medium: { side: 44, text: 'heading', icon: 20 },
  large: { side: 64, text: 'title', icon: 32 },
} as const;

function initials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

interface AvatarProps {
  /** With no letters in it, the avatar is a figure. */
  name: string;
  size?: keyof typeof avatarSizes;
  tone?: Tone;
}

export function Avatar({ name, size = 'medium', tone = 'neutral' }: AvatarProps): ReactNode {
  const colors = useColors();
  const { side, text, icon } = avatarSizes[size];
  const { ink, ground } = tones[tone];
  const letters = initials(name);
  // The neutral ground is a tint, so that it also shows on a selected row.
  const backgroundColor = colors[tone === 'neutral' ? 'press' : ground];
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: side, height: side, borderRadius: radius.control, backgroundColor }}
    >
      {letters ? (
        <Text variant={text} color={tone === 'neutral' ? 'text' : ink} allowFontScaling={false}>
          {letters}
        </Text>
      ) : (
        <Icon icon={User} color={ink} size={icon} />
      )}
    </Column>
  );
}
