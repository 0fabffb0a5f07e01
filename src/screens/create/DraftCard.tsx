import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { MOCKUP_HEIGHT, MOCKUP_WIDTH } from '../../artwork/types';
import { Button } from '../../components/Button';
import { DocumentThumbnail } from '../../components/DocumentThumbnail';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { PersistentDraft } from '../../store/draftsSlice';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme/tokens';
import { getCoverSide } from './draftSummary';

const MINUTE_MS = 60_000;
/** The number of heading characters that fit beside the shirt. */
const HEADING_LINE_LENGTH = 11;
/** Of the whole card. Yoga would resolve a percentage against the width inside the padding. */
const SHIRT_WIDTH_FRACTION = 0.56;

interface DraftCardProps {
  draft: PersistentDraft;
  title: string;
  currentTime: number;
  width: number;
  onContinue: () => void;
  onDiscard: () => void;
}

export function DraftCard({
  draft,
  title,
  currentTime,
  width,
  onContinue,
  onDiscard,
}: DraftCardProps) {
  const { t } = useTranslation();
  const time =
    currentTime - draft.updatedAt < MINUTE_MS
      ? t('create.drafts.justNow')
      : formatDistanceStrict(draft.updatedAt, currentTime, { addSuffix: true });
  const isLongTitle =
    title.length > 2 * HEADING_LINE_LENGTH ||
    title.split(' ').some(word => word.length > HEADING_LINE_LENGTH);
  return (
    <View testID="create-card-draft" style={[styles.card, { width }]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onContinue}
        style={[styles.shirt, { width: width * SHIRT_WIDTH_FRACTION }]}
      >
        <DocumentThumbnail
          document={draft.document}
          sideName={getCoverSide(draft.document)}
          zoom={1}
          style={styles.thumbnail}
        />
      </Pressable>
      <View style={styles.text}>
        <Text variant="caption" color={colors.hint}>
          {t(draft.designId ? 'create.drafts.editedSaved' : 'create.drafts.edited', { time })}
        </Text>
        <Text
          variant={isLongTitle ? 'subheading' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          size="small"
          label={t('create.drafts.continue')}
          aria-label={t('create.drafts.continueLabel', { title })}
          testID="create-draft-continue"
          onPress={onContinue}
        />
        <IconButton
          icon={Trash2}
          variant="plain"
          color={colors.textSecondary}
          label={t('create.drafts.discardLabel', { title })}
          testID="create-draft-discard"
          onPress={onDiscard}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 168,
    justifyContent: 'space-between',
    gap: spacing.xs,
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.tile,
  },
  shirt: {
    position: 'absolute',
    top: -10,
    right: -4,
    maxWidth: 200,
    transform: [{ rotate: '5deg' }],
  },
  thumbnail: { aspectRatio: MOCKUP_WIDTH / MOCKUP_HEIGHT, backgroundColor: colors.transparent },
  text: { width: '48%', gap: spacing.xs },
  actions: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
