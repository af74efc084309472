const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value == null || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * Template tag that escapes every interpolated value except the result of another `html` template.
 * Arrays are concatenated; `null`, `undefined` and `false` render as nothing.
 */
export function html(literals, ...values) {
  return new Markup(
    literals.reduce((source, literal, index) => source + renderValue(values[index - 1]) + literal),
  );
}
