/**
 * Reduces a name to lowercase words separated by single spaces, without accents, punctuation or a
 * leading "the": " The Côte d’Ivoire " becomes "cote d ivoire".
 */
export function normalizeName(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/\p{M}/gu, '')
      .replace(/ı/g, 'i')
      .replace(/&/g, ' and ')
      // The apostrophes U+02BB and U+02BC are in the Unicode category of letters.
      .replace(/(?:[^\p{L}\p{N}]|[\u02bb\u02bc])+/gu, ' ')
      .trim()
      .replace(/^the /, '')
  );
}

export function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}

/** Returns the normalized forms of `name`: with "saint" and "st", and without "and" and "the". */
export function getSpellings(name: string): string[] {
  const fullForm = normalizeName(name).replace(/^st /, 'saint ');
  const withoutArticle = fullForm.replace(' the ', ' ');
  const forms = [fullForm, withoutArticle, withoutArticle.replace(' and ', ' ')];
  return [...new Set(forms.flatMap((form) => [form, form.replace(/^saint /, 'st ')]))];
}

/** Returns the form in which names are compared: normalized and without spaces. */
export function createNameKey(text: string): string {
  return removeSpaces(normalizeName(text));
}
