import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, sizes, spacing, tones, type Tone } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
  information: Info,
  neutral: Info,
};

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Notice({ tone, title, message, action, style }: NoticeProps) {
  const { background, text: color } = tones[tone];
  const isProblem = tone === 'error' || tone === 'warning';
  useAnnouncement(isProblem ? [title, message].join('\n').trim() : undefined);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: background }, style]}
    >
      <Icon glyph={TONE_ICONS[tone]} size={22} color={color} />
      <View style={styles.text}>
        <Text variant="small" weight={message ? 'semiBold' : 'medium'} color={color}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={color}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="small" weight="semiBold" color={color} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
