/** Returns `text` in lower case and in a form in which `ü`, `ue` and `u` are equal, and so are `ß` and `ss`. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u00ad]/g, '')
    .replaceAll('ß', 'ss')
    .replace(/([aou])e/g, '$1');
}
