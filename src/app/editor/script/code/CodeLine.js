import {Text} from 'app/components';

const TONES = {plain: 'text', comment: 'textMuted', string: 'axisY', constant: 'warning', keyword: 'axisZ', global: 'accent'};

/** One line of `highlight`, in colour. */
export function CodeLine({pieces, ...rest}) {
    return (
        <Text variant="code" {...rest}>
            {pieces.map(({text, kind}, index) => (
                <Text key={index} variant="code" tone={TONES[kind]}>
                    {text}
                </Text>
            ))}
        </Text>
    );
}
