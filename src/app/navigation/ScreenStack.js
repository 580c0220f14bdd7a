import {useEffect, useMemo, useRef, useState} from 'react';
import {DefaultTheme, NavigationContainer, useIsFocused, useNavigationContainerRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {CrashBoundary, ScreenFocus, useReduceMotion} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {useServices} from 'app/providers/ServicesProvider';
import {useTheme} from 'app/theme';
import {accountRoutes, signedOutRoutes} from './accountRoutes';
import {discoveryRoutes} from './discoveryRoutes';
import {editorRoutes} from './editorRoutes';
import {libraryRoutes} from './libraryRoutes';
import {liveRoutes} from './liveRoutes';
import {movesFrom} from './movesFrom';
import {useIncomingLinks} from './useIncomingLinks';

const Stack = createNativeStackNavigator();

const signedInRoutes = {...libraryRoutes, ...editorRoutes, ...discoveryRoutes, ...liveRoutes, ...accountRoutes};

const PAGE_TITLE = {formatter: () => 'Scenelark'};

function RouteFrame({navigation, children}) {
    const {onUncaughtError} = usePorts();
    const focused = useIsFocused();
    const boundary = useRef(null);
    useEffect(() => (focused ? onUncaughtError?.(boundary.current.crash) : undefined), [focused, onUncaughtError]);
    return (
        <ScreenFocus value={focused}>
            <CrashBoundary ref={boundary} onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
                {children}
            </CrashBoundary>
        </ScreenFocus>
    );
}

const frameRoute = (props) => <RouteFrame {...props} />;

/** A route's component gets its `params` and its moves as `go`. It may carry stack `options`, such as to turn the back swipe off. */
export function ScreenStack() {
    const {scheme, colors} = useTheme();
    const signedIn = Boolean(useServices());
    const navigationRef = useNavigationContainerRef();
    const [ready, setReady] = useState(false);
    const animation = useReduceMotion() ? 'none' : 'default';
    const theme = useMemo(
        () => ({...DefaultTheme, dark: scheme === 'dark', colors: {...DefaultTheme.colors, background: colors.background}}),
        [scheme, colors],
    );
    useIncomingLinks(navigationRef, ready && signedIn);

    return (
        <NavigationContainer ref={navigationRef} theme={theme} documentTitle={PAGE_TITLE} onReady={() => setReady(true)}>
            <Stack.Navigator initialRouteName={signedIn ? 'Library' : 'SignIn'} screenLayout={frameRoute} screenOptions={{headerShown: false, animation}}>
                {Object.entries(signedIn ? signedInRoutes : signedOutRoutes).map(([name, Route]) => (
                    <Stack.Screen key={name} name={name} options={Route.options}>
                        {(props) => <Route go={movesFrom(props)} params={props.route.params} />}
                    </Stack.Screen>
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
