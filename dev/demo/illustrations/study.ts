import type { CameraOptions } from './camera';
import { CHARCOAL, WHITE } from './colors';
import { drawBookcase, drawLegs, drawMug, drawRug } from './furniture';
import { drawTableLamp } from './lamps';
import { drawPlant } from './plants';
import type { Random } from './random';
import { drawEmptyRoom, drawWindow, pickRoomCamera } from './room';
import {
  addGradient,
  createFrontFace,
  drawBox,
  drawLine,
  drawPolygon,
  drawShadow,
  type Range,
  type Scene,
} from './shapes';
import { drawBooks, drawWallDecor } from './wall-decor';

const DESK_HEIGHT = 75;
const DESK_WIDTH = 150;

export function pickStudyCamera(random: Random): CameraOptions {
  return { ...pickRoomCamera(random), distance: 570 };
}

function drawLaptop(scene: Scene, x: number): void {
  const { skyTop, skyBottom } = scene.palette;
  drawBox(scene, { x: [x, x + 36], y: [DESK_HEIGHT, DESK_HEIGHT + 25], z: [22, 24] }, CHARCOAL, 1);
  const display = createFrontFace([x + 2, x + 34.5], [DESK_HEIGHT + 3, DESK_HEIGHT + 23], 24);
  drawPolygon(scene, display, addGradient(scene, skyTop, skyBottom));
  drawBox(scene, { x: [x, x + 36], y: [DESK_HEIGHT, DESK_HEIGHT + 1.5], z: [24, 48] }, '#cfd0d4');
}

function drawDesk(scene: Scene, left: number): void {
  const right = left + DESK_WIDTH;
  drawShadow(scene, [left, right], [14, 60]);
  drawLegs(scene, [left, right], [4, 66], DESK_HEIGHT - 4);
  drawBox(
    scene,
    { x: [left + 3, right - 3], y: [DESK_HEIGHT - 14, DESK_HEIGHT - 4], z: [6, 64] },
    WHITE,
  );
  drawBox(
    scene,
    { x: [left, right], y: [DESK_HEIGHT - 4, DESK_HEIGHT], z: [2, 68] },
    scene.palette.wood,
    1,
  );
  drawTableLamp(scene, [left + 22, DESK_HEIGHT, 24]);
  drawLaptop(scene, left + 54);
  drawBooks(scene, [right - 32, DESK_HEIGHT, 6], 22);
  drawMug(scene, [left + 112, DESK_HEIGHT, 44]);
}

function drawChair(scene: Scene, left: number): void {
  const { primary, wood } = scene.palette;
  const xRange: Range = [left, left + 46];
  drawShadow(scene, xRange, [84, 118]);
  drawLegs(scene, xRange, [78, 122], 42);
  drawBox(scene, { x: xRange, y: [40, 48], z: [78, 122] }, primary, 3.5);
  for (const x of [left + 7, left + 39]) drawLine(scene, [x, 44, 120], [x, 70, 122], wood, 3);
  drawBox(scene, { x: xRange, y: [60, 86], z: [118, 131] }, primary, 6);
}

export function drawStudy(scene: Scene): void {
  const left = scene.random.getNumber(80, 100);
  drawEmptyRoom(scene, { hasCurtains: true });
  if (scene.random.getBoolean(0.4))
    drawWindow(scene, createFrontFace, [left + 15, left + 135], 108);
  else drawWallDecor(scene, left + DESK_WIDTH / 2);
  drawRug(scene, [left - 10, left + 200], [72, 195]);
  drawPlant(scene, [42, 0, 48]);
  drawDesk(scene, left);
  drawBookcase(scene, left + DESK_WIDTH + 22);
  drawChair(scene, left + 45);
}
