import {formatBytes} from 'core/numbers';
import {Card, ProgressBar, Row, Text} from 'app/components';

export function UsageCard({used, kept, limit}) {
    const limited = limit < Infinity;
    const over = kept > limit;
    const note = over
        ? 'Scenes that are unsent or kept offline take more than the limit. They are never removed.'
        : `${formatBytes(kept)} of it is unsent or kept offline, and is never removed.`;
    return (
        <Card>
            <Row spread wrap>
                <Text variant="title">{`${formatBytes(used)} used`}</Text>
                <Text tone="textMuted">{limited ? `of ${formatBytes(limit)}` : 'No limit'}</Text>
            </Row>
            {limited && <ProgressBar label="Cache in use" value={used / limit} tone={over ? 'warning' : 'accent'} />}
            <Text variant="label" weight={400} tone={over ? 'warning' : 'textMuted'}>
                {kept > 0 ? note : 'All of it is also on the server.'}
            </Text>
        </Card>
    );
}
