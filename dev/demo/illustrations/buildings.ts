import type { Vector } from './camera';
import { BRASS, CHARCOAL, darkenColor, SHADOW, SUNLIGHT, WHITE } from './colors';
import {
  addGradient,
  createFrontFace,
  createSideFace,
  createSteps,
  drawBox,
  drawLine,
  drawPolygon,
  drawSprite,
  insetRange,
  type Range,
  type Scene,
} from './shapes';

const STORY_HEIGHT = 280;
const DEPTH = 800;
const ROOF_COLOR = '#5d5660';

type CreateFace = (span: Range, heightRange: Range) => Vector[];

function drawFacadeWindow(
  scene: Scene,
  createFace: CreateFace,
  center: number,
  sillHeight: number,
): void {
  const span: Range = [center - 48, center + 48];
  const heightRange: Range = [sillHeight, sillHeight + 140];
  const glassPaint = scene.random.getBoolean(0.35)
    ? addGradient(scene, '#ffe9b3', '#f5c277')
    : addGradient(scene, '#587890', '#a4c4d2');
  drawPolygon(scene, createFace(insetRange(span, -11), insetRange(heightRange, -11)), WHITE);
  drawPolygon(scene, createFace(span, heightRange), glassPaint);
  drawPolygon(scene, createFace([center - 2, center + 2], heightRange), WHITE);
  drawPolygon(scene, createFace(span, [sillHeight + 67, sillHeight + 73]), WHITE);
  drawPolygon(
    scene,
    createFace(insetRange(span, -11), [sillHeight - 20, sillHeight - 11]),
    SHADOW,
    { opacity: 0.18 },
  );
}

/** The walls and windows of a building whose front is at z = 0 and centered on x = 0. */
function drawWalls(scene: Scene, halfWidth: number, height: number, color: string): void {
  const createRightFace: CreateFace = (span, heightRange) =>
    createSideFace(span, heightRange, halfWidth);
  drawBox(scene, { x: [-halfWidth, halfWidth], y: [0, height], z: [-DEPTH, 0] }, color);
  for (const y of createSteps(20, height, 20)) {
    drawLine(scene, [-halfWidth, y, 0], [halfWidth, y, 0], darkenColor(color, 0.14), 1.5);
    drawLine(scene, [halfWidth, y, 0], [halfWidth, y, -DEPTH], darkenColor(color, 0.28), 1.5);
  }
  for (const sillHeight of createSteps(105, height - 140, STORY_HEIGHT)) {
    for (const x of createSteps(150 - halfWidth, halfWidth - 100, 230)) {
      drawFacadeWindow(scene, createFrontFace, x, sillHeight);
    }
    for (const z of [-580, -220]) drawFacadeWindow(scene, createRightFace, z, sillHeight);
  }
}

function drawFrontDoor(scene: Scene, x: number): void {
  drawPolygon(scene, createFrontFace([x - 64, x + 64], [36, 264]), WHITE);
  drawPolygon(scene, createFrontFace([x - 50, x + 50], [36, 250]), scene.palette.tertiary);
  drawPolygon(scene, createFrontFace([x - 30, x + 30], [165, 230]), SUNLIGHT);
  drawSprite(scene, [x + 36, 135, 2], `<circle r="5" fill="${BRASS}"/>`);
}

function drawSteps(scene: Scene, x: number, z: number): void {
  for (const index of [0, 1, 2]) {
    drawBox(
      scene,
      { x: [x - 85, x + 85], y: [0, 39 - index * 13], z: [z + index * 30, z + 30 + index * 30] },
      '#ddd3c4',
    );
  }
}

function drawRailing(
  scene: Scene,
  [left, right]: Range,
  [y, z]: [number, number],
  color: string,
): void {
  drawLine(scene, [left, y + 80, z], [right, y + 80, z], color, 7);
  for (const x of createSteps(left, right + 1, 20))
    drawLine(scene, [x, y, z], [x, y + 80, z], color, 4);
}

function drawGableRoof(scene: Scene, halfWidth: number, height: number, color: string): void {
  const ridgeHeight = height + scene.random.getNumber(210, 300);
  const ridge: Vector = [0, ridgeHeight + 15, 30];
  const leftEave: Vector = [-halfWidth - 45, height - 15, 30];
  const rightEave: Vector = [halfWidth + 45, height - 15, 30];
  const rearEave: Vector = [halfWidth + 45, height - 15, -DEPTH];
  drawPolygon(
    scene,
    [
      [-halfWidth, height, 0],
      [0, ridgeHeight, 0],
      [halfWidth, height, 0],
    ],
    darkenColor(color, 0.12),
    { radius: 4 },
  );
  drawLine(scene, [-halfWidth, height, 0], [halfWidth, height, 0], WHITE, 14);
  drawPolygon(scene, [ridge, rightEave, rearEave, [0, ridgeHeight, -DEPTH / 4]], ROOF_COLOR, {
    radius: 12,
  });
  for (const eave of [leftEave, rightEave]) drawLine(scene, eave, ridge, WHITE, 24);
  drawSprite(
    scene,
    [0, height + 95, 0],
    `<circle r="34" fill="#6d8da1" stroke="${WHITE}" stroke-width="10"/>`,
  );
}

export function drawHouse(scene: Scene): void {
  const color = scene.random.pickItem([
    '#8fb0bf',
    '#ecd08a',
    '#9db79b',
    '#c9775d',
    '#ece2d0',
    '#56738c',
  ]);
  drawWalls(scene, 380, 2 * STORY_HEIGHT + 20, color);
  drawGableRoof(scene, 380, 2 * STORY_HEIGHT + 20, color);
  drawFrontDoor(scene, 0);
  drawPolygon(scene, createFrontFace([-380, 380], [225, 300]), SHADOW, { opacity: 0.18 });
  drawBox(scene, { x: [-390, 390], y: [0, 40], z: [0, 160] }, '#cdbfae');
  for (const x of [-375, -105, 105, 375])
    drawBox(scene, { x: [x - 9, x + 9], y: [40, 290], z: [138, 156] }, WHITE);
  drawRailing(scene, [-370, -110], [40, 150], WHITE);
  drawRailing(scene, [110, 370], [40, 150], WHITE);
  drawBox(scene, { x: [-410, 410], y: [308, 326], z: [0, 180] }, ROOF_COLOR);
  drawBox(scene, { x: [-395, 395], y: [284, 308], z: [0, 168] }, WHITE);
  drawSteps(scene, 0, 160);
}

export function drawApartmentBuilding(scene: Scene): void {
  const color = scene.random.pickItem(['#bd7359', '#dcbf98', '#a9624f', '#d9d2c4']);
  const height = 3 * STORY_HEIGHT + 50;
  drawWalls(scene, 610, height, color);
  drawBox(scene, { x: [-630, 630], y: [height, height + 36], z: [-DEPTH, 22] }, '#efe5d4');
  for (const x of scene.random.pickItem([
    [-460, 460],
    [-230, 230],
    [-460, 0, 460],
  ])) {
    for (const y of [STORY_HEIGHT + 75, 2 * STORY_HEIGHT + 75]) {
      drawBox(scene, { x: [x - 92, x + 92], y: [y - 12, y], z: [0, 62] }, CHARCOAL);
      drawRailing(scene, [x - 90, x + 90], [y, 60], CHARCOAL);
    }
  }
  drawFrontDoor(scene, 0);
  drawBox(scene, { x: [-115, 115], y: [268, 292], z: [0, 100] }, scene.palette.tertiary, 4);
  drawSteps(scene, 0, 0);
}
