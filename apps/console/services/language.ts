// Sets up i18next, and keeps form messages and dates in the same language.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { languages, type Language } from '@traffic/core/text';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';
import { resources } from '@/locales';
import { inputMessage } from '@/utils/input-message';
import { storageKeys } from './storage/keys';

const supported = (code?: string | null) => languages.find((language) => language === code);

// Screen readers choose their voice by it.
if (Platform.OS === 'web') i18next.on('languageChanged', (language) => (document.documentElement.lang = language));

void i18next.use(initReactI18next).init({
  resources,
  lng: supported(getLocales()[0]?.languageCode) ?? 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

z.config({ customError: inputMessage, jitless: true });

export async function restoreLanguage(): Promise<void> {
  const chosen = supported(await AsyncStorage.getItem(storageKeys.language));
  if (chosen) await i18next.changeLanguage(chosen);
}

export async function chooseLanguage(language: Language): Promise<void> {
  await i18next.changeLanguage(language);
  await AsyncStorage.setItem(storageKeys.language, language);
}
