import type { Vector } from './camera';
import { darkenColor, LEAF_COLORS, lightenColor, SHADOW, WHITE } from './colors';
import { createSteps, drawSprite, type Scene } from './shapes';

function buildBroadLeaves({ random }: Scene): string[] {
  return [-34, 30, -20, 18, -6, 6, -28, 24, -10, 12].map((angle, index) => {
    const length =
      index < 6 ? 92 - Math.abs(angle) * random.getNumber(0.9, 1.5) : random.getNumber(22, 48);
    const color = random.pickItem(LEAF_COLORS);
    return `<g transform="rotate(${angle * 0.8})">
      <path d="M0 0V${-length}" stroke="#44694a" stroke-width="1.2"/>
      <g transform="translate(0 ${-length}) rotate(${angle})">
        <path d="M0 2C-17 0-15-24 0-35C15-24 17 0 0 2" fill="${color}"/>
        <path d="M0 2C-17 0-15-24 0-35Z" fill="${lightenColor(color, 0.14)}"/></g></g>`;
  });
}

function buildBladeLeaves({ random }: Scene): string[] {
  return [-24, 22, -14, 13, -3, 5, -9, 9, 0].map((angle, index) => {
    const length = random.getNumber(75, 100) - Math.abs(angle) - index * 3;
    return `<path transform="translate(${angle / 3} 0) rotate(${angle})" stroke="#b9c97a" stroke-width=".6"
      d="M-2 4Q-11 ${-length / 2} 0 ${-length}Q11 ${-length / 2} 2 4" fill="${random.pickItem(LEAF_COLORS)}"/>`;
  });
}

function buildBranches({ random }: Scene): string[] {
  return [-27, 25, -13, 12, 0].map((angle) => {
    const length = random.getNumber(95, 115) - Math.abs(angle) * 1.4;
    const leaves = createSteps(24, length, 7).map(
      (height, index) => `<path transform="translate(0 ${-height}) rotate(${index % 2 ? 48 : -48})"
        d="M0 0Q-8-10 0-21Q8-10 0 0" fill="${random.pickItem(LEAF_COLORS)}"/>`,
    );
    return `<g transform="rotate(${angle})"><path d="M0 0V${4 - length}" stroke="#4d6643"/>${leaves.join('')}</g>`;
  });
}

export function drawPlant(scene: Scene, position: Vector, size = 1): void {
  const { random, palette } = scene;
  const buildLeaves = random.pickItem([
    buildBroadLeaves,
    buildBroadLeaves,
    buildBladeLeaves,
    buildBranches,
  ]);
  const potColor = random.pickItem(['#c5734f', WHITE, '#d8b98c', palette.tertiary]);
  const markup = `<ellipse cx="7" rx="32" ry="8" fill="url(#shadow)"/>
    <g transform="translate(0 -32)">${buildLeaves(scene).join('')}</g>
    <path d="M-19-35H19L15-4Q14 1 0 1T-15-4Z" fill="${potColor}"/>
    <path d="M8-35H19L15-4Q14 0 5 1Z" fill="${SHADOW}" fill-opacity=".12"/>
    <rect x="-20" y="-37" width="40" height="6" rx="2" fill="${lightenColor(potColor, 0.15)}"/>`;
  drawSprite(scene, position, markup, size);
}

/** Clusters of circles in three tones, about 200 centimeters across. */
function buildFoliage({ random }: Scene, color: string): string {
  const tones = [darkenColor(color, 0.16), color, lightenColor(color, 0.16)];
  const circles = tones.flatMap((tone, layer) =>
    createSteps(0, 2 * Math.PI, 0.6).map((angle) => {
      const distance = random.getNumber(42, 62) - layer * 14;
      const x = Math.cos(angle) * distance - layer * 11;
      const y = Math.sin(angle) * distance - layer * 14;
      return `<circle cx="${x}" cy="${y}" r="${random.getNumber(36, 48) - layer * 7}" fill="${tone}"/>`;
    }),
  );
  return circles.join('');
}

export function drawTree(scene: Scene, position: Vector, color: string, size: number): void {
  const markup = `<ellipse cx="25" rx="105" ry="12" fill="url(#shadow)"/>
    <path d="M-8 0L-4-140H4L8 0Z" fill="#755744"/>
    <g transform="translate(0 -185)">${buildFoliage(scene, color)}</g>
    <path d="M0-70V-135M0-85L-26-125M0-98L22-128" stroke="#755744" stroke-width="5"/>`;
  drawSprite(scene, position, markup, size);
}

export function drawShrub(scene: Scene, position: Vector, color: string, size: number): void {
  const markup = `<ellipse cx="20" rx="140" ry="24" fill="url(#shadow)"/>
    <g transform="translate(0 -60) scale(1 .75)">${buildFoliage(scene, color)}</g>`;
  drawSprite(scene, position, markup, size);
}
