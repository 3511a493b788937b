import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useState } from 'react';
import { StatusBar } from 'expo-status-bar';
import { CityScene } from '@/components/account/city-scene';
import { CodeForm, PasswordForm } from '@/components/account/sign-in-forms';
import { LanguageSwitch } from '@/components/account/language-switch';
import { useSignInStyles } from '@/components/account/styles/sign-in.styles';
import { Button, Column, Text } from '@/components/shared';

export function SignInScreen() {
  const { t } = useTranslation(['account', 'common']);
  const styles = useSignInStyles();
  const [withCode, setWithCode] = useState(false);
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <StatusBar style="auto" />
      <CityScene />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.card}>
          <Column gap={0}>
            <Text variant="strong" tone="accent">
              {t('common:appName')}
            </Text>
            <Text variant="pageTitle" role="heading">
              {t(withCode ? 'choosePassword' : 'signIn')}
            </Text>
          </Column>
          {withCode ? <CodeForm /> : <PasswordForm />}
          <View style={styles.alternative}>
            <Button
              variant="link"
              label={t(withCode ? 'backToSignIn' : 'haveCode')}
              onPress={() => setWithCode(!withCode)}
            />
          </View>
        </View>
        <View style={styles.language}>
          <LanguageSwitch />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
