import type { account as english } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof english> = {
  signIn: 'Giriş yap',
  email: 'E-posta',
  password: 'Parola',
  server: 'Sunucu adresi',
  serverHint: 'Kontrol merkezinizin konsolu açtığı adres',
  serverInvalid: 'https://trafik.example.org gibi bir adres girin',
  sessionEnded: 'Oturumunuz sona erdi. Yeniden giriş yapın.',
  haveCode: 'Davet veya sıfırlama kodum var',
  backToSignIn: 'Girişe dön',
  choosePassword: 'Parola belirle',
  code: 'Kod',
  codeHint: 'Bu kodu amiriniz verir. Bir kez kullanılır.',
  newPassword: 'Yeni parola',
  newPasswordHint: 'En az 10 karakter',
  saveAndSignIn: 'Kaydet ve giriş yap',
  language: 'Dil',
  signOut: 'Çıkış yap',
  groups: { traffic: 'Trafik', administration: 'Yönetim', account: 'Hesabınız' },
};
