import { darkenColor, lightenColor, WHITE } from './colors';
import {
  drawBookcase,
  drawCushion,
  drawLegs,
  drawMug,
  drawRoundTable,
  drawRug,
  drawSleepingCat,
} from './furniture';
import { drawFloorLamp } from './lamps';
import { drawPlant } from './plants';
import { drawEmptyRoom, drawWindow } from './room';
import {
  createFrontFace,
  createSteps,
  drawBox,
  drawShadow,
  type Range,
  type Scene,
} from './shapes';
import { drawWallDecor } from './wall-decor';

const ARM_WIDTH = 20;
const TABLE_HEIGHT = 38;
const TABLE_Z = 175;

function drawSofa(scene: Scene, [left, right]: Range): void {
  const { palette, random } = scene;
  const seatWidth = (right - left - 2 * ARM_WIDTH) / random.pickItem([2, 3]);
  const seatOffsets = createSteps(left + ARM_WIDTH, right - ARM_WIDTH - 1, seatWidth);
  const frameColor = darkenColor(palette.primary, 0.1);

  drawShadow(scene, [left, right], [12, 96]);
  drawLegs(scene, [left + 4, right - 4], [10, 94], 16);
  drawBox(scene, { x: [left + 4, right - 4], y: [14, 82], z: [6, 28] }, frameColor, 7);
  drawBox(scene, { x: [left, left + ARM_WIDTH], y: [13, 64], z: [10, 98] }, palette.primary, 7);
  drawBox(scene, { x: [left + ARM_WIDTH - 3, right - 8], y: [13, 32], z: [20, 94] }, frameColor, 3);
  for (const x of seatOffsets) {
    drawBox(scene, { x: [x, x + seatWidth], y: [42, 92], z: [22, 42] }, palette.primary, 8);
    drawBox(
      scene,
      { x: [x, x + seatWidth], y: [30, 47], z: [36, 100] },
      lightenColor(palette.primary, 0.05),
      6,
    );
  }
  drawCushion(scene, [left + 44, 46, 54], palette.secondary, 44);
  if (random.getBoolean(0.2)) drawSleepingCat(scene, [left + 105, 47, 72]);
  drawCushion(scene, [right - 66, 46, 50], WHITE);
  drawCushion(scene, [right - 42, 45, 58], palette.tertiary);
  drawBox(scene, { x: [right - ARM_WIDTH, right], y: [13, 64], z: [10, 98] }, palette.primary, 7);
}

function drawCoffeeTable(scene: Scene, x: number): void {
  const { palette, random } = scene;
  if (random.getBoolean()) {
    drawRoundTable(scene, [x, TABLE_HEIGHT, TABLE_Z], 44, random.pickItem([palette.wood, WHITE]));
  } else {
    const xRange: Range = [x - 52, x + 52];
    const zRange: Range = [TABLE_Z - 26, TABLE_Z + 26];
    drawShadow(scene, xRange, zRange);
    drawLegs(scene, xRange, zRange, TABLE_HEIGHT - 4);
    drawBox(
      scene,
      { x: xRange, y: [TABLE_HEIGHT - 4, TABLE_HEIGHT], z: zRange },
      palette.wood,
      1.5,
    );
  }
  drawBox(
    scene,
    { x: [x - 30, x - 6], y: [TABLE_HEIGHT, TABLE_HEIGHT + 3], z: [TABLE_Z - 4, TABLE_Z + 14] },
    palette.secondary,
  );
  drawPlant(scene, [x + 6, TABLE_HEIGHT, TABLE_Z - 8], 0.2);
  drawMug(scene, [x + 28, TABLE_HEIGHT, TABLE_Z + 8]);
}

export function drawLivingRoom(scene: Scene): void {
  const { palette, random } = scene;
  const left = random.getNumber(75, 95);
  const right = left + random.getNumber(190, 220);
  const centerX = (left + right) / 2;
  const hasCornerLamp = random.getBoolean();

  drawEmptyRoom(scene, { hasCurtains: random.getBoolean(0.7) });
  if (random.getBoolean(0.3)) {
    drawWindow(scene, createFrontFace, [centerX - 92, centerX - 6], 108);
    drawWindow(scene, createFrontFace, [centerX + 6, centerX + 92], 108);
  } else {
    drawWallDecor(scene, centerX);
  }
  drawRug(scene, [left - 10, right + 30], [75, 250]);
  if (hasCornerLamp) drawFloorLamp(scene, [46, 0, 40]);
  else drawPlant(scene, [44, 0, 50]);
  drawSofa(scene, [left, right]);
  if (random.getBoolean(0.35)) drawBookcase(scene, right + 25);
  else if (hasCornerLamp) drawPlant(scene, [right + 55, 0, 45]);
  else drawFloorLamp(scene, [right + 45, 0, 40]);
  drawCoffeeTable(scene, centerX);
  if (random.getBoolean()) {
    drawShadow(scene, [right + 10, right + 52], [150, 195]);
    drawBox(scene, { x: [right + 5, right + 57], y: [0, 36], z: [146, 198] }, palette.tertiary, 12);
  }
}
