import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { UserSummary } from '../services/api/generatedApi';
import { colors, radii } from '../theme/tokens';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

interface AvatarProps {
  user: Pick<UserSummary, 'displayName' | 'avatarUrl'>;
  size: number;
}

export function Avatar({ user, size }: AvatarProps) {
  const dimensions = { width: size, height: size };
  if (user.avatarUrl) {
    return <RemoteImage url={user.avatarUrl} style={[styles.photo, dimensions]} />;
  }
  return (
    <View aria-hidden style={[styles.initials, dimensions]}>
      <Text
        weight="semiBold"
        color={colors.textInverse}
        allowFontScaling={false}
        style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
      >
        {getInitials(user.displayName)}
      </Text>
    </View>
  );
}

function getInitials(displayName: string): string {
  const words = displayName.split(' ').slice(0, 2);
  return words
    .map(word => splitGraphemes(word).next().value)
    .join('')
    .toUpperCase();
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.full, backgroundColor: colors.tile },
  initials: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});
