import type { Role } from '@traffic/contract/endpoint';
import type { Phrase } from '@traffic/core/text';

const turkishRoles: Record<Role, string> = { operator: 'operatör', supervisor: 'amir', planner: 'planlamacı' };

export const messages = {
  wrongSignIn: { en: 'Wrong e-mail or password', tr: 'E-posta veya parola yanlış' },
  wrongPassword: { en: 'That is not your current password', tr: 'Bu, geçerli parolanız değil' },
  tooManyTries: {
    en: 'Too many wrong tries. Wait five minutes and try again',
    tr: 'Çok fazla yanlış deneme. Beş dakika bekleyip yeniden deneyin',
  },
  notAssigned: { en: 'Account not assigned — contact your supervisor', tr: 'Hesap atanmamış — amirinize başvurun' },
  deactivated: { en: 'Account deactivated — contact your supervisor', tr: 'Hesap devre dışı — amirinize başvurun' },
  badCode: {
    en: 'This code is wrong, used or expired. Ask your supervisor for a new one',
    tr: 'Bu kod yanlış, kullanılmış veya süresi dolmuş. Amirinizden yenisini isteyin',
  },
  emailTaken: { en: 'This e-mail already has an account', tr: 'Bu e-postanın zaten bir hesabı var' },
  noSuchAccount: { en: 'No active account has this e-mail', tr: 'Bu e-postaya ait etkin bir hesap yok' },
  lastSupervisor: {
    en: 'This is the last supervisor. Make someone else a supervisor first',
    tr: 'Bu, son amir. Önce başka birini amir yapın',
  },
  ownCode: { en: 'Use Change password for your own account', tr: 'Kendi hesabınız için Parolayı değiştir’i kullanın' },
  unknownTimezone: (zone: string): Phrase => ({
    en: `"${zone}" is not a time zone; use a name such as Europe/Istanbul`,
    tr: `"${zone}" bir saat dilimi değil; Europe/Istanbul gibi bir ad kullanın`,
  }),
};

export const auditLines = {
  signedIn: { en: 'Signed in', tr: 'Giriş yaptı' },
  passwordSet: { en: 'Set a new password', tr: 'Yeni parola belirledi' },
  invited: (name: string, role: Role): Phrase => ({
    en: `Invited ${name} as ${role}`,
    tr: `${name}, ${turkishRoles[role]} olarak davet edildi`,
  }),
  updated: (name: string, role: Role, active: boolean): Phrase => ({
    en: `Changed ${name}: ${role}, ${active ? 'active' : 'deactivated'}`,
    tr: `${name} değiştirildi: ${turkishRoles[role]}, ${active ? 'etkin' : 'devre dışı'}`,
  }),
  codeIssued: (name: string): Phrase => ({
    en: `Issued a password code for ${name}`,
    tr: `${name} için parola kodu verildi`,
  }),
  unassigned: (name: string): Phrase => ({
    en: `Removed ${name} from the municipality`,
    tr: `${name} belediyeden çıkarıldı`,
  }),
  keyIssued: (name: string): Phrase => ({ en: `Issued the key “${name}”`, tr: `“${name}” anahtarı verildi` }),
  keyRevoked: (name: string): Phrase => ({ en: `Revoked the key “${name}”`, tr: `“${name}” anahtarı iptal edildi` }),
};
