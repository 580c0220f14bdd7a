import {formatBytes} from 'core/numbers';
import {Column, ProgressBar, Row, Text} from 'app/components';

const NEARLY_FULL = 0.9;

/** How much of a quota is used. */
export function Meter({label, used, quota}) {
    return (
        <Column gap={8}>
            <Row spread wrap gap={4}>
                <Text weight={500}>{label}</Text>
                <Text tone="textMuted">{`${formatBytes(used)} of ${formatBytes(quota)}`}</Text>
            </Row>
            <ProgressBar label={label} value={used / quota} tone={used / quota > NEARLY_FULL ? 'warning' : 'accent'} />
        </Column>
    );
}
