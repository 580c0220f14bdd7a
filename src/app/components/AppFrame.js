import {createContext, useContext, useMemo, useState} from 'react';
import {KeyboardAvoidingView, StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider, useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, useTheme} from 'app/theme';
import {touches} from './useTypedText';

const LayoutContext = createContext({width: 390, height: 844, wide: false, short: false, insets: {top: 0, right: 0, bottom: 0, left: 0}});

/** The app's own size and safe-area `insets`. `wide` is true on a tablet and in landscape, `short` on a phone in landscape, and `typing` under a keyboard. */
export const useLayout = () => useContext(LayoutContext);

/** The app's width as text finds it: a phone with large text has the room of a narrower one. */
export const useTextRoom = () => useLayout().width / useTheme().textScale;

function layoutOf({width, height}, insets, typing) {
    // Half of a split screen is wider than it is tall, but no wider than a phone.
    const landscape = width > height && width >= 560;
    // An open keyboard covers the home bar, which then needs no room.
    const bottom = typing ? 0 : insets.bottom;
    return {width, height, wide: width >= 700 || landscape, short: landscape && height < 500, typing, insets: {...insets, bottom}};
}

function Measured({insets: given, children}) {
    const styles = useStyles();
    const {scheme} = useTheme();
    const measured = useSafeAreaInsets();
    const insets = given ?? measured;
    const [size, setSize] = useState(null);
    const [clearHeight, setClearHeight] = useState(Infinity);
    const typing = size?.height - clearHeight > insets.bottom;
    const layout = useMemo(() => size && layoutOf(size, insets, typing), [size, insets, typing]);
    return (
        <View style={styles.frame} onLayout={(event) => setSize(event.nativeEvent.layout)} onTouchStart={() => touches.emit()}>
            <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
            <KeyboardAvoidingView behavior="padding" style={styles.frame}>
                <View style={styles.frame} onLayout={(event) => setClearHeight(event.nativeEvent.layout.height)}>
                    {layout && <LayoutContext value={layout}>{children}</LayoutContext>}
                </View>
            </KeyboardAvoidingView>
        </View>
    );
}

/** The root of every page: gestures, safe areas, and room for the keyboard. `insets` replaces the measured ones. */
export function AppFrame({insets, children}) {
    const styles = useStyles();
    return (
        <GestureHandlerRootView style={styles.frame}>
            <SafeAreaProvider>
                <Measured insets={insets}>{children}</Measured>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const useStyles = makeStyles(({colors}) => ({frame: {flex: 1, overflow: 'hidden', backgroundColor: colors.background}}));
