import { ColorMatrix, Group, Path } from '@shopify/react-native-skia';
import { memo } from 'react';
import type { Filter, TextLayer } from '../../services/api/generatedApi';
import { RUN_EM_SIZE, type GlyphRun } from './glyphRuns';

/** In em. One wide stroke leaves a hole around a small dot, so an outline is drawn in steps. */
const MAX_STROKE_STEP = 0.05;

interface TextContentProps {
  layer: TextLayer;
  runs: GlyphRun[];
  filter: Filter | undefined;
}

/** A text layer centred on the origin, with an em size of `RUN_EM_SIZE`. */
export const TextContent = memo(function TextContent({ layer, runs, filter }: TextContentProps) {
  const stepCount = Math.ceil(layer.outlineWidth / MAX_STROKE_STEP);
  return (
    <Group>
      {filter && <ColorMatrix matrix={filter.matrix} />}
      {Array.from({ length: stepCount }, (_, stepIndex) => (
        <Group
          key={stepIndex}
          color={layer.outlineColorHex}
          style="stroke"
          strokeJoin="round"
          strokeWidth={(2 * layer.outlineWidth * RUN_EM_SIZE * (stepIndex + 1)) / stepCount}
        >
          {runs.map((run, index) => (
            <Path key={index} path={run.path} />
          ))}
        </Group>
      ))}
      {runs.map((run, index) => (
        <Path key={index} path={run.path} color={run.colorHex ?? layer.colorHex} />
      ))}
    </Group>
  );
});
