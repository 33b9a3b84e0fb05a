import type { Vector } from './camera';
import { BRASS, CHARCOAL, darkenColor, lightenColor, WHITE } from './colors';
import { drawMug, drawRoundTable, drawRug } from './furniture';
import { drawPendantLamp } from './lamps';
import { drawPlant } from './plants';
import { drawEmptyRoom, drawWindow } from './room';
import {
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

const UNIT_WIDTH = 60;
const COUNTER_WIDTH = 5 * UNIT_WIDTH;
const COUNTER_HEIGHT = 90;
const STEEL = '#d5d6d6';

function drawDoor(scene: Scene, [x, handleY, z]: Vector, yRange: Range, color: string): void {
  const createPanel = (inset: number) =>
    createFrontFace(insetRange([x, x + UNIT_WIDTH], inset), insetRange(yRange, inset), z);
  drawPolygon(scene, createPanel(0), darkenColor(color, 0.22));
  drawPolygon(scene, createPanel(0.5), lightenColor(color, 0.05));
  drawPolygon(scene, createPanel(7), darkenColor(color, 0.06));
  drawLine(scene, [x + 23, handleY, z + 1], [x + 37, handleY, z + 1], BRASS, 1.5);
}

function drawBacksplash(scene: Scene): void {
  drawPolygon(scene, createFrontFace([0, COUNTER_WIDTH], [COUNTER_HEIGHT, 150]), '#ddd3c5');
  for (const y of createSteps(COUNTER_HEIGHT, 150, 12)) {
    for (const x of createSteps(0, COUNTER_WIDTH, 12)) {
      const color = lightenColor(scene.palette.secondary, scene.random.getNumber(0.7, 1));
      drawPolygon(scene, createFrontFace([x, x + 11.4], [y, y + 11.4]), color);
    }
  }
}

function drawCounter(scene: Scene): void {
  const { palette, random } = scene;
  drawShadow(scene, [10, COUNTER_WIDTH + 70], [14, 66]);
  drawBox(
    scene,
    { x: [0, COUNTER_WIDTH], y: [0, 10], z: [0, 54] },
    darkenColor(palette.primary, 0.45),
  );
  for (const x of createSteps(0, COUNTER_WIDTH, UNIT_WIDTH)) {
    drawDoor(scene, [x, 82, 60], [9, 86], palette.primary);
  }
  drawBox(
    scene,
    { x: [0, COUNTER_WIDTH], y: [86, COUNTER_HEIGHT], z: [0, 62] },
    random.pickItem([WHITE, palette.wood]),
  );
}

function drawWallCabinet(scene: Scene, x: number, color: string): void {
  drawBox(scene, { x: [x, x + UNIT_WIDTH], y: [150, 228], z: [0, 32] }, color);
  drawDoor(scene, [x, 154, 32], [150, 228], color);
}

function drawSink(scene: Scene, x: number): void {
  drawPolygon(scene, createTopFace([x - 26, x + 26], [16, 52], COUNTER_HEIGHT), '#a9adb0', {
    radius: 0.6,
  });
  const faucet = `<path d="M0 0V-24A7 7 0 0 0-14-24V-20" fill="none" stroke="${BRASS}" stroke-width="2.2"/>`;
  drawSprite(scene, [x, COUNTER_HEIGHT, 10], faucet);
}

function drawStove(scene: Scene, left: number): void {
  const xRange: Range = [left, left + UNIT_WIDTH];
  drawBox(scene, { x: insetRange(xRange, 17), y: [175, 330], z: [0, 24] }, STEEL);
  drawBox(scene, { x: xRange, y: [166, 178], z: [0, 42] }, STEEL, 1);
  drawPolygon(scene, createFrontFace(xRange, [6, COUNTER_HEIGHT], 62), STEEL);
  drawPolygon(scene, createTopFace(xRange, [4, 62], COUNTER_HEIGHT), CHARCOAL);
  drawPolygon(scene, createFrontFace(insetRange(xRange, 9), [26, 60], 62), '#4c4850', {
    radius: 2,
  });
  drawLine(scene, [left + 8, 70, 64], [left + 52, 70, 64], CHARCOAL, 1.6);
  for (const x of createSteps(left + 12, left + 50, 12)) {
    drawSprite(scene, [x, 81, 63], `<circle r="2.2" fill="${CHARCOAL}"/>`);
  }
  const kettle = `<path d="M-7-13A7 9 0 0 1 7-13" fill="none" stroke="${CHARCOAL}" stroke-width="1.4"/>
    <path d="M-10 0L-11-6L-16-14L-9-10C-6-18 12-19 11 0Z" fill="${scene.palette.tertiary}"/>`;
  drawSprite(scene, [left + 28, COUNTER_HEIGHT, 34], kettle);
}

function drawRefrigerator(scene: Scene): void {
  const left = COUNTER_WIDTH + 3;
  const color = scene.random.pickItem([STEEL, WHITE, lightenColor(scene.palette.secondary, 0.3)]);
  drawBox(scene, { x: [left, left + 70], y: [1, 182], z: [2, 70] }, color, 4);
  drawLine(scene, [left + 2, 122, 68], [left + 69, 122, 68], darkenColor(color, 0.3), 0.9);
  drawLine(scene, [left + 10, 82, 71], [left + 10, 112, 71], '#8d8b8c', 2);
  drawLine(scene, [left + 10, 131, 71], [left + 10, 151, 71], '#8d8b8c', 2);
  drawPolygon(
    scene,
    createFrontFace([left + 32, left + 44], [144, 160], 70),
    scene.palette.tertiary,
  );
  drawPolygon(scene, createFrontFace([left + 48, left + 59], [138, 150], 70), '#f2d27c');
}

function drawDiningSet(scene: Scene, x: number): void {
  const { wood, tertiary } = scene.palette;
  const fruitBowl = `<circle cx="-6" cy="-9" r="4.5" fill="#ee9b3f"/><circle cx="6" cy="-9" r="4.5" fill="#a9bd5a"/>
    <circle cy="-11" r="4.5" fill="#d9603f"/><path d="M-14-8H14Q12 0 4 0H-4Q-12 0-14-8" fill="${WHITE}"/>`;
  drawRoundTable(scene, [x - 62, 45, 185], 17, tertiary);
  drawRoundTable(scene, [x, 72, 185], 44, wood);
  drawSprite(scene, [x - 6, 72, 185], fruitBowl);
  drawMug(scene, [x + 24, 72, 192]);
  drawRoundTable(scene, [x + 62, 45, 190], 17, tertiary);
  drawPendantLamp(scene, [x, 196, 185], tertiary);
}

export function drawKitchen(scene: Scene): void {
  const { palette, random } = scene;
  const cabinetColor = random.pickItem([WHITE, palette.primary]);

  drawEmptyRoom(scene, { hasCurtains: false });
  drawBacksplash(scene);
  drawWindow(scene, createFrontFace, [80, 160], 122);
  drawRug(scene, [50, 230], [80, 135]);
  drawCounter(scene);
  drawWallCabinet(scene, 0, cabinetColor);
  drawPlant(scene, [36, COUNTER_HEIGHT, 34], 0.32);
  drawSink(scene, 2 * UNIT_WIDTH);
  drawStove(scene, 3 * UNIT_WIDTH);
  drawWallCabinet(scene, 4 * UNIT_WIDTH, cabinetColor);
  drawMug(scene, [262, COUNTER_HEIGHT, 36]);
  drawRefrigerator(scene);
  drawDiningSet(scene, random.pickItem([125, 160, 320, 345]));
}
