import type { CameraOptions } from './camera';
import { LEAF_COLORS, mixColors, SHADOW } from './colors';
import { drawShrub, drawTree } from './plants';
import type { Random } from './random';
import {
  addGradient,
  createSteps,
  createTopFace,
  drawPolygon,
  fillImage,
  type Scene,
} from './shapes';

const HORIZON_PIXELS = 610;
const TREE_COLORS = ['#6fa066', '#86ad68', '#5b8f62', '#e0a548', '#d67f4a', '#eab7bb'];

export function pickExteriorCamera({ getNumber }: Random): CameraOptions {
  return {
    targetX: getNumber(-80, 200),
    distance: 2600,
    height: 230,
    yawDegrees: getNumber(12, 30),
    focalPixels: getNumber(1700, 1900),
    horizonPixels: HORIZON_PIXELS,
  };
}

function drawSky(scene: Scene): void {
  const { palette, random, elements } = scene;
  fillImage(scene, addGradient(scene, palette.skyTop, palette.skyBottom));
  for (const x of [150, 600, 1020]) {
    const position = `${x + random.getNumber(-120, 120)} ${random.getNumber(110, 260)}`;
    elements.push(`<path transform="translate(${position}) scale(${random.getNumber(0.8, 1.4)})"
      d="M-90 0A26 26 0 0 1-58-28A44 44 0 0 1 24-42A32 32 0 0 1 68-22A20 20 0 0 1 92 0Z"
      fill="#fff" fill-opacity=".7"/>`);
  }
}

function drawGround(scene: Scene): void {
  const { palette, random, elements } = scene;
  const distantColor = mixColors('#7fa784', palette.skyBottom, 0.45);
  for (const x of createSteps(-5200, 1800, 520)) {
    drawShrub(scene, [x, 0, -2200], distantColor, random.getNumber(4.5, 7));
  }
  const lawnPaint = addGradient(scene, '#b4c98a', '#7ea668');
  elements.push(`<rect y="${HORIZON_PIXELS + 60}" width="100%" height="250" fill="${lawnPaint}"/>`);
  drawPolygon(scene, createTopFace([-300, 1000], [-800, 60]), SHADOW, { opacity: 0.12 });
  drawPolygon(scene, createTopFace([-75, 75], [0, 680]), '#e9dfcd');
  for (const x of createSteps(-1600, 1600, 160)) {
    drawPolygon(scene, createTopFace([x, x + 160], [670, 830]), x % 320 ? '#e6dcca' : '#ece3d3', {
      radius: 1,
    });
  }
}

export function drawExterior(scene: Scene, drawBuilding: (scene: Scene) => void): void {
  const { getNumber, pickItem } = scene.random;
  drawSky(scene);
  drawGround(scene);
  drawTree(scene, [getNumber(-1150, -900), 0, -500], pickItem(TREE_COLORS), getNumber(2.8, 3.6));
  drawTree(scene, [getNumber(750, 900), 0, -900], pickItem(TREE_COLORS), getNumber(2.8, 3.4));
  drawBuilding(scene);
  for (const x of [-440, -320, -200, 220, 340, 460]) {
    drawShrub(scene, [x, 0, 230], pickItem(LEAF_COLORS), getNumber(0.5, 0.75));
  }
  drawTree(scene, [pickItem([-720, 900]), 0, 380], pickItem(TREE_COLORS), getNumber(1.8, 2.4));
}
