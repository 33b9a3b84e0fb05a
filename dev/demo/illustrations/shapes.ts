import { IMAGE_HEIGHT, IMAGE_WIDTH, type Camera, type Vector } from './camera';
import { darkenColor, lightenColor, SHADOW, type Palette } from './colors';
import type { Random } from './random';

/** There is no depth buffer, so a scene is drawn from back to front and from left to right. */
export interface Scene {
  camera: Camera;
  palette: Palette;
  random: Random;
  /** SVG markup, in painting order. */
  elements: string[];
}

export type Range = [min: number, max: number];

interface PolygonStyle {
  opacity?: number;
  /** Grows the polygon by this many centimeters, with round corners. */
  radius?: number;
}

export const createSteps = (start: number, end: number, step: number): number[] =>
  Array.from({ length: Math.ceil((end - start) / step) }, (_item, index) => start + index * step);

export const insetRange = ([min, max]: Range, inset: number): Range => [min + inset, max - inset];

function getCorners([left, right]: Range, [bottom, top]: Range): [number, number][] {
  return [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
  ];
}

export const createFrontFace = (xRange: Range, yRange: Range, z = 0): Vector[] =>
  getCorners(xRange, yRange).map(([x, y]) => [x, y, z]);

export const createSideFace = (zRange: Range, yRange: Range, x = 0): Vector[] =>
  getCorners(zRange, yRange).map(([z, y]) => [x, y, z]);

export const createTopFace = (xRange: Range, zRange: Range, y = 0): Vector[] =>
  getCorners(xRange, zRange).map(([x, z]) => [x, y, z]);

export function formatPoints({ camera }: Scene, points: Vector[]): string {
  return points
    .map(camera.projectPoint)
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}

/** Returns a paint that any shape can use as its fill. */
export function addGradient({ elements }: Scene, topColor: string, bottomColor: string): string {
  const id = `gradient-${elements.length}`;
  elements.push(`<linearGradient id="${id}" x2="0.25" y2="1">
    <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`);
  return `url(#${id})`;
}

export function fillImage({ elements }: Scene, paint: string): void {
  elements.push(`<rect width="${IMAGE_WIDTH}" height="${IMAGE_HEIGHT}" fill="${paint}"/>`);
}

export function drawPolygon(
  scene: Scene,
  points: Vector[],
  paint: string,
  style: PolygonStyle = {},
): void {
  const { opacity = 1, radius = 0 } = style;
  const scale = Math.min(...points.map((point) => scene.camera.projectPoint(point).scale));
  scene.elements.push(`<polygon points="${formatPoints(scene, points)}" fill="${paint}"
    fill-opacity="${opacity}" stroke="${paint}" stroke-width="${2 * radius * scale}"/>`);
}

export function drawLine(
  scene: Scene,
  from: Vector,
  to: Vector,
  color: string,
  width: number,
): void {
  drawPolygon(scene, [from, to], color, { radius: width / 2 });
}

/** Draws the faces that the camera sees, lit from the upper left. `radius` rounds the edges. */
export function drawBox(
  scene: Scene,
  box: { x: Range; y: Range; z: Range },
  color: string,
  radius = 0.4,
): void {
  const [cameraX, cameraY] = scene.camera.position;
  const x = insetRange(box.x, radius);
  const y = insetRange(box.y, radius);
  const z = insetRange(box.z, radius);
  const drawFace = (face: Vector[], faceColor: string) =>
    drawPolygon(scene, face, addGradient(scene, faceColor, darkenColor(faceColor, 0.07)), {
      radius,
    });

  if (cameraX > x[1]) drawFace(createSideFace(z, y, x[1]), darkenColor(color, 0.17));
  if (cameraX < x[0]) drawFace(createSideFace(z, y, x[0]), lightenColor(color, 0.1));
  drawFace(createFrontFace(x, y, z[1]), darkenColor(color, 0.03));
  if (cameraY > y[1]) drawFace(createTopFace(x, z, y[1]), lightenColor(color, 0.18));
}

/** Stacked translucent layers give a soft edge at a fraction of the cost of an SVG blur. */
export function drawShadow(scene: Scene, xRange: Range, zRange: Range): void {
  for (const inset of createSteps(-14, 10, 2)) {
    const face = createTopFace(
      insetRange([xRange[0] + 6, xRange[1] + 14], inset),
      insetRange(zRange, inset),
    );
    drawPolygon(scene, face, SHADOW, { opacity: 0.03 });
  }
}

/** Draws flat `markup` that faces the camera. Its units are centimeters, with y pointing down. */
export function drawSprite(scene: Scene, position: Vector, markup: string, size = 1): void {
  const { x, y, scale } = scene.camera.projectPoint(position);
  scene.elements.push(`<g transform="translate(${x} ${y}) scale(${scale * size})">${markup}</g>`);
}

export function drawClipped(scene: Scene, outline: Vector[], drawContent: () => void): void {
  const id = `clip-${scene.elements.length}`;
  scene.elements.push(
    `<clipPath id="${id}"><polygon points="${formatPoints(scene, outline)}"/></clipPath>`,
  );
  scene.elements.push(`<g clip-path="url(#${id})">`);
  drawContent();
  scene.elements.push('</g>');
}

/** Returns the outline of a horizontal circle. */
export function createDisc([x, y, z]: Vector, radius: number): Vector[] {
  return createSteps(0, 2 * Math.PI, Math.PI / 24).map((angle) => [
    x + radius * Math.cos(angle),
    y,
    z + radius * Math.sin(angle),
  ]);
}
