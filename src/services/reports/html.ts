import escapeHtml from 'escape-html';

/** Markup that `html` made, and so is safe to put into a page as it is. */
export interface Markup {
  readonly markup: string;
}

/** False and null leave nothing. */
export type Content = Markup | string | number | false | null | undefined | readonly Content[];

function markupOf(content: Content): string {
  if (typeof content === 'string' || typeof content === 'number')
    return escapeHtml(String(content));
  if (!content) return '';
  return 'markup' in content ? content.markup : content.map(markupOf).join('');
}

/** A template in which every value is text, unless it came from `html` itself. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return { markup: parts.map((part, index) => part + markupOf(values[index])).join('') };
}
