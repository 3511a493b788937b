/** Folds case and accents the way Turkish users type: "inonu" matches "İnönü" and "KIZILAY" matches "Kızılay". */
export const searchKey = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .trim();
