import {useEffect, useState, useSyncExternalStore} from 'react';
import {isWebAddress, parseAddress} from 'core/browser/address';
import {typeByContent, typeByName} from 'core/browser/fileTypes';
import {createPageScan} from 'core/browser/pageScan';
import {SCAN_SCRIPT} from 'core/browser/scanScript';
import {unsupported} from 'core/media/refusals';
import {useToast} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';

/**
 * The files of a `page` from useWebPage. `view` holds the WebView's props for the scan. A web view can't show a model
 * or a download, so going to one lists it instead, and calls `onFile`.
 */
export function usePageScan(page, onFile) {
    const {webFiles} = usePorts();
    const toast = useToast();
    const [scan] = useState(() => createPageScan(webFiles));
    const [notModels] = useState(() => new Set());
    const {url, loading, failure} = page;
    const {ref} = page.view;

    // A page that comes back from the history, or changes its own address, doesn't run the script by itself.
    useEffect(() => {
        scan.showPage(failure ? undefined : url);
        if (!loading) {
            ref.current?.run(SCAN_SCRIPT);
        }
    }, [scan, ref, url, loading, failure]);
    useEffect(() => scan.close, [scan]);

    async function lookInto(address) {
        const {contentType} = await webFiles.peek(address);
        if (contentType && !contentType.startsWith('text/html')) {
            scan.add({url: address});
            onFile();
        } else {
            notModels.add(address);
            page.go(address);
        }
    }

    async function onDownload(address) {
        if (isWebAddress(address) && (await webFiles.peek(address).then(typeByContent))) {
            scan.add({url: address, isFile: true});
            onFile();
        } else {
            toast.error(unsupported('Only a public PNG, JPG, GIF, WebP or GLB can be taken from a page.'));
        }
    }

    function shouldLoad(address) {
        const mayBeModel = typeByName(parseAddress(address)) === 'glb' && !notModels.has(address);
        if (mayBeModel) {
            lookInto(address);
        }
        return !mayBeModel;
    }

    return {...useSyncExternalStore(scan.subscribe, scan.get), view: {script: SCAN_SCRIPT, onMessage: scan.hear, onDownload, shouldLoad}};
}
