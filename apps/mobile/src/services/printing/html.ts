import { escape } from 'html-escaper';

/** Markup that is safe to put in a page: only `html` makes it. */
class Markup {
  constructor(readonly source: string) {}
}

export type Html = Markup;
export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function write(value: HtmlValue): string {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(write).join('');
  return value || value === 0 ? escape(String(value)) : '';
}

/** A template in which every value is text, unless `html` made it too. */
export function html(parts: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Markup(parts.map((part, index) => part + write(values[index])).join(''));
}
