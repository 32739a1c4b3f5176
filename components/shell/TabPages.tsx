/** @jsxImportSource react */
import { TabRouter, withLayoutContext } from 'expo-router';
import { useNavigationBuilder } from 'expo-router/react-navigation';
import { memo, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';
import { PackInTurn } from './PackInTurn';

/** A browser's Back retraces the tabs. Android's goes to Home, also from a tab that a link opened. */
const BACK = Platform.OS === 'web' ? 'history' : 'firstRoute';

interface TabPageProps {
  route: object;
  place: number;
  inFront: boolean;
  render(): ReactNode;
}

/** A tab is drawn at its first visit, and then kept. Not frozen, since React would never stop rendering. */
const TabPage = memo(
  function TabPage({ place, inFront, render }: TabPageProps) {
    const [visited, setVisited] = useState(inFront);
    if (inFront && !visited) setVisited(true);
    if (!visited) return null;
    return (
      <Screen enabled activityState={inFront ? 2 : 0} aria-hidden={!inFront} style={StyleSheet.absoluteFill}>
        <PackInTurn turn={inFront ? 0 : place + 1}>{render()}</PackInTurn>
      </Screen>
    );
  },
  // `render` is new each time, but draws the same for the same route.
  (last, next) => last.route === next.route && last.inFront === next.inFront,
);

function TabNavigator(props: { children: ReactNode }) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(TabRouter, {
    ...props,
    backBehavior: BACK,
  });
  return (
    <NavigationContent>
      <ScreenContainer enabled hasTwoStates style={styles.pages}>
        {state.routes.map((route, place) => (
          <TabPage
            key={route.key}
            route={route}
            place={place}
            inFront={place === state.index}
            render={descriptors[route.key]!.render}
          />
        ))}
      </ScreenContainer>
    </NavigationContent>
  );
}

/** The tabs' screens alone. The router's own tabs add a bar, headers and animations to every change. */
export const TabPages = withLayoutContext(TabNavigator);

const styles = StyleSheet.create({ pages: { flex: 1, overflow: 'hidden' } });
