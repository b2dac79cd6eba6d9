import { optimize, querySelector, type XastElement, type XastParent } from 'svgo';
import svgpath from 'svgpath';

import { FLAG_VIEW_BOX_WIDTH, type FlagShape } from '@/src/types/flag';

type Attributes = Record<string, string>;

/** Parses `svg`, with styles turned into attributes and basic shapes into paths. */
function parseSvg(svg: string): XastElement {
  const elements: XastElement[] = [];
  optimize(svg, {
    plugins: [
      'convertStyleToAttrs',
      'convertColors',
      { name: 'convertShapeToPath', params: { convertArcs: true } },
      {
        name: 'collectElements',
        fn: () => ({ element: { enter: (node) => void elements.push(node) } }),
      },
    ],
  });
  return elements[0];
}

function parseViewBox(svg: string): number[] {
  const match = svg.match(/viewBox="([^"]+)"/);
  if (!match) throw new Error(`svg must have a viewBox, received ${svg.slice(0, 100)}`);
  return match[1].split(/[ ,]+/).map(Number);
}

export function getAspectRatio(svg: string): number {
  const [, , width, height] = parseViewBox(svg);
  return Number((width / height).toFixed(4));
}

function transformLength(length: number, transform: string): number {
  let transformedLength = 0;
  svgpath(`M0 0l${length} 0`)
    .transform(transform)
    .iterate((segment) => {
      if (segment[0] === 'l') transformedLength = Math.hypot(segment[1], segment[2]);
    });
  return Math.round(transformedLength);
}

function createShape(attributes: Attributes, transform: string): FlagShape {
  const { d, fill = '#000', stroke = 'none', 'stroke-width': strokeWidth = '1' } = attributes;
  // react-native-svg has its own arc approximation on each platform, so arcs become Bézier curves.
  const path = svgpath(d).unshort().unarc().transform(transform).abs().round(0).rel();
  const shape = { d: path.toString(), fill };
  if (stroke === 'none') return shape;
  return { ...shape, stroke, strokeWidth: transformLength(parseFloat(strokeWidth), transform) };
}

function collectShapes(
  root: XastParent,
  element: XastElement,
  parentAttributes: Attributes,
  parentTransform: string,
): FlagShape[] {
  const attributes = { ...parentAttributes, ...element.attributes };
  const transform = `${parentTransform} ${element.attributes.transform ?? ''}`;
  switch (element.name) {
    case 'path':
      return [createShape(attributes, transform)];
    case 'svg':
    case 'g':
      return element.children
        .filter((child) => child.type === 'element')
        .flatMap((child) => collectShapes(root, child, attributes, transform));
    case 'use': {
      const { 'xlink:href': href, x = 0, y = 0 } = element.attributes;
      const target = querySelector(root, href) as XastElement;
      return collectShapes(root, target, attributes, `${transform} translate(${x} ${y})`);
    }
    default:
      return [];
  }
}

/** Joins consecutive shapes of one fill, since react-native-svg creates a native view for each. */
function mergeShapes(shapes: FlagShape[]): FlagShape[] {
  const mergedShapes: FlagShape[] = [];
  for (const shape of shapes) {
    const previous = mergedShapes.at(-1);
    if (previous?.fill === shape.fill && !previous.stroke && !shape.stroke) previous.d += shape.d;
    else mergedShapes.push({ ...shape });
  }
  return mergedShapes;
}

/**
 * Reduces `svg` to filled and stroked paths in a view box FLAG_VIEW_BOX_WIDTH wide. Clip paths,
 * gradients and style sheets are dropped, so the caller must compare the result with the original.
 */
export function flattenSvg(svg: string): FlagShape[] {
  const [minX, minY, width] = parseViewBox(svg);
  const root = parseSvg(svg);
  const transform = `scale(${FLAG_VIEW_BOX_WIDTH / width}) translate(${-minX} ${-minY})`;
  return mergeShapes(collectShapes(root, root, {}, transform));
}
