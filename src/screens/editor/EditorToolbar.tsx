import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme/tokens';
import { CompactText } from './CompactText';
import { TOOL_ICONS, TOOLS_BY_MODE, type PanelTool, type Tool, type ToolMode } from './tools';

export const TOOLBAR_HEIGHT = 56;

/** The largest scale at which six labels fit across 360 points. */
const MAX_LABEL_FONT_SCALE = 1.15;

interface EditorToolbarProps {
  mode: ToolMode;
  activeTool: PanelTool;
  onPress: (tool: Tool) => void;
}

export function EditorToolbar({ mode, activeTool, onPress }: EditorToolbarProps) {
  const { t } = useTranslation();
  return (
    <View role="toolbar" style={styles.toolbar}>
      {TOOLS_BY_MODE[mode].map(tool => (
        <Fragment key={tool}>
          {tool === 'done' && <View style={styles.divider} />}
          <Touchable
            accessibilityState={{ selected: tool === activeTool }}
            onPress={() => onPress(tool)}
            style={[styles.tool, tool === activeTool && styles.active]}
          >
            <Icon glyph={TOOL_ICONS[tool]} />
            <CompactText
              weight={tool === activeTool ? 'semiBold' : 'medium'}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={styles.label}
            >
              {t(`editor.tools.${tool}`)}
            </CompactText>
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    height: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
  tool: {
    flex: 1,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  active: { backgroundColor: colors.track },
  label: { fontSize: 11 },
  divider: { width: 1, height: 28, marginLeft: 2, backgroundColor: colors.chip },
});
