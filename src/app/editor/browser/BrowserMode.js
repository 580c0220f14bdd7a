import {useState} from 'react';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {newPanel} from 'core/browser/panels';
import {Column, EmptyState, Screen, useBackButton, useTextRoom} from 'app/components';
import {useOnline} from 'app/store/useOnline';
import {useWebPage} from 'app/viewport/web/useWebPage';
import {WebPage} from 'app/viewport/web/WebPage';
import {useEditor} from '../hooks';
import {ImportStatus} from '../media/ImportStatus';
import {WORKS_OFFLINE, useImports} from '../media/useImports';
import {AddressBar} from './AddressBar';
import {BrowserBar, HistoryButtons, PageActions} from './BrowserBar';
import {FoundFiles} from './FoundFiles';
import {StartPage} from './StartPage';
import {usePageScan} from './usePageScan';
import {useRecentPages} from './useRecentPages';

// From this width, at the regular text size, every control fits beside the address.
const ONE_BAR_WIDTH = 640;

const OFFLINE = <EmptyState icon={WifiOff} title="Browser needs a connection" message={WORKS_OFFLINE} />;

export function BrowserMode() {
    const hasOneBar = useTextRoom() >= ONE_BAR_WIDTH;
    const editor = useEditor();
    const isOnline = useOnline();
    const imports = useImports();
    const [wantsList, setWantsList] = useState(false);
    const page = useWebPage();
    const scan = usePageScan(page, () => setWantsList(true));
    const recent = useRecentPages(page);
    const isListing = wantsList && isOnline;
    const closeList = () => setWantsList(false);
    useBackButton(page.canGoBack && isOnline ? page.back : editor.leaveMode);

    function go(url) {
        closeList();
        return scan.view.shouldLoad(url) && page.go(url);
    }

    function makeWebApp() {
        const {fields, placing} = newPanel(page);
        return editor.addObject(fields, placing) && editor.leaveMode();
    }

    const history = <HistoryButtons page={page} />;
    const actions = (
        <PageActions
            canUse={Boolean(isOnline && page.url && !page.failure)}
            fileCount={isOnline ? scan.files.length : 0}
            isListing={isListing}
            onToggleList={() => setWantsList(!wantsList)}
            onMakeWebApp={makeWebApp}
        />
    );
    const header = (
        <AddressBar
            page={page}
            autoFocus={isOnline && recent.pages.length === 0}
            onGo={go}
            onDone={editor.leaveMode}
            {...(hasOneBar && {before: history, after: actions})}
        />
    );
    return (
        <>
            <Screen header={header}>
                <Column grow gap={0}>
                    <WebPage page={page} cover={isOnline ? !page.url && <StartPage recent={recent} onGo={go} /> : OFFLINE} {...scan.view} />
                    {isListing && (
                        <FoundFiles isSearching={page.loading || scan.isChecking} aboveFooter={!hasOneBar} onClose={closeList} {...{scan, imports}} />
                    )}
                    <ImportStatus aboveFooter={!hasOneBar} />
                </Column>
            </Screen>
            {!hasOneBar && <BrowserBar {...{history, actions}} />}
        </>
    );
}

BrowserMode.coversScene = true;
