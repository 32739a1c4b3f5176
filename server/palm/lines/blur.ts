/** Blurs each row and writes it as a column, so that two passes blur both ways. */
function blurAndTranspose(source: Float32Array, size: number, kernel: Float64Array): Float32Array {
  const radius = kernel.length - 1;
  const target = new Float32Array(size * size);
  const padded = new Float32Array(size + 2 * radius);
  for (let row = 0; row < size; row++) {
    padded.fill(source[row * size]!, 0, radius).fill(source[row * size + size - 1]!, radius + size);
    padded.set(source.subarray(row * size, row * size + size), radius);
    for (let column = 0, at = radius; column < size; column++, at++) {
      let total = kernel[0]! * padded[at]!;
      for (let tap = 1; tap <= radius; tap++) total += kernel[tap]! * (padded[at - tap]! + padded[at + tap]!);
      target[column * size + row] = total;
    }
  }
  return target;
}

/** A Gaussian blur of a square of one channel. */
export function blur(square: Float32Array, sigma: number): Float32Array {
  const size = Math.round(Math.sqrt(square.length));
  const bell = Float64Array.from({ length: Math.ceil(2.8 * sigma) + 1 }, (_, tap) =>
    Math.exp(-(tap * tap) / (2 * sigma * sigma)),
  );
  const total = 2 * bell.reduce((a, b) => a + b) - 1;
  const kernel = bell.map((weight) => weight / total);
  return blurAndTranspose(blurAndTranspose(square, size, kernel), size, kernel);
}
