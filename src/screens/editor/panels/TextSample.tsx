import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DEFAULT_TEXT_STYLE } from '../../../artwork/layerFactory';
import { getGlyphOutline, type FontSet } from '../../../artwork/text/fontFace';
import type { TextSource } from '../../../artwork/text/fontFallback';
import { layoutText } from '../../../artwork/text/layoutText';
import { Icon } from '../../../components/Icon';
import { loadLayerFonts } from '../../../store/editorTextThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../store/networkSlice';
import { colors, radii } from '../../../theme/tokens';

interface TextSampleProps extends TextSource {
  height: number;
  color?: string;
  isCentered?: boolean;
}

interface Drawing {
  viewBox: string;
  paths: { d: string; transform: string; colorHex?: string | null }[];
}

function createDrawing(source: TextSource, fonts: FontSet): Drawing {
  const { fontSize } = DEFAULT_TEXT_STYLE;
  const { glyphs, inkWidth, inkHeight } = layoutText({ ...DEFAULT_TEXT_STYLE, ...source }, fonts);
  const [width, height] = [Math.max(inkWidth, 1), Math.max(inkHeight, 1.1 * fontSize)];
  const paths = glyphs.flatMap(({ fontId, glyphId, x, y, colorHex }) => {
    const font = fonts.get(fontId);
    if (!font) {
      return [];
    }
    const transform = `translate(${x} ${y}) scale(${fontSize / font.unitsPerEm})`;
    return { d: getGlyphOutline(font, glyphId), transform, colorHex };
  });
  return { viewBox: `${-width / 2} ${-height / 2} ${width} ${height}`, paths };
}

/** One line of `text` in a catalogue font, scaled down to the available width. */
export const TextSample = memo(function TextSample(props: TextSampleProps) {
  const { text, fontId, height, color = colors.text, isCentered } = props;
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [drawing, setDrawing] = useState<Drawing | 'loading' | 'unavailable'>('loading');

  useEffect(() => {
    let isCurrent = true;
    void dispatch(loadLayerFonts({ text, fontId })).then(fonts => {
      if (isCurrent) {
        setDrawing(fonts ? createDrawing({ text, fontId }, fonts) : 'unavailable');
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, text, fontId, isOnline]);

  return (
    <View aria-hidden style={[styles.sample, { height }]}>
      {drawing === 'loading' && <View style={styles.placeholder} />}
      {drawing === 'unavailable' && <Icon glyph={CloudOff} size={18} color={color} />}
      {typeof drawing === 'object' && (
        <Svg
          width="100%"
          height={height}
          viewBox={drawing.viewBox}
          preserveAspectRatio={isCentered ? 'xMidYMid meet' : 'xMinYMid meet'}
        >
          {drawing.paths.map(({ colorHex, ...path }, index) => (
            <Path key={index} {...path} fill={colorHex ?? color} />
          ))}
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  sample: { justifyContent: 'center' },
  placeholder: { width: '70%', height: 14, borderRadius: radii.sm, backgroundColor: colors.chip },
});
