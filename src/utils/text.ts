/** The form in which texts are compared when case and accents should not matter. */
export const foldText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .trim();

/** "07:30 · 55 min", leaving out the parts that are missing. */
export const joinDetails = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');
