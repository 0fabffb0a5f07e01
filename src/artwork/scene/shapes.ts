import type { ImageLayer } from '../../services/api/generatedApi';

const CORNER_RADIUS_RATIO = 0.1;
const STAR_VERTEX_COUNT = 10;
const STAR_INNER_RADIUS = 0.5;
/** Cubic segments in a unit square, starting and ending at the tip (0.5, 1). */
const HEART_SEGMENTS = [
  [0.34, 0.84, 0, 0.62, 0, 0.3],
  [0, 0.13, 0.12, 0, 0.27, 0],
  [0.37, 0, 0.46, 0.06, 0.5, 0.16],
  [0.54, 0.06, 0.63, 0, 0.73, 0],
  [0.88, 0, 1, 0.13, 1, 0.3],
  [1, 0.62, 0.66, 0.84, 0.5, 1],
];

function getRoundedPath(width: number, height: number): string {
  const radius = CORNER_RADIUS_RATIO * Math.min(width, height);
  const corner = `A${radius} ${radius} 0 0 1`;
  return [
    `M${radius} 0`,
    `H${width - radius} ${corner} ${width} ${radius}`,
    `V${height - radius} ${corner} ${width - radius} ${height}`,
    `H${radius} ${corner} 0 ${height - radius}`,
    `V${radius} ${corner} ${radius} 0Z`,
  ].join(' ');
}

function getHeartPath(width: number, height: number): string {
  const coordinates = HEART_SEGMENTS.flat().map(
    (value, index) => value * (index % 2 ? height : width),
  );
  return `M${width / 2} ${height} C${coordinates.join(' ')}Z`;
}

function getStarPath(width: number, height: number): string {
  const vertices = Array.from({ length: STAR_VERTEX_COUNT }, (_, index) => {
    const radius = index % 2 ? STAR_INNER_RADIUS : 1;
    const angle = (2 * Math.PI * index) / STAR_VERTEX_COUNT;
    return { x: radius * Math.sin(angle), y: 1 - radius * Math.cos(angle) };
  });
  const right = Math.max(...vertices.map(({ x }) => x));
  const bottom = Math.max(...vertices.map(({ y }) => y));
  const points = vertices.map(
    ({ x, y }) => `${((x / right + 1) * width) / 2} ${(y / bottom) * height}`,
  );
  return `M${points.join(' L')}Z`;
}

/**
 * Returns SVG path data for `shape` filling the rectangle from (0, 0) to (`width`, `height`).
 * The server's `rendering/shapes.py` builds the same paths.
 */
export function getShapePath(shape: ImageLayer['shape'], width: number, height: number): string {
  switch (shape) {
    case 'none':
      return `M0 0 H${width} V${height} H0Z`;
    case 'rounded':
      return getRoundedPath(width, height);
    case 'circle':
    case 'oval': {
      const arc = `A${width / 2} ${height / 2} 0 0 1`;
      return `M0 ${height / 2} ${arc} ${width} ${height / 2} ${arc} 0 ${height / 2}Z`;
    }
    case 'arch': {
      const rise = Math.min(width / 2, height);
      return `M0 ${rise} A${width / 2} ${rise} 0 0 1 ${width} ${rise} V${height} H0Z`;
    }
    case 'heart':
      return getHeartPath(width, height);
    case 'star':
      return getStarPath(width, height);
  }
}
