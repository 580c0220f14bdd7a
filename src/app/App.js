import {AppFrame, CrashBoundary, OverlayHost} from './components';
import {ScreenStack} from './navigation/ScreenStack';
import {AccountProvider} from './providers/AccountProvider';
import {PortsProvider} from './providers/PortsProvider';
import {ServicesProvider} from './providers/ServicesProvider';
import {useSettings} from './store/settings';
import {ThemeProvider} from './theme';

function ChosenTheme({children}) {
    const {colorScheme, textScale} = useSettings();
    return <ThemeProvider {...{colorScheme, textScale}}>{children}</ThemeProvider>;
}

/** The whole app, on the `ports` that an entry point hands in. `insets` replaces the device's own safe area. */
export function App({ports, insets}) {
    return (
        <PortsProvider ports={ports}>
            <AccountProvider>
                <ChosenTheme>
                    <AppFrame insets={insets}>
                        <CrashBoundary>
                            <ServicesProvider>
                                <OverlayHost>
                                    <ScreenStack />
                                </OverlayHost>
                            </ServicesProvider>
                        </CrashBoundary>
                    </AppFrame>
                </ChosenTheme>
            </AccountProvider>
        </PortsProvider>
    );
}
