// Loads what the first screen needs, then shows Sign-in or the console.
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { Poppins_900Black } from '@expo-google-fonts/poppins/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from '@/components/shared/toasts';
import { useShellStyles } from '@/components/shell/styles/shell.styles';
import { restoreLanguage } from '@/services/language';
import { restoreSession } from '@/services/session';
import { useSession } from '@/stores/session';
import { SignInScreen } from './sign-in';
import { SignedIn } from './signed-in';

const typefaces = { Poppins_400Regular, Poppins_600SemiBold, Poppins_700Bold, Poppins_900Black, ...Ionicons.font };

export function Root() {
  const styles = useShellStyles();
  const [fontsLoaded, fontError] = useFonts(typefaces);
  const restored = useSession((session) => session.restored);
  const account = useSession((session) => session.account);

  useEffect(() => void restoreLanguage().then(restoreSession), []);

  const ready = restored && (fontsLoaded || fontError !== null);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        {ready && (account ? <SignedIn key={account.user.id} account={account} /> : <SignInScreen />)}
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
