import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import LibraryBig from 'lucide-react-native/icons/library-big';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import { Trans, useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme/tokens';
import type { UnavailableReason } from './useCameraAccess';

const RECOVERY_ICONS = { denied: Settings, missing: LibraryBig, failed: RotateCw };
const SETTINGS_STEPS = ['open', 'enable', 'return'] as const;
const MIN_HEIGHT_FOR_ICON_AND_STEPS = 700;

interface CameraUnavailableProps {
  reason: UnavailableReason;
  isImporting: boolean;
  onRecover: () => void;
  onOpenAlbum: () => void;
}

export function CameraUnavailable({
  reason,
  isImporting,
  onRecover,
  onOpenAlbum,
}: CameraUnavailableProps) {
  const { t } = useTranslation();
  const isShortScreen = useSafeAreaFrame().height < MIN_HEIGHT_FOR_ICON_AND_STEPS;
  const hasSteps = reason === 'denied';
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={hasSteps && isShortScreen ? undefined : CameraOff}
          title={t(`create.camera.${reason}.title`)}
          message={t(`create.camera.${reason}.message`)}
        >
          {hasSteps && <SettingsSteps />}
        </EmptyState>
      </ScrollView>
      <View style={styles.actions}>
        <Button
          icon={RECOVERY_ICONS[reason]}
          label={t(`create.camera.${reason}.action`)}
          testID="camera-button-recover"
          onPress={onRecover}
        />
        <Button
          variant="outline"
          icon={Images}
          label={t('create.camera.chooseFromAlbum')}
          loading={isImporting}
          testID="camera-button-album"
          onPress={onOpenAlbum}
        />
      </View>
    </>
  );
}

function SettingsSteps() {
  return (
    <View style={styles.steps}>
      {SETTINGS_STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.stepNumber}>
            <Text variant="caption" weight="semiBold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {index + 1}
            </Text>
          </View>
          <Text variant="small" style={styles.stepText}>
            <Trans
              i18nKey={`create.camera.steps.${step}`}
              components={{ strong: <Text variant="small" weight="semiBold" /> }}
            />
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  actions: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.md },
  steps: {
    width: '100%',
    maxWidth: 280,
    gap: spacing.lg,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.md,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepNumber: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  stepText: { flex: 1 },
});
