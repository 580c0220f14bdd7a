import {formatBytes} from 'core/numbers';
import {Card, ProgressBar, Row, Text} from 'app/components';

function noteOn({used, kept, over}) {
    if (over) {
        return 'Scenes that are unsent or kept offline take more than the limit. They are never removed.';
    }
    if (kept > 0) {
        return `${formatBytes(kept)} of it is unsent or kept offline, and is never removed.`;
    }
    return used > 0 ? 'Everything on this device is also on the server.' : 'Scenes that you open or collect are stored on this device, so they work offline.';
}

export function UsageCard({used, kept, limit, children}) {
    const limited = limit < Infinity;
    const over = kept > limit;
    return (
        <Card>
            <Row spread wrap>
                <Text variant="title">{`${formatBytes(used)} used`}</Text>
                <Text tone="textMuted">{limited ? `of ${formatBytes(limit)}` : 'No limit'}</Text>
            </Row>
            {limited && <ProgressBar label="Cache in use" value={used / limit} tone={over ? 'warning' : 'accent'} />}
            <Text variant="label" weight={400} tone={over ? 'warning' : 'textMuted'}>
                {noteOn({used, kept, over})}
            </Text>
            {children}
        </Card>
    );
}
