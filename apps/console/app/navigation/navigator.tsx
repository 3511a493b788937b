// A stack over the tabs. A phone has the system's own stack, and PaneLayout draws it everywhere else.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createContext, use, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaneLayout } from '@/components/shell/pane-layout';
import { ScreenBoundary } from '@/components/shell/screen-boundary';
import { TabBar } from '@/components/shell/section-bar';
import { useShellStyles } from '@/components/shell/styles/shell.styles';
import { useAccount } from '@/hooks/use-account';
import { useCanBeDesk, useIsDesk, usePalette } from '@/hooks/use-theme';
import { navigator, useOpenScreens } from '@/stores/open-screens';
import { linkingFor, screensOf } from './linking';
import { isDetail, isSection, routes, sectionOf, SECTIONS_ROUTE, type ScreenName } from './routes';
import { screens } from './screens';

const Stack = createNativeStackNavigator<ParamListBase>();
const Tabs = createBottomTabNavigator<ParamListBase>();
const CurrentSection = createContext('');

/** Keyed by its parameters, so that nothing typed for one record shows up in the next. */
function RoutedScreen({ route }: { route: { name: string; params?: object } }) {
  const Screen = screens[route.name as ScreenName] as ComponentType<object>;
  return (
    <ScreenBoundary key={JSON.stringify(route.params)}>
      <Screen {...route.params} />
    </ScreenBoundary>
  );
}

/** A browser would go on painting the other sections, and the Tab key would still reach them. */
function SectionScreen({ route }: { route: { name: string; params?: object } }) {
  const styles = useShellStyles();
  const isCurrent = use(CurrentSection) === route.name;
  const isList = useIsDesk() && routes[route.name as ScreenName].pane === 'list';
  return (
    <View style={[styles.fill, isList && styles.listPane, !isCurrent && styles.covered]}>
      <RoutedScreen route={route} />
    </View>
  );
}

function Sections() {
  const { role } = useAccount().user;
  const isDesk = useIsDesk();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={() => !isDesk && <TabBar />}
      layout={({ state, children }) => (
        <CurrentSection value={state.routes[state.index]!.name}>{children}</CurrentSection>
      )}
    >
      {screensOf(role)
        .filter(isSection)
        .map((name) => (
          <Tabs.Screen key={name} name={name} component={SectionScreen} />
        ))}
    </Tabs.Navigator>
  );
}

function publishOpenScreens() {
  const stack = navigator.getRootState()!.routes;
  const top = stack.at(-1)!;
  useOpenScreens.setState({
    section: sectionOf(stack[0]!),
    recordId: isDetail(top.name) ? (top.params as { id?: string } | undefined)?.id : undefined,
  });
}

export function Navigator() {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  const palette = usePalette();
  const canBeDesk = useCanBeDesk();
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
          canBeDesk ? (
            <PaneLayout stack={state.routes} render={({ key }) => descriptors[key]!.render()} />
          ) : (
            <>{children}</>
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
