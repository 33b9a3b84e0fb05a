import type { Vector } from './camera';
import { BRASS, CHARCOAL, SUNLIGHT } from './colors';
import { createSteps, drawSprite, formatPoints, type Range, type Scene } from './shapes';

export function drawTableLamp(scene: Scene, position: Vector): void {
  const shade = scene.random.pickItem(['M-10-48H10L16-25H-16Z', 'M-18-25A18 20 0 0 1 18-25Z']);
  const markup = `<circle cy="-36" r="62" fill="url(#glow)"/>
    <path d="M-2-26H2V-21C13-16 11 0 5 0H-5C-11 0-13-16-2-21Z" fill="${scene.palette.tertiary}"/>
    <path d="${shade}" fill="${SUNLIGHT}" stroke="#f3dcae" stroke-width=".6"/>`;
  drawSprite(scene, position, markup);
}

export function drawFloorLamp(scene: Scene, position: Vector): void {
  const markup = `<ellipse cx="5" rx="36" ry="8" fill="url(#shadow)"/>
    <circle cy="-145" r="95" fill="url(#glow)"/>
    <path d="M-21 0L0-130L21 0M0-130L3 5" fill="none" stroke="${scene.palette.wood}" stroke-width="2.6"/>
    <path d="M-17-162H17L24-128Q0-124-24-128Z" fill="${SUNLIGHT}" stroke="#f3dcae" stroke-width=".6"/>`;
  drawSprite(scene, position, markup);
}

export function drawPendantLamp(scene: Scene, position: Vector, color: string): void {
  const markup = `<circle cy="8" r="60" fill="url(#glow)"/>
    <path d="M0-20V-200" stroke="${CHARCOAL}" stroke-width=".7"/>
    <rect x="-2" y="-23" width="4" height="7" fill="${BRASS}"/>
    <circle r="5" fill="${SUNLIGHT}"/><path d="M-18 0A18 18 0 0 1 18 0Z" fill="${color}"/>`;
  drawSprite(scene, position, markup);
}

export function drawStringLights(scene: Scene, [left, right]: Range, height: number): void {
  const bulbs = createSteps(0, 21, 1).map((index): Vector => {
    const sag = 16 * Math.abs(Math.sin((index / 10) * Math.PI));
    return [left + ((right - left) * index) / 20, height - sag, 1];
  });
  scene.elements.push(
    `<polyline points="${formatPoints(scene, bulbs)}" fill="none" stroke="#7d6a58"/>`,
  );
  for (const bulb of bulbs) {
    drawSprite(
      scene,
      bulb,
      `<circle cy="2" r="10" fill="url(#glow)"/><circle cy="2" r="1.8" fill="#fffbe6"/>`,
    );
  }
}
