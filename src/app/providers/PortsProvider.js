import {createContext, useContext} from 'react';

const PortsContext = createContext(null);

export const PortsProvider = ({ports, children}) => <PortsContext value={ports}>{children}</PortsContext>;

/** The adapters that the entry point handed in. core/ports describes them. */
export const usePorts = () => useContext(PortsContext);
