import {useState, useSyncExternalStore} from 'react';
import logo from '../../web/player/logo.svg';
import {otherPhoneUrl} from './singleTab';

const DEVICES = {
    phone: {label: 'Phone', insets: {top: 32, right: 0, bottom: 20, left: 0}},
    tablet: {label: 'Tablet', insets: {top: 12, right: 0, bottom: 12, left: 0}},
};

// A touch screen of any size is a device already, and gets no frame.
const desktop = matchMedia('(min-width: 700px) and (pointer: fine)');

function watchDesktop(onChange) {
    desktop.addEventListener('change', onChange);
    return () => desktop.removeEventListener('change', onChange);
}

/** Holds the app at a phone's or tablet's size on a wide window. `children` is a function of the safe-area insets. */
export function DeviceFrame({children}) {
    const framed = useSyncExternalStore(watchDesktop, () => desktop.matches);
    const [device, setDevice] = useState(sessionStorage.getItem('device') ?? 'phone');

    function choose(name) {
        sessionStorage.setItem('device', name);
        setDevice(name);
    }

    return (
        <div className={framed ? `desk ${device}` : 'desk'}>
            <link rel="icon" href={logo} />
            <main className="device">{children(framed ? DEVICES[device].insets : undefined)}</main>
            {framed && (
                <aside className="controls">
                    <header>
                        <img src={logo} alt="" width="32" height="32" />
                        Preview
                    </header>
                    <div className="sizes" role="group" aria-label="Device size">
                        {Object.entries(DEVICES).map(([name, {label}]) => (
                            <button key={name} type="button" aria-pressed={name === device} onClick={() => choose(name)}>
                                {label}
                            </button>
                        ))}
                    </div>
                    <p>The mouse is a finger. In a scene, the wheel zooms, and a right or Shift drag pans.</p>
                    <p>
                        <a href={otherPhoneUrl} target="_blank" rel="noreferrer">
                            Open a second device
                        </a>
                    </p>
                </aside>
            )}
        </div>
    );
}
