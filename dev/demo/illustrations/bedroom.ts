import { darkenColor, lightenColor, WHITE } from './colors';
import {
  drawBookcase,
  drawCushion,
  drawDrawers,
  drawLegs,
  drawRug,
  drawSleepingCat,
} from './furniture';
import { drawTableLamp } from './lamps';
import { drawPlant } from './plants';
import { drawCurtains, drawEmptyRoom, drawWindow } from './room';
import {
  createFrontFace,
  createSideFace,
  createSteps,
  createTopFace,
  drawBox,
  drawPolygon,
  drawShadow,
  drawSprite,
  insetRange,
  type Range,
  type Scene,
} from './shapes';
import { drawBooks, drawWallDecor } from './wall-decor';

const BED_LENGTH = 200;

function drawHeadboard(scene: Scene, [left, right]: Range): void {
  const { palette, random } = scene;
  if (random.getBoolean()) {
    drawBox(
      scene,
      { x: [left - 4, right + 4], y: [15, 110], z: [0, 13] },
      random.pickItem([palette.tertiary, palette.wood]),
      6,
    );
    return;
  }
  for (const x of createSteps(left, right, (right - left - 4) / 11)) {
    drawBox(scene, { x: [x, x + 4], y: [0, 106], z: [2, 6] }, palette.wood);
  }
  drawBox(scene, { x: [left - 3, right + 3], y: [104, 111], z: [1, 8] }, palette.wood, 2);
}

function drawBed(scene: Scene, xRange: Range): void {
  const { palette, random } = scene;
  const centerX = (xRange[0] + xRange[1]) / 2;
  const pillowOffsets = xRange[1] - xRange[0] > 130 ? [-35, 35] : [0];

  drawShadow(scene, xRange, [10, BED_LENGTH]);
  drawHeadboard(scene, xRange);
  drawLegs(scene, xRange, [10, BED_LENGTH], 16);
  drawBox(scene, { x: xRange, y: [13, 30], z: [10, BED_LENGTH] }, palette.wood, 1.5);
  drawBox(scene, { x: insetRange(xRange, 1), y: [28, 55], z: [10, BED_LENGTH - 4] }, WHITE, 6);
  for (const offset of pillowOffsets) drawCushion(scene, [centerX + offset, 55, 28], WHITE, 64);
  for (const offset of pillowOffsets) {
    drawCushion(
      scene,
      [centerX + offset * 0.65, 51, 52],
      random.pickItem([palette.secondary, lightenColor(palette.tertiary, 0.2)]),
    );
  }
  drawBox(
    scene,
    { x: insetRange(xRange, -5), y: [22, 60], z: [74, BED_LENGTH + 5] },
    palette.primary,
    8,
  );
  drawBlanket(scene, xRange, [72, 98], lightenColor(palette.primary, 0.8));
  if (random.getBoolean(0.75)) drawBlanket(scene, xRange, [142, 182], palette.secondary);
  if (random.getBoolean(0.15)) drawSleepingCat(scene, [centerX + 10, 60, 130]);
}

/** A band of cloth across the top of the bed and down its right side. */
function drawBlanket(scene: Scene, [left, right]: Range, zRange: Range, color: string): void {
  drawPolygon(scene, createSideFace(zRange, [22, 55], right + 2), darkenColor(color, 0.16), {
    radius: 3,
  });
  drawPolygon(scene, createTopFace([left, right], zRange, 57), color, { radius: 4 });
}

function drawDresser(scene: Scene, left: number): void {
  const { skyTop, wood } = scene.palette;
  const mirror = `<circle r="28" fill="${lightenColor(skyTop, 0.6)}" stroke="${wood}" stroke-width="2.5"/>
    <path d="M-14 4L4-14M-8 12L13-9" stroke="#fff" stroke-opacity=".7" stroke-width="2.5"/>`;
  drawSprite(scene, [left + 40, 150, 1], mirror);
  const height = drawDrawers(scene, [left, left + 80], 3);
  drawBooks(scene, [left + 10, height, 12], 16);
  drawPlant(scene, [left + 60, height, 24], 0.3);
}

function drawFloorPlant(scene: Scene, left: number): void {
  drawPlant(scene, [left + 40, 0, 45]);
}

export function drawBedroom(scene: Scene): void {
  const { random } = scene;
  const left = random.getNumber(85, 110);
  const right = left + random.pickItem([115, 150, 160]);
  const centerX = (left + right) / 2;

  drawEmptyRoom(scene, { hasCurtains: true });
  if (random.getBoolean(0.25)) {
    drawWindow(scene, createFrontFace, [left + 5, right - 5], 122);
    drawCurtains(scene, createFrontFace, [left + 5, right - 5]);
  } else {
    drawWallDecor(scene, centerX);
  }
  drawRug(scene, [left - 40, right + 70], [90, 250]);
  const nightstandHeight = drawDrawers(scene, [left - 58, left - 14], 2);
  drawTableLamp(scene, [left - 36, nightstandHeight, 22]);
  drawBed(scene, [left, right]);
  const drawSideFurniture = random.pickItem([drawDresser, drawBookcase, drawFloorPlant]);
  drawSideFurniture(scene, right + 28);
}
