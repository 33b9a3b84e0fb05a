export const IMAGE_WIDTH = 1200;
export const IMAGE_HEIGHT = 900;
const MIN_DEPTH = 40;

/** In centimeters. x runs right along the back wall, y up, and z from the back wall to the viewer. */
export type Vector = [x: number, y: number, z: number];

export interface CameraOptions {
  /** The x coordinate of the back wall that is in the middle of the image. */
  targetX: number;
  distance: number;
  height: number;
  yawDegrees: number;
  focalPixels: number;
  horizonPixels: number;
}

export interface Camera {
  position: Vector;
  /** `scale` is the number of pixels for one centimeter at that point. */
  projectPoint: (point: Vector) => { x: number; y: number; scale: number };
}

/** A two-point perspective: the camera turns about the y axis only, so verticals stay vertical. */
export function createCamera(options: CameraOptions): Camera {
  const { targetX, distance, height, yawDegrees, focalPixels, horizonPixels } = options;
  const sine = Math.sin((yawDegrees * Math.PI) / 180);
  const cosine = Math.cos((yawDegrees * Math.PI) / 180);
  const cameraX = targetX + distance * sine;
  const cameraZ = distance * cosine;

  return {
    position: [cameraX, height, cameraZ],
    projectPoint([x, y, z]) {
      const depth = (cameraX - x) * sine + (cameraZ - z) * cosine;
      const offset = (x - cameraX) * cosine + (cameraZ - z) * sine;
      const scale = focalPixels / Math.max(depth, MIN_DEPTH);
      return {
        x: IMAGE_WIDTH / 2 + offset * scale,
        y: horizonPixels + (height - y) * scale,
        scale,
      };
    },
  };
}
