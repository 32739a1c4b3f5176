import type { Drawing, Gradient, Shape } from './drawing/shapes';

/** Named by its content, so two drawings on one page share an id only where they share the gradient. */
const idOf = ({ kind, stops }: Gradient) =>
  [kind, ...stops.flatMap((stop) => Object.values(stop))].join('-').replace(/[#.]/g, '_');

function gradientText(gradient: Gradient): string {
  const stops = gradient.stops.map(
    ({ offset, colour, opacity = 1 }) =>
      `<stop offset="${offset}" stop-color="${colour}" stop-opacity="${opacity}"/>`,
  );
  const tag = `${gradient.kind}Gradient`;
  const direction = gradient.kind === 'linear' ? ' x2="0" y2="1"' : '';
  return `<defs><${tag} id="${idOf(gradient)}"${direction}>${stops.join('')}</${tag}></defs>`;
}

function shapeText({ fill = 'none', transform, ...rest }: Shape): string {
  const plain = typeof fill === 'string';
  const matrix = transform && `matrix(${transform.map((value) => Math.round(value * 1e5) / 1e5).join(' ')})`;
  const attributes = Object.entries({
    ...rest,
    transform: matrix,
    fill: plain ? fill : `url(#${idOf(fill)})`,
  })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`);
  return `${plain ? '' : gradientText(fill)}<path ${attributes.join(' ')}/>`;
}

/** A drawing as an SVG document, for a printed page or a widget. */
export function svgText({ width, height, shapes }: Drawing, shownWidth = width): string {
  const size = `width="${shownWidth}" height="${(height * shownWidth) / width}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} stroke-linecap="round" stroke-linejoin="round">${shapes.map(shapeText).join('')}</svg>`;
}
