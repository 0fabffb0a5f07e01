import { ColorMatrix, Group, Path } from '@shopify/react-native-skia';
import { memo } from 'react';
import type { Filter, TextLayer } from '../../services/api/generatedApi';
import { RUN_EM_SIZE, type GlyphRun } from './glyphRuns';

interface TextContentProps {
  layer: TextLayer;
  runs: GlyphRun[];
  filter: Filter | undefined;
}

/** A text layer centred on the origin, with an em size of `RUN_EM_SIZE`. */
export const TextContent = memo(function TextContent({ layer, runs, filter }: TextContentProps) {
  return (
    <Group>
      {filter && <ColorMatrix matrix={filter.matrix} />}
      {layer.outlineWidth > 0 && (
        <Group
          color={layer.outlineColorHex}
          style="stroke"
          strokeJoin="round"
          strokeWidth={2 * layer.outlineWidth * RUN_EM_SIZE}
        >
          {runs.map((run, index) => (
            <Path key={index} path={run.path} />
          ))}
        </Group>
      )}
      {runs.map((run, index) => (
        <Path key={index} path={run.path} color={run.colorHex ?? layer.colorHex} />
      ))}
    </Group>
  );
});
