import type { CameraOptions, Vector } from './camera';
import { CHARCOAL, darkenColor, lightenColor, mixColors, SHADOW, SUNLIGHT, WHITE } from './colors';
import { drawShrub } from './plants';
import type { Random } from './random';
import {
  addGradient,
  createFrontFace,
  createSideFace,
  createSteps,
  createTopFace,
  drawClipped,
  drawPolygon,
  fillImage,
  insetRange,
  type Range,
  type Scene,
} from './shapes';

const ROOM_WIDTH = 680;
const ROOM_DEPTH = 420;
const WALL_HEIGHT = 360;
const PLANK_WIDTH = 16;
const PLANK_LENGTH = 130;

type CreateWallFace = typeof createFrontFace;

export function pickRoomCamera({ getNumber }: Random): CameraOptions {
  return {
    targetX: getNumber(150, 185),
    distance: 660,
    height: getNumber(145, 170),
    yawDegrees: getNumber(14, 34),
    focalPixels: getNumber(1600, 1800),
    horizonPixels: 250,
  };
}

function drawFloor(scene: Scene): void {
  const { palette, random } = scene;
  fillImage(scene, darkenColor(palette.floor, 0.14));
  for (const x of createSteps(0, ROOM_WIDTH, PLANK_WIDTH)) {
    for (const z of createSteps(random.getNumber(-PLANK_LENGTH, 0), ROOM_DEPTH, PLANK_LENGTH)) {
      const plank = createTopFace(
        [x, x + PLANK_WIDTH - 0.4],
        [z, Math.min(z + PLANK_LENGTH - 0.8, ROOM_DEPTH)],
      );
      drawPolygon(scene, plank, lightenColor(palette.floor, random.getNumber(0, 0.13)));
    }
  }
}

function drawBrickWall(scene: Scene): void {
  drawPolygon(scene, createFrontFace([0, ROOM_WIDTH], [0, WALL_HEIGHT]), '#d3ab93');
  for (const y of createSteps(0, WALL_HEIGHT, 10)) {
    for (const x of createSteps(y % 20 ? -14 : 0, ROOM_WIDTH, 28)) {
      const color = mixColors('#b56d52', '#cd9070', scene.random.getNumber(0, 1));
      drawPolygon(scene, createFrontFace([x, x + 27], [y, y + 9]), color);
    }
  }
}

function drawWainscot(scene: Scene): void {
  const { wall } = scene.palette;
  drawPolygon(scene, createFrontFace([0, ROOM_WIDTH], [0, 120]), darkenColor(wall, 0.12));
  for (const x of createSteps(0, ROOM_WIDTH, 14)) {
    drawPolygon(scene, createFrontFace([x, x + 13.3], [0, 118]), wall);
  }
  drawPolygon(scene, createFrontFace([0, ROOM_WIDTH], [120, 125]), WHITE);
}

function drawWalls(scene: Scene): void {
  const { wall, accentWall } = scene.palette;
  const backPaint = addGradient(
    scene,
    lightenColor(accentWall, 0.1),
    darkenColor(accentWall, 0.05),
  );
  drawPolygon(scene, createFrontFace([0, ROOM_WIDTH], [0, WALL_HEIGHT]), backPaint);
  if (scene.random.getBoolean(0.15)) drawBrickWall(scene);
  else if (scene.random.getBoolean(0.3)) drawWainscot(scene);
  drawPolygon(scene, createFrontFace([0, ROOM_WIDTH], [0, 11]), WHITE);
  for (const width of createSteps(4, 48, 4)) {
    drawPolygon(scene, createFrontFace([0, width], [0, WALL_HEIGHT]), SHADOW, { opacity: 0.008 });
  }

  const sidePaint = addGradient(scene, darkenColor(wall, 0.03), darkenColor(wall, 0.12));
  drawPolygon(scene, createSideFace([0, ROOM_DEPTH], [0, WALL_HEIGHT]), sidePaint);
  drawPolygon(scene, createSideFace([0, ROOM_DEPTH], [0, 11]), darkenColor(WHITE, 0.05));
}

/** The four panes of the side window, cast on the back wall and on the floor. */
function drawSunlight(scene: Scene): void {
  const start = scene.random.getNumber(35, 90);
  for (const x of [start, start + 62]) {
    for (const offset of [0, 56]) {
      for (const inset of createSteps(-2, 3, 1)) {
        const xRange = insetRange([x, x + 56], inset);
        const wallPane = createFrontFace(xRange, insetRange([150 + offset, 200 + offset], inset));
        const skewedPane = wallPane.map(([paneX, y, z]): Vector => [paneX, y - paneX * 0.42, z]);
        drawPolygon(scene, skewedPane, SUNLIGHT, { opacity: 0.075 });
        const floorPane = createTopFace(xRange, insetRange([95 + offset, 145 + offset], inset));
        drawPolygon(scene, floorPane, SUNLIGHT, { opacity: 0.11 });
      }
    }
  }
}

export function drawWindow(
  scene: Scene,
  createFace: CreateWallFace,
  span: Range,
  sillHeight = 85,
): void {
  const { palette, random } = scene;
  const heightRange: Range = [sillHeight, 228];
  const glass = createFace(span, heightRange);
  const middle = (span[0] + span[1]) / 2;
  const railHeight = (sillHeight + heightRange[1]) / 2;

  drawPolygon(scene, createFace(insetRange(span, -7), insetRange(heightRange, -7)), WHITE);
  drawPolygon(scene, glass, addGradient(scene, palette.skyTop, palette.skyBottom));
  drawClipped(scene, glass, () => {
    for (const position of createFace(insetRange(span, 15), [
      sillHeight - 30,
      sillHeight - 5,
    ]).reverse()) {
      drawShrub(
        scene,
        position,
        random.pickItem(['#a9c796', '#8fb78a', '#c3d39b']),
        random.getNumber(0.35, 0.55),
      );
    }
  });
  drawPolygon(scene, createFace([middle - 1.5, middle + 1.5], heightRange), WHITE);
  drawPolygon(scene, createFace(span, [railHeight - 2, railHeight + 2]), WHITE);
  drawPolygon(scene, createFace(insetRange(span, -7), [sillHeight - 10, sillHeight - 7]), SHADOW, {
    opacity: 0.12,
  });
}

export function drawCurtains(scene: Scene, createFace: CreateWallFace, span: Range): void {
  const color = lightenColor(scene.palette.secondary, 0.45);
  drawPolygon(scene, createFace(insetRange(span, -34), [243, 243.5], 5), CHARCOAL, { radius: 0.8 });
  for (const start of [span[0] - 28, span[1] - 4]) {
    for (const [index, offset] of createSteps(start, start + 35, 5).entries()) {
      const foldColor = darkenColor(color, index % 2 ? 0.07 : 0);
      const paint = addGradient(scene, lightenColor(foldColor, 0.2), foldColor);
      drawPolygon(scene, createFace([offset, offset + 2.5], [10, 241], 6), paint, { radius: 1.8 });
    }
  }
}

export function drawEmptyRoom(scene: Scene, { hasCurtains }: { hasCurtains: boolean }): void {
  const windowSpan: Range = [75, scene.random.getNumber(175, 205)];
  drawFloor(scene);
  drawWalls(scene);
  drawSunlight(scene);
  drawWindow(scene, createSideFace, windowSpan);
  if (hasCurtains) drawCurtains(scene, createSideFace, windowSpan);
}
