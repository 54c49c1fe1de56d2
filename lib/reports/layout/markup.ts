import { escape } from 'es-toolkit';

/** HTML in which all interpolated text is escaped. Only the `markup` tag constructs it. */
class Markup {
  constructor(readonly html: string) {}
}
export type { Markup };

type Interpolation = Markup | string | number | false | undefined | readonly Interpolation[];

function serializeValue(value: Interpolation): string {
  if (value === undefined || value === false) return '';
  if (typeof value === 'string') return escape(value);
  if (typeof value === 'number') return String(value);
  if (value instanceof Markup) return value.html;
  return value.map(serializeValue).join('');
}

/** Template tag that escapes every interpolated string. `false` and `undefined` render nothing. */
export function markup(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return new Markup(
    literals.reduce((html, literal, index) => html + serializeValue(values[index - 1]) + literal),
  );
}
