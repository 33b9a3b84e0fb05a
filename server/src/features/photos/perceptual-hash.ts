import type { Sharp } from 'sharp';

const SAMPLE_SIDE = 32;
/** Frequency 0 is left out: it measures brightness and plain gradients, which most rooms share. */
const FREQUENCIES = [1, 2, 3, 4, 5, 6, 7, 8];

/** One coefficient of the discrete cosine transform (DCT-II) of `samples`. */
function computeDctCoefficient(samples: number[], frequency: number): number {
  return samples.reduce(
    (sum, sample, index) =>
      sum + sample * Math.cos((Math.PI * frequency * (index + 0.5)) / samples.length),
    0,
  );
}

/**
 * Returns the pHash of `image` as 64 binary digits, one for each low-frequency DCT coefficient.
 * Resizing and recompression change few digits, so hashes are compared by Hamming distance.
 */
export async function computePerceptualHash(image: Sharp): Promise<string> {
  const pixels = await image
    .resize(SAMPLE_SIDE, SAMPLE_SIDE, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  const rows = Array.from({ length: SAMPLE_SIDE }, (_, rowIndex) => [
    ...pixels.subarray(rowIndex * SAMPLE_SIDE, (rowIndex + 1) * SAMPLE_SIDE),
  ]);
  const coefficients = FREQUENCIES.flatMap((horizontalFrequency) => {
    const column = rows.map((row) => computeDctCoefficient(row, horizontalFrequency));
    return FREQUENCIES.map((verticalFrequency) => computeDctCoefficient(column, verticalFrequency));
  });
  return coefficients.map((coefficient) => (coefficient > 0 ? '1' : '0')).join('');
}
