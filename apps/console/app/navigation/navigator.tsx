// A stack over the tabs. On the desk, DeskLayout lays the same routes out side by side.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { DeskLayout } from '@/components/shell/desk-layout';
import { PhoneLayout } from '@/components/shell/phone-layout';
import { ScreenBoundary } from '@/components/shell/screen-boundary';
import { TabBar } from '@/components/shell/section-bar';
import { useAccount } from '@/hooks/use-account';
import { useIsDesk, usePalette } from '@/hooks/use-theme';
import { navigator, useOpenScreens } from '@/stores/open-screens';
import { linkingFor, screensOf } from './linking';
import { isDetail, isSection, SECTIONS_ROUTE, type ScreenName, type Section } from './routes';
import { screens } from './screens';

const Stack = createNativeStackNavigator<ParamListBase>();
const Tabs = createBottomTabNavigator<ParamListBase>();

/** Keyed by its parameters, so that nothing typed for one record shows up in the next. */
function RoutedScreen({ route }: { route: { name: string; params?: object } }) {
  const Screen = screens[route.name as ScreenName] as ComponentType<object>;
  return (
    <ScreenBoundary key={JSON.stringify(route.params)}>
      <Screen {...route.params} />
    </ScreenBoundary>
  );
}

function Sections() {
  const { role } = useAccount().user;
  const isDesk = useIsDesk();
  return (
    <Tabs.Navigator backBehavior="history" screenOptions={{ headerShown: false }} tabBar={() => !isDesk && <TabBar />}>
      {screensOf(role)
        .filter(isSection)
        .map((name) => (
          <Tabs.Screen key={name} name={name} component={RoutedScreen} />
        ))}
    </Tabs.Navigator>
  );
}

function publishOpenScreens() {
  const { routes } = navigator.getRootState()!;
  const tabs = routes[0]?.state;
  const top = routes.at(-1)!;
  useOpenScreens.setState({
    section: (tabs?.routes[tabs.index ?? 0]?.name ?? 'Map') as Section,
    recordId: isDetail(top.name) ? (top.params as { id?: string } | undefined)?.id : undefined,
  });
}

export function Navigator() {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  const palette = usePalette();
  const isDesk = useIsDesk();
  return (
    <NavigationContainer
      ref={navigator}
      linking={linkingFor(role)}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }}
      documentTitle={{
        formatter: (_, route) => `${t(`screens.${(route?.name ?? 'Map') as ScreenName}`)} · ${t('appName')}`,
      }}
      onReady={publishOpenScreens}
      onStateChange={publishOpenScreens}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, descriptors, children }) =>
          isDesk ? (
            <DeskLayout stack={state.routes} render={({ key }) => descriptors[key]!.render()} />
          ) : (
            <PhoneLayout>{children}</PhoneLayout>
          )
        }
      >
        <Stack.Screen name={SECTIONS_ROUTE} component={Sections} />
        {screensOf(role)
          .filter((name) => !isSection(name))
          .map((name) => (
            <Stack.Screen key={name} name={name} component={RoutedScreen} />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
