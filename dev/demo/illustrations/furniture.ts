import type { Vector } from './camera';
import { BRASS, darkenColor, lightenColor, SHADOW } from './colors';
import { drawPlant } from './plants';
import {
  addGradient,
  createDisc,
  createFrontFace,
  createSteps,
  createTopFace,
  drawBox,
  drawLine,
  drawPolygon,
  drawShadow,
  drawSprite,
  insetRange,
  type Range,
  type Scene,
} from './shapes';
import { drawBooks } from './wall-decor';

export function drawLegs(scene: Scene, xRange: Range, zRange: Range, height: number): void {
  const color = darkenColor(scene.palette.wood, 0.25);
  for (const [x, , z] of createTopFace(insetRange(xRange, 5), insetRange(zRange, 5))) {
    drawLine(scene, [x, 0, z], [x, height, z], color, 3.5);
  }
}

export function drawRug(scene: Scene, xRange: Range, zRange: Range): void {
  const { palette, random } = scene;
  const baseColor = random.pickItem(['#f3e9d8', lightenColor(palette.secondary, 0.45)]);
  const patternColor = lightenColor(palette.tertiary, 0.35);
  drawPolygon(scene, createTopFace(xRange, zRange), darkenColor(baseColor, 0.25), { radius: 1 });
  drawPolygon(scene, createTopFace(xRange, zRange, 1), baseColor, { radius: 1 });

  if (random.getBoolean()) {
    for (const x of createSteps(xRange[0] + 10, xRange[1] - 14, 30)) {
      drawPolygon(scene, createTopFace([x, x + 7], zRange, 1), patternColor, { opacity: 0.6 });
      drawPolygon(scene, createTopFace([x + 10, x + 11.5], zRange, 1), patternColor);
    }
    return;
  }
  for (const [index, inset] of [9, 19, 25, 28].entries()) {
    const border = createTopFace(insetRange(xRange, inset), insetRange(zRange, inset), 1);
    drawPolygon(scene, border, index % 2 ? baseColor : patternColor);
  }
}

export function drawCushion(scene: Scene, position: Vector, color: string, width = 40): void {
  const outline = 'M-19-36Q0-40 19-36Q22-18 19 0Q0 3-19 0Q-22-18-19-36Z';
  const paint = addGradient(scene, lightenColor(color, 0.12), darkenColor(color, 0.1));
  const markup = `<g transform="rotate(${scene.random.getNumber(-4, 7)}) scale(${width / 44} .92)">
    <path d="${outline}" transform="translate(3 1)" fill="${SHADOW}" fill-opacity=".14"/>
    <path d="${outline}" fill="${paint}" stroke="${paint}" stroke-width="2.5"/></g>`;
  drawSprite(scene, position, markup);
}

/** A nightstand or a dresser against the back wall. Returns the height of its top. */
export function drawDrawers(scene: Scene, xRange: Range, drawerCount: number): number {
  const { wood } = scene.palette;
  const height = 20 + drawerCount * 18;
  drawShadow(scene, xRange, [10, 42]);
  drawLegs(scene, xRange, [4, 42], 18);
  drawBox(scene, { x: xRange, y: [16, height], z: [4, 42] }, wood, 1);
  for (const y of createSteps(19, height - 2, 18)) {
    drawPolygon(
      scene,
      createFrontFace(insetRange(xRange, 3), [y, y + 16], 42),
      lightenColor(wood, 0.14),
    );
    drawSprite(
      scene,
      [(xRange[0] + xRange[1]) / 2, y + 8, 43],
      `<circle r="1.6" fill="${darkenColor(BRASS, 0.5)}"/>`,
    );
  }
  return height;
}

export function drawBookcase(scene: Scene, left: number): void {
  const { palette, random } = scene;
  const right = left + 72;
  drawShadow(scene, [left, right], [10, 30]);
  drawPolygon(scene, createFrontFace([left, right], [0, 168]), darkenColor(palette.wood, 0.3));
  drawBox(scene, { x: [left, left + 3], y: [0, 168], z: [0, 28] }, palette.wood);
  for (const y of createSteps(5, 160, 40)) {
    drawBox(scene, { x: [left + 3, right], y: [y, y + 3], z: [0, 28] }, palette.wood);
    drawBooks(scene, [left + random.pickItem([4, 4, 22]), y + 3, 11], random.getNumber(26, 46));
  }
  drawBox(scene, { x: [right, right + 3], y: [0, 168], z: [0, 28] }, palette.wood);
  drawBox(scene, { x: [left, right + 3], y: [166, 169], z: [0, 28] }, palette.wood);
  drawPlant(scene, [left + 40, 169, 16], 0.34);
}

/** A table or a stool on three legs. `top` is the center of its surface. */
export function drawRoundTable(scene: Scene, top: Vector, radius: number, color: string): void {
  const [x, height, z] = top;
  for (const shadowRadius of createSteps(radius * 0.6, radius * 1.2, radius * 0.08)) {
    drawPolygon(scene, createDisc([x + 6, 0, z], shadowRadius), SHADOW, { opacity: 0.025 });
  }
  for (const angle of [4.6, 2.5, 0.4]) {
    const getLegPoint = (y: number, spread: number): Vector => [
      x + Math.cos(angle) * spread,
      y,
      z + Math.sin(angle) * spread,
    ];
    drawLine(
      scene,
      getLegPoint(0, radius * 0.9),
      getLegPoint(height - 3, radius * 0.55),
      darkenColor(scene.palette.wood, 0.25),
      3.2,
    );
  }
  drawPolygon(scene, createDisc([x, height - 2, z], radius), darkenColor(color, 0.2), {
    radius: 1,
  });
  drawPolygon(scene, createDisc(top, radius), lightenColor(color, 0.15), { radius: 1 });
}

export function drawMug(scene: Scene, position: Vector): void {
  const color = scene.palette.tertiary;
  const markup = `<ellipse cx="2" rx="9" ry="2" fill="url(#shadow)"/>
    <rect x="-4" y="-9" width="8" height="9" rx="1.6" fill="${color}"/>
    <circle cx="4.5" cy="-4.8" r="2.4" fill="none" stroke="${color}" stroke-width="1.2"/>`;
  drawSprite(scene, position, markup);
}

export function drawSleepingCat(scene: Scene, position: Vector): void {
  const color = scene.random.pickItem(['#dd9550', '#57525a', '#9b9590']);
  const markup = `<ellipse cx="2" rx="30" ry="5" fill="url(#shadow)"/>
    <path d="M-16 0C-20-22 22-26 22-5Q22 0 14 0Z" fill="${color}"/>
    <path d="M-24-9L-24-20L-18-15H-13L-7-20L-6-9Q-6 1-15 1T-24-9" fill="${lightenColor(color, 0.14)}"/>
    <path d="M20-5Q22 3 0 1" fill="none" stroke="${darkenColor(color, 0.18)}" stroke-width="4.5"/>
    <path d="M-21-8q2 2 4 0m4 0q2 2 4 0" fill="none" stroke="${SHADOW}" stroke-width=".7"/>`;
  drawSprite(scene, position, markup);
}
