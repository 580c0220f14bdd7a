import {makeStyles} from 'app/theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const TONES = {soft: 'accent', primary: 'onAccent'};

/** A round button that shows only an icon. `variant`: plain, floating (over a scene), muted, soft or primary. `active` makes it a switch. */
export function IconButton({icon, variant = 'plain', active, tone, filled, style, ...rest}) {
    const styles = useStyles();
    const asSwitch = active !== undefined && {role: 'switch', 'aria-checked': active};
    return (
        <Touchable style={[styles.button, styles[variant], active && styles.soft, style]} {...asSwitch} {...rest}>
            <Icon as={icon} size={variant === 'plain' ? 22 : 20} filled={filled} tone={tone ?? TONES[active ? 'soft' : variant] ?? 'text'} />
        </Touchable>
    );
}

const useStyles = makeStyles(({colors, radius, target}) => ({
    button: {width: target, height: target, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center'},
    floating: {backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border},
    muted: {backgroundColor: colors.surfaceAlt},
    soft: {backgroundColor: colors.accentSoft},
    primary: {backgroundColor: colors.accent},
}));
