const FILL = {position: 'absolute', width: '100%', height: '100%', border: 0, background: 'white', colorScheme: 'light'};
const NOTHING_PRIVATE = "camera 'none'; microphone 'none'; geolocation 'none'";

/** A frame whose page can't open windows, start downloads or reach the page around it. */
export function PageFrame({src, ...frame}) {
    // With our own origin, a page could take its sandbox off.
    const sharesOrigin = src && new URL(src).origin === location.origin;
    const sandbox = `allow-scripts allow-forms${sharesOrigin ? '' : ' allow-same-origin'}`;
    return <iframe src={src} sandbox={sandbox} allow={NOTHING_PRIVATE} referrerPolicy="no-referrer" style={FILL} {...frame} />;
}
