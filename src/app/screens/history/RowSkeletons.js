import {Column, Skeleton} from 'app/components';

export const RowSkeletons = () => (
    <Column role="progressbar" aria-label="Loading" gap={8}>
        {[0, 1, 2, 3].map((row) => (
            <Skeleton key={row} height={72} radius="card" />
        ))}
    </Column>
);
