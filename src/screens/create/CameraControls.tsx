import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import type { FlashMode } from '../../services/device/imageServices';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme/tokens';

const NEXT_FLASH_MODES = { off: 'auto', auto: 'on', on: 'off' } as const;

interface CameraControlsProps {
  /** Null for a camera without a flash. */
  flashMode: FlashMode | null;
  canCapture: boolean;
  canFlip: boolean;
  onChangeFlashMode: (flashMode: FlashMode) => void;
  onCapture: () => void;
  onFlip: () => void;
}

export function CameraControls({
  flashMode,
  canCapture,
  canFlip,
  onChangeFlashMode,
  onCapture,
  onFlip,
}: CameraControlsProps) {
  const { t } = useTranslation();
  const shownFlashMode = flashMode ?? 'off';
  return (
    <View style={styles.row}>
      <SideControl
        icon={shownFlashMode === 'off' ? ZapOff : Zap}
        caption={t(`create.camera.flash.${shownFlashMode}`)}
        disabled={flashMode === null}
        testID="camera-button-flash"
        onPress={() => onChangeFlashMode(NEXT_FLASH_MODES[shownFlashMode])}
      />
      <Touchable
        aria-label={t('create.camera.capture')}
        disabled={!canCapture}
        testID="camera-button-capture"
        onPress={onCapture}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>
      <SideControl
        icon={SwitchCamera}
        caption={t('create.camera.flipCaption')}
        aria-label={t('create.camera.flip')}
        disabled={!canFlip}
        testID="camera-button-flip"
        onPress={onFlip}
      />
    </View>
  );
}

function SideControl({
  icon,
  caption,
  ...props
}: TouchableProps & { icon: IconGlyph; caption: string }) {
  return (
    <Touchable aria-label={caption} {...props} style={styles.sideControl}>
      <View style={styles.iconCircle}>
        <Icon glyph={icon} />
      </View>
      <Text
        variant="caption"
        color={colors.textSecondary}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  shutterRing: {
    width: 80,
    height: 80,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radii.full,
  },
  shutter: { flex: 1, borderRadius: radii.full, backgroundColor: colors.text },
  // The top padding equals the caption's height, which centres the icon on the shutter.
  sideControl: { width: 88, alignItems: 'center', gap: spacing.xs, paddingTop: 20 },
  iconCircle: { padding: spacing.md, borderRadius: radii.full, backgroundColor: colors.track },
});
