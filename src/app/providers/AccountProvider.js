import {useEffect, useState} from 'react';
import {connectSession} from 'app/store/session';
import {keepSettings, loadSettings} from 'app/store/settings';
import {usePorts} from './PortsProvider';

/** Connects the session and settings stores to the ports. It waits for the settings, so the first frame has the chosen theme. */
export function AccountProvider({children}) {
    const ports = usePorts();
    const [loaded, setLoaded] = useState(false);

    useEffect(() => connectSession(ports), [ports]);
    useEffect(() => {
        loadSettings(ports).then(() => setLoaded(true));
    }, [ports]);
    useEffect(() => (loaded ? keepSettings(ports) : undefined), [loaded, ports]);

    return loaded ? children : null;
}
