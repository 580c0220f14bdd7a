import {StyleSheet} from 'react-native';

const TEXTS = ['Text', 'TextInput'];
const AXES = {width: ['left', 'right'], height: ['top', 'bottom']};

function styleOf({type, props}) {
    const scrolling = type === 'RCTScrollView' && {flexGrow: 1, flexDirection: props.horizontal ? 'row' : 'column'};
    return {...scrolling, ...StyleSheet.flatten(props.style)};
}

const mainAxisOf = ({flexDirection}) => (flexDirection?.startsWith('row') ? 'width' : 'height');
const otherAxis = (axis) => (axis === 'width' ? 'height' : 'width');
const wordsIn = (node) => (typeof node === 'string' ? node : (node.children ?? []).map(wordsIn).join(' '));

/** How Yoga sizes a view along an axis: 'given', by its content but 'bounded', or 'free' as in a scroll view. */
function sizingOf(style, parent, axis) {
    if (style[axis] !== undefined || style.aspectRatio) {
        return 'given';
    }
    if (style.position === 'absolute') {
        return style.inset !== undefined || AXES[axis].every((edge) => style[edge] !== undefined) ? 'given' : 'bounded';
    }
    const alongMain = mainAxisOf(parent.style) === axis;
    if (parent[axis] === 'free' || (alongMain && parent.scrolls)) {
        return 'free';
    }
    const fills = alongMain ? style.flex > 0 || style.flexGrow > 0 : (style.alignSelf ?? parent.style.alignItems ?? 'stretch') === 'stretch';
    return fills ? parent[axis] : 'bounded';
}

/** In a browser, a parent that is sized by its content simply fits a flexible child. */
function flexFault(style, parent) {
    const axis = mainAxisOf(parent.style);
    if (parent[axis] !== 'bounded' || parent.scrolls || style.position === 'absolute') {
        return null;
    }
    if (parent[otherAxis(axis)] === 'given') {
        return style.flex > 0 && `Yoga gives it no ${axis}`;
    }
    return (style.flex > 0 || style.flexGrow > 0) && `Yoga stretches its parent to the whole ${axis}`;
}

const PROP_TYPES = {
    string: ['accessibilityLabel', 'accessibilityHint', 'aria-label', 'placeholder'],
    boolean: ['aria-disabled', 'aria-busy', 'readOnly', 'disabled', 'busy', 'selected', 'expanded'],
};

/** Android casts each prop to its type, so `hint={isSo && 'Words'}` crashes there. */
function propFaults(props) {
    const given = {...props, ...props.accessibilityState};
    const wrongOf = ([type, names]) =>
        names.filter((name) => (given[name] ?? null) !== null && typeof given[name] !== type).map((name) => `${name} is no ${type}`);
    return [...Object.entries(PROP_TYPES).flatMap(wrongOf), props.role === 'slider' && 'VoiceOver can’t adjust it'];
}

function faultsIn(node, parent) {
    if (typeof node === 'string') {
        return [`"${node}" is outside a Text, in ${parent.name}`];
    }
    const {type, props, children} = node;
    const style = styleOf(node);
    const name = props.accessibilityLabel ?? props['aria-label'] ?? parent.name;
    const view = {
        style,
        name,
        scrolls: type === 'RCTScrollView',
        width: sizingOf(style, parent, 'width'),
        height: sizingOf(style, parent, 'height'),
        // On Android, gesture-handler looks through any view that has no background.
        overScene: parent.overScene && (!style.backgroundColor || style.pointerEvents === 'box-none'),
    };
    const own = [...propFaults(props), flexFault(style, parent), view.overScene && props.onClick && 'Android gives its touches to the scene'];
    const inner = TEXTS.includes(type) || type.startsWith('RNSVG') ? [] : (children ?? []);
    const sceneAt = inner.findIndex((child) => child.children?.some((part) => part.props?.['aria-label'] === '3D view'));
    // The preset's scroll view leaves its content container unstyled.
    const styled = (child) => (view.scrolls ? {...child, props: {style: [{flexDirection: style.flexDirection}, props.contentContainerStyle]}} : child);
    return [
        ...own.filter(Boolean).map((fault) => `${name} "${wordsIn(node).trim().slice(0, 40)}": ${fault}`),
        ...inner.flatMap((child, index) => faultsIn(styled(child), sceneAt >= 0 && index > sceneAt ? {...view, overScene: true} : view)),
    ];
}

/** What a rendered tree holds that a browser forgives and a phone doesn't. */
export const nativeFaults = (tree) => faultsIn(tree, {style: {}, name: 'the app', width: 'given', height: 'given'});
