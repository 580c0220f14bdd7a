import {useTheme} from 'app/theme';
import {Column} from './Stack';
import {Text} from './Text';

/** A person's initial, on a colour that their name chooses unless one is given. */
export function Avatar({name, size = 36, color}) {
    const {people} = useTheme();
    const letters = Array.from(name);
    const backgroundColor = color ?? people[letters.reduce((sum, letter) => sum + letter.codePointAt(0), 0) % people.length];
    return (
        <Column center aria-hidden style={{width: size, height: size, borderRadius: size / 2, backgroundColor}}>
            <Text tone="white" weight={600} allowFontScaling={false} style={{fontSize: size * 0.44, lineHeight: size * 0.6}}>
                {letters[0]?.toUpperCase()}
            </Text>
        </Column>
    );
}
