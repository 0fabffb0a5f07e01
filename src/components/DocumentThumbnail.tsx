import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOCKUP_HEIGHT, MOCKUP_WIDTH, type DesignDocument, type SideName } from '../artwork/types';
import { useCatalogue } from '../hooks/useCatalogue';
import { MockupTile } from './MockupTile';
import { SceneThumbnail } from './SceneThumbnail';

/** In points. A wider garment is drawn from the full-size mock-up. */
const MAX_THUMB_WIDTH = 300;

interface DocumentThumbnailProps extends Omit<ComponentProps<typeof MockupTile>, 'url'> {
  document: DesignDocument;
  sideName: SideName;
}

/** One side of an unsaved design on its shirt, on a tile. */
export function DocumentThumbnail({
  document,
  sideName,
  zoom = 1.36,
  children,
  ...tileProps
}: DocumentThumbnailProps) {
  const { stylesById, colorsById } = useCatalogue();
  const [mockupWidth, setMockupWidth] = useState(0);
  const area = stylesById.get(document.styleId)?.printArea[sideName];
  const color = colorsById.get(document.colorId);
  if (!area || !color) {
    return null;
  }
  const side = document[sideName];
  const scale = mockupWidth / MOCKUP_WIDTH;
  const url = color[`${sideName}${mockupWidth > MAX_THUMB_WIDTH ? 'Mockup' : 'Thumb'}Url`];
  return (
    <MockupTile {...tileProps} url={url} zoom={zoom}>
      <View
        style={[styles.mockup, { width: `${zoom * 100}%` }]}
        onLayout={event => setMockupWidth(event.nativeEvent.layout.width)}
      >
        {scale > 0 && side.layers.length > 0 && (
          <View style={[styles.printArea, { left: area.x * scale, top: area.y * scale }]}>
            <SceneThumbnail
              side={side}
              viewBox={{ ...area, x: 0, y: 0 }}
              width={area.w * scale}
              height={area.h * scale}
            />
          </View>
        )}
      </View>
      {children}
    </MockupTile>
  );
}

const styles = StyleSheet.create({
  mockup: { aspectRatio: MOCKUP_WIDTH / MOCKUP_HEIGHT, position: 'absolute' },
  printArea: { position: 'absolute' },
});
