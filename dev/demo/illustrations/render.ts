import sharp from 'sharp';
import { drawBedroom } from './bedroom';
import { drawApartmentBuilding, drawHouse } from './buildings';
import { createCamera, IMAGE_HEIGHT, IMAGE_WIDTH } from './camera';
import { createPalette, SHADOW, SUNLIGHT } from './colors';
import { drawExterior, pickExteriorCamera } from './exterior';
import { drawKitchen } from './kitchen';
import { drawLivingRoom } from './living-room';
import { createRandom } from './random';
import { pickRoomCamera } from './room';
import { fillImage, type Scene } from './shapes';
import { drawStudy, pickStudyCamera } from './study';

const JPEG_QUALITY = 90;
/** SVG's default is 72. Seeding time is proportional to the pixel count. */
const DOTS_PER_INCH = 54;

export const subjects = [
  'bedroom',
  'livingRoom',
  'kitchen',
  'study',
  'house',
  'apartments',
] as const;
export type Subject = (typeof subjects)[number];

const rendererBySubject = {
  bedroom: { pickCamera: pickRoomCamera, drawScene: drawBedroom },
  livingRoom: { pickCamera: pickRoomCamera, drawScene: drawLivingRoom },
  kitchen: { pickCamera: pickRoomCamera, drawScene: drawKitchen },
  study: { pickCamera: pickStudyCamera, drawScene: drawStudy },
  house: {
    pickCamera: pickExteriorCamera,
    drawScene: (scene: Scene) => drawExterior(scene, drawHouse),
  },
  apartments: {
    pickCamera: pickExteriorCamera,
    drawScene: (scene: Scene) => drawExterior(scene, drawApartmentBuilding),
  },
};

const SHARED_GRADIENTS = `
  <radialGradient id="glow"><stop stop-color="#ffe7ad" stop-opacity=".85"/>
    <stop offset=".45" stop-color="#ffe7ad" stop-opacity=".28"/>
    <stop offset="1" stop-color="#ffe7ad" stop-opacity="0"/></radialGradient>
  <radialGradient id="shadow"><stop stop-color="${SHADOW}" stop-opacity=".35"/>
    <stop offset="1" stop-color="${SHADOW}" stop-opacity="0"/></radialGradient>
  <linearGradient id="daylight" y2=".6"><stop stop-color="${SUNLIGHT}" stop-opacity=".2"/>
    <stop offset=".55" stop-color="${SUNLIGHT}" stop-opacity="0"/>
    <stop offset=".56" stop-color="${SHADOW}" stop-opacity="0"/>
    <stop offset="1" stop-color="${SHADOW}" stop-opacity=".08"/></linearGradient>`;

/** Returns a JPEG. Illustrations with the same `homeIndex` share a palette, as one home's rooms do. */
export function renderIllustration(subject: Subject, homeIndex: number): Promise<Buffer> {
  const { pickCamera, drawScene } = rendererBySubject[subject];
  const random = createRandom(`${homeIndex}/${subject}`);
  const palette = createPalette(homeIndex);
  const scene: Scene = { camera: createCamera(pickCamera(random)), palette, random, elements: [] };
  drawScene(scene);
  fillImage(scene, 'url(#daylight)');

  const transform = random.getBoolean() ? `translate(${IMAGE_WIDTH}) scale(-1 1)` : 'scale(1)';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_WIDTH}" height="${IMAGE_HEIGHT}"
    stroke-linejoin="round" stroke-linecap="round">${SHARED_GRADIENTS}
    <g transform="${transform}">${scene.elements.join('')}</g></svg>`;
  return sharp(Buffer.from(svg), { density: DOTS_PER_INCH })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
