import {createBrowserSharing} from '../standIns/browserSharing';

export const sharingPorts = () => ({
    sharing: createBrowserSharing(),
    clipboard: {copy: (text) => navigator.clipboard.writeText(text), paste: () => navigator.clipboard.readText()},
});
