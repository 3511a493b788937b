/** What the Open Database Licence asks of anything that shows or passes on OpenStreetMap's roads. */
export const openStreetMap = {
  credit: { en: '© OpenStreetMap contributors', tr: '© OpenStreetMap katılımcıları' },
  licenceUrl: 'https://www.openstreetmap.org/copyright',
};
