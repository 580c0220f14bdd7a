import {ToggleRow} from 'app/components';
import {cacheLimitOf} from 'app/store/cacheLimit';
import {useSettings} from 'app/store/settings';

export function CacheSwitch(props) {
    const settings = useSettings();
    return (
        <ToggleRow label="Limit cache size" value={cacheLimitOf(settings) < Infinity} onChange={(cacheLimitOn) => settings.update({cacheLimitOn})} {...props} />
    );
}
