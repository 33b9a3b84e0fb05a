import type { Vector } from './camera';
import { CHARCOAL, lightenColor, SHADOW, WHITE, type Palette } from './colors';
import { drawStringLights } from './lamps';
import { drawPlant } from './plants';
import {
  createFrontFace,
  createSteps,
  drawBox,
  drawClipped,
  drawPolygon,
  drawSprite,
  insetRange,
  type Range,
  type Scene,
} from './shapes';

/** Each print fills a 100-unit square around the origin. */
function buildPrints({ primary, secondary, tertiary }: Palette): string[] {
  return [
    `<circle cx="12" cy="-14" r="13" fill="#e8a94e"/>
     <path d="M-60 20Q-25-20 5 10T60 0V60H-60Z" fill="${primary}"/>
     <path d="M-60 35Q-10 35 15 20T60 25V60H-60Z" fill="${tertiary}"/>`,
    `<g fill="none" stroke-width="7"><path d="M-25 26V0A25 25 0 0 1 25 0V26" stroke="${tertiary}"/>
     <path d="M-15 26V0A15 15 0 0 1 15 0V26" stroke="#e8a94e"/>
     <path d="M-5 26V0A5 5 0 0 1 5 0V26" stroke="${primary}"/></g>`,
    `<circle cx="-8" cy="-12" r="21" fill="${primary}"/><path d="M-20 8H30A25 25 0 0 1-20 8" fill="${tertiary}"/>
     <circle cx="20" cy="-24" r="6" fill="${CHARCOAL}"/>`,
    `<circle r="28" fill="${secondary}"/>
     <path d="M0 38V-12M0 22Q-22 20-22 2Q-2 2 0 22M0 10Q22 8 22-10Q2-10 0 10M0-8Q-14-22 0-38Q14-22 0-8"
       fill="#3f6b52" stroke="#3f6b52" stroke-width="1.5"/>`,
    `<rect x="-60" y="14" width="120" height="50" fill="#6f9bb3"/><circle cx="-20" cy="-20" r="8" fill="#e8a94e"/>
     <path d="M4-24V10H24ZM1-14V10H-12Z" fill="${tertiary}"/><path d="M-14 13H26L20 20H-8Z" fill="${WHITE}"/>`,
  ];
}

function drawPicture(scene: Scene, [x, y]: [number, number], width: number, height: number): void {
  const { palette, random } = scene;
  const xRange: Range = [x - width / 2, x + width / 2];
  const yRange: Range = [y - height / 2, y + height / 2];
  const createInsetFace = (inset: number) =>
    createFrontFace(insetRange(xRange, inset), insetRange(yRange, inset), 3);

  const shadow = createFrontFace([xRange[0] + 2, xRange[1] + 3], [yRange[0] - 2, yRange[1] - 2]);
  drawPolygon(scene, shadow, SHADOW, { opacity: 0.12 });
  drawBox(scene, { x: xRange, y: yRange, z: [0, 3] }, palette.wood);
  drawPolygon(scene, createInsetFace(1.8), WHITE);
  drawPolygon(scene, createInsetFace(5.5), lightenColor(palette.secondary, 0.55));
  drawClipped(scene, createInsetFace(5.5), () =>
    drawSprite(
      scene,
      [x, y, 3],
      random.pickItem(buildPrints(palette)),
      Math.max(width, height) / 115,
    ),
  );
}

export function drawBooks(scene: Scene, [x, y, z]: Vector, width: number): void {
  const { palette, random } = scene;
  const colors = [palette.primary, palette.secondary, palette.tertiary, WHITE, '#41566b'];
  for (const left of createSteps(x, x + width, 4.4)) {
    drawBox(
      scene,
      { x: [left, left + 4], y: [y, y + random.getNumber(17, 25)], z: [z, z + 15] },
      random.pickItem(colors),
    );
  }
}

function drawShelf(scene: Scene, centerX: number): void {
  drawBox(
    scene,
    { x: [centerX - 70, centerX + 70], y: [150, 154], z: [0, 20] },
    scene.palette.wood,
  );
  drawPicture(scene, [centerX - 40, 180], 40, 52);
  drawBooks(scene, [centerX - 4, 154, 2], 32);
  drawPlant(scene, [centerX + 54, 154, 10], 0.32);
}

function drawGallery(scene: Scene, centerX: number): void {
  drawPicture(scene, [centerX - 54, 168], 40, 52);
  drawPicture(scene, [centerX, 180], 52, 72);
  drawPicture(scene, [centerX + 52, 198], 34, 34);
  drawPicture(scene, [centerX + 55, 154], 40, 38);
}

function drawPicturePair(scene: Scene, centerX: number): void {
  drawPicture(scene, [centerX - 34, 174], 56, 74);
  drawPicture(scene, [centerX + 34, 174], 56, 74);
}

function drawLitPicture(scene: Scene, centerX: number): void {
  drawStringLights(scene, [centerX - 125, centerX + 125], 228);
  drawPicture(scene, [centerX, 166], 88, 66);
}

export function drawWallDecor(scene: Scene, centerX: number): void {
  const drawDecor = scene.random.pickItem([
    drawShelf,
    drawGallery,
    drawPicturePair,
    drawLitPicture,
  ]);
  drawDecor(scene, centerX);
}
