import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { ApiError } from '../../services/api/apiError';
import { selectHasWriteFailed } from '../../store/draftsSlice';
import { useAppSelector } from '../../store/hooks';
import type { SaveProgress } from '../../store/saveThunks';
import { colors, radii, spacing } from '../../theme/tokens';

export function SaveProgressBar({ progress }: { progress: SaveProgress }) {
  const { t } = useTranslation();
  const upload = progress.phase === 'uploading' ? progress : undefined;
  const percentage = upload && Math.round(upload.fraction * 100);
  const label = upload
    ? t('save.uploading', { number: upload.imageIndex + 1, count: upload.imageCount })
    : t('save.submitting');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.progress}
    >
      <View style={styles.labels}>
        <Text variant="small" weight="medium" style={styles.label}>
          {label}
        </Text>
        {upload && (
          <Text variant="small" color={colors.textSecondary}>
            {percentage}%
          </Text>
        )}
      </View>
      <Bar
        progress={upload?.fraction}
        indeterminate={!upload}
        width={null}
        borderWidth={0}
        color={colors.text}
        unfilledColor={colors.chip}
      />
    </View>
  );
}

export function SaveError({ error }: { error: ApiError }) {
  const { t } = useTranslation();
  const isDraftStored = !useAppSelector(selectHasWriteFailed);
  const isOffline = error.code === 'offline';
  const reason = isOffline
    ? t('common.error.offlineHint')
    : (error.fieldErrors?.title ?? error.message);
  return (
    <Notice
      tone={isOffline ? 'warning' : 'error'}
      title={isOffline ? error.message : t('save.failed')}
      message={isDraftStored ? t('save.draftKept', { reason }) : reason}
    />
  );
}

const styles = StyleSheet.create({
  progress: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md + 2,
    borderRadius: radii.md,
    backgroundColor: colors.tile,
  },
  labels: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
