import AlignCenterVertical from 'lucide-react-native/icons/align-center-vertical';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCcwSquare from 'lucide-react-native/icons/rotate-ccw-square';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Area } from '../../../artwork/geometry';
import { ROTATION_RANGE } from '../../../artwork/limits';
import { normalizeAngle } from '../../../artwork/math';
import type { Layer } from '../../../artwork/types';
import { Stepper } from '../../../components/Stepper';
import { transformLayer, type LayerTransform } from '../../../store/editorLayerThunks';
import { useAppDispatch } from '../../../store/hooks';
import { colors } from '../../../theme/tokens';
import { getActionTransform, getMovedPosition, MOVE_ACTIONS } from '../canvas/layerActions';
import { CompactText } from '../CompactText';
import { panelStyles } from './panelLayout';
import { RotationSlider } from './RotationSlider';
import { TileButton } from './TileButton';

const NUDGE_DISTANCE = 2;
const MOVE_ICONS = {
  moveLeft: ArrowLeft,
  moveRight: ArrowRight,
  moveUp: ArrowUp,
  moveDown: ArrowDown,
};

/** Exact rotation and position. */
export function RotatePanel({ layer, area }: { layer: Layer; area: Area }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const applyTransform = (change: LayerTransform) => dispatch(transformLayer(layer.id, change));
  const rotateTo = (degrees: number) => applyTransform({ rotation: normalizeAngle(degrees) });
  return (
    <View style={panelStyles.panel}>
      <RotationSlider layer={layer} style={panelStyles.inset} />
      <View style={panelStyles.buttonRow}>
        <TileButton
          icon={RotateCcwSquare}
          label={t('editor.rotate.left')}
          onPress={() => rotateTo(layer.rotation - 90)}
        />
        <Stepper
          {...ROTATION_RANGE}
          label={t('editor.rotate.angle')}
          value={Math.round(layer.rotation)}
          onChange={rotateTo}
          style={panelStyles.cell}
        />
        <TileButton
          icon={RotateCwSquare}
          label={t('editor.rotate.right')}
          onPress={() => rotateTo(layer.rotation + 90)}
        />
      </View>
      <View style={panelStyles.buttonRow}>
        <CompactText color={colors.textSecondary} style={panelStyles.cell}>
          {t('editor.rotate.position')}
        </CompactText>
        {MOVE_ACTIONS.map(action => (
          <TileButton
            key={action}
            icon={MOVE_ICONS[action]}
            label={t(`editor.actions.${action}`)}
            onPress={() => applyTransform(getMovedPosition(layer, action, NUDGE_DISTANCE))}
          />
        ))}
        <TileButton
          icon={AlignCenterVertical}
          label={t('editor.actions.center')}
          onPress={() => applyTransform(getActionTransform(layer, 'center', area))}
        />
      </View>
    </View>
  );
}
