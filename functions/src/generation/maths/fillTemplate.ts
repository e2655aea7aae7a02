/** Replaces the placeholders `A`, `B` and `C` in `template` with the items of `values`. */
export function fillTemplate(template: string, values: readonly string[]): string {
  return template.replace(/\b[ABC]\b/g, (name) => values['ABC'.indexOf(name)] ?? '');
}
