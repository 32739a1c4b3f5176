const short = (value: number) => Math.round(value * 100) / 100;

export const point = (x: number, y: number) => `${short(x)} ${short(y)}`;

export function ellipse(x: number, y: number, across: number, down: number): string {
  const half = `A${point(across, down)} 0 1 0 `;
  return `M${point(x - across, y)}${half}${point(x + across, y)}${half}${point(x - across, y)}z`;
}

export const circle = (x: number, y: number, radius: number) => ellipse(x, y, radius, radius);

/** Evenly spaced points round a centre, ending where they began. */
function ring(x: number, y: number, count: number, radiusAt: (index: number) => number): string[] {
  return Array.from({ length: count + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return point(x + radiusAt(index) * Math.cos(angle), y + radiusAt(index) * Math.sin(angle));
  });
}

/** A disc edged with round petals. */
export const rosette = (x: number, y: number, radius: number, petals: number, petalRadius: number) =>
  `M${ring(x, y, petals, () => radius).join(`A${petalRadius} ${petalRadius} 0 0 1 `)}z`;

/** A star of four points. */
export const sparkle = (x: number, y: number, radius: number) =>
  `M${ring(x, y, 8, (index) => (index % 2 ? radius * 0.28 : radius)).join('L')}z`;
