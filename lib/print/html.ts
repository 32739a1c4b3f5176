/** Text that is already HTML. */
export class Markup {
  constructor(readonly source: string) {}
}

type Content = Markup | string | false | undefined | readonly Content[];

function render(content: Content): string {
  if (!content) return '';
  if (typeof content === 'string') return content.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);
  return content instanceof Markup ? content.source : content.map(render).join('');
}

/** An HTML template in which every string stays text, since names come from downloaded packs. */
export function markup(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(parts.reduce((source, part, index) => source + render(values[index - 1]) + part));
}
