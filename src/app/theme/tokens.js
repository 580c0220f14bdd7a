const light = {
    background: '#F7F5F0',
    surface: '#FFFFFF',
    surfaceAlt: '#EEEBE4',
    border: '#DEDAD0',
    outline: '#84898A',
    text: '#1B2226',
    textMuted: '#5A6366',
    accent: '#0B6E69',
    onAccent: '#FFFFFF',
    accentSoft: '#DDEFEB',
    warning: '#875600',
    danger: '#B92F2A',
    axisX: '#B92F2A',
    axisY: '#256B1B',
    axisZ: '#1F5FB4',
    scrim: '#1B222673',
};

const dark = {
    background: '#0B121B',
    surface: '#151E29',
    surfaceAlt: '#212D3B',
    border: '#2E3C4C',
    outline: '#718396',
    text: '#EDF2F5',
    textMuted: '#9DACBA',
    accent: '#4FD1C2',
    onAccent: '#04211E',
    accentSoft: '#143A3D',
    warning: '#F6C05A',
    danger: '#FF8F85',
    axisX: '#FF6B5E',
    axisY: '#7EDB6E',
    axisZ: '#5AAEFF',
    scrim: '#000000A6',
};

const constant = {highlight: '#F6B234', onHighlight: '#2B1D00', brand: '#0B6E69', white: '#FFFFFF', black: '#000000'};

// Each weight is a family of its own, as Android wants.
const families = {400: 'Inter-Regular', 500: 'Inter-Medium', 600: 'Inter-SemiBold', 700: 'Inter-Bold'};

const TYPE = {
    display: [28, 32, 700],
    title: [22, 28, 700],
    heading: [17, 24, 600],
    body: [15, 20, 400],
    button: [15, 20, 600],
    label: [13, 16, 500],
    caption: [12, 16, 500],
    code: [14, 22, 400, {fontFamily: 'RobotoMono-Regular'}],
    section: [12, 16, 600, {textTransform: 'uppercase', letterSpacing: 0.6}],
};

export function createTheme(scheme, textScale = 1) {
    const styleOf = ([size, line, weight, rest]) => ({
        fontSize: Math.round(size * textScale),
        lineHeight: Math.round(line * textScale),
        fontFamily: families[weight],
        ...rest,
    });
    return {
        scheme,
        textScale,
        colors: {...(scheme === 'dark' ? dark : light), ...constant},
        // For avatars and participants, under white text.
        people: ['#0B6E69', '#B4480F', '#1F66C1', '#B23A6F', '#6A45B8', '#4C6B12', '#8A5A00', '#46586B'],
        families,
        type: Object.fromEntries(Object.entries(TYPE).map(([name, values]) => [name, styleOf(values)])),
        radius: {value: 8, field: 12, card: 16, toolbar: 20, sheet: 24, pill: 999},
        target: 44,
    };
}
