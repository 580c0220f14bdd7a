import {createContext, useContext, useEffect, useMemo} from 'react';
import {AppState} from 'react-native';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {ErrorState, LoadingState, Screen} from 'app/components';
import {openServices} from 'app/services/openServices';
import {useSession} from 'app/store/session';
import {usePorts} from './PortsProvider';
import {useOpened} from './useOpened';

const ServicesContext = createContext(null);

// A request without a connection fails at once with "No connection", which screens show.
const QUERY_DEFAULTS = {queries: {retry: false, networkMode: 'always'}, mutations: {networkMode: 'always'}};

/** Opens the signed-in account's services. Nothing of one account, cached answers included, outlives it. */
export function ServicesProvider({children}) {
    const ports = usePorts();
    const {status, user} = useSession();
    const userId = status === 'signedIn' ? user.id : null;
    const {open, queries} = useMemo(
        () => ({open: userId && (() => openServices(ports, userId)), queries: new QueryClient({defaultOptions: QUERY_DEFAULTS})}),
        [ports, userId],
    );
    const {value: services = null, error, retry} = useOpened(open);

    useEffect(() => {
        const returning = AppState.addEventListener('change', (state) => state === 'active' && services?.sync.wake());
        return () => returning?.remove();
    }, [services]);

    if (status === 'loading' || (userId && !services)) {
        return <Screen scroll>{error ? <ErrorState title="Your scenes couldn’t be opened" error={error} onRetry={retry} /> : <LoadingState />}</Screen>;
    }
    return (
        <ServicesContext key={userId} value={services}>
            <QueryClientProvider client={queries}>{children}</QueryClientProvider>
        </ServicesContext>
    );
}

/** The signed-in account's services, or null when no one is signed in. */
export const useServices = () => useContext(ServicesContext);
