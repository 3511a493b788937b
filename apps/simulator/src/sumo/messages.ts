// Why a SUMO model cannot be run.
import type { Phrase } from '@traffic/core/text';

export const messages = {
  notInstalled: {
    en: 'SUMO is not installed, or not on the PATH. On Debian or Ubuntu: apt-get install sumo',
    tr: 'SUMO kurulu değil ya da PATH içinde yok. Debian veya Ubuntu’da: apt-get install sumo',
  },
  unreadable: (file: string, cause: string): Phrase => ({
    en: `Cannot read ${file}: ${cause}`,
    tr: `${file} okunamadı: ${cause}`,
  }),
  noNetwork: (file: string): Phrase => ({
    en: `${file} names no net-file. Give the model’s .sumocfg`,
    tr: `${file} içinde net-file yok. Modelin .sumocfg dosyasını verin`,
  }),
  stopped: (cause: string): Phrase => ({ en: `SUMO stopped: ${cause}`, tr: `SUMO durdu: ${cause}` }),
};
