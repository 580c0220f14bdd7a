import Svg, {Circle, G, Path} from 'react-native-svg';

const WAVE = 'M4 17C9 5 15 6 22 13S35 21 40 9';
const LEAF = 'M0 0C3-4 8-4 12 0C8 4 3 4 0 0Z';

const alongWave = (count) =>
    Array.from({length: count}, (_, index) => index / (count - 1)).map((share) => ({x: 3 + 38 * share, y: 13 - 6 * Math.sin(7.4 * share - 0.55)}));

const Line = ({color, width, opacity}) => <Path d={WAVE} fill="none" stroke={color} strokeWidth={width} strokeOpacity={opacity} strokeLinecap="round" />;

const Flower = ({transform}) => (
    <G transform={transform}>
        {[0, 72, 144, 216, 288].map((turn) => (
            <Path key={turn} d="M0-1.6C-5-5-3-9 0-9S5-5 0-1.6Z" transform={`rotate(${turn})`} />
        ))}
    </G>
);

const DRAWINGS = {
    taper: () => <Path d="M2 15C7 1 17 2 24 10S36 19 42 8C38 23 28 23 20 16S12 13 9 18A3.8 3.8 0 0 1 2 15Z" />,
    tube: (color) => <Line color={color} width={5.5} />,
    ribbon: () => <Path d="M1 19C5 1 17 -1 24 9S34 16 43 7C39 25 27 27 20 17S10 10 1 19Z" />,
    glow: (color) => (
        <>
            <Line color={color} width={8} opacity={0.3} />
            <Line color={color} width={2.4} />
        </>
    ),
    dots: () => alongWave(8).map(({x, y}) => <Circle key={x} cx={x} cy={y} r={2} />),
    blossom: () =>
        ['translate(9 11) scale(0.9)', 'translate(24 17) rotate(30) scale(0.8)', 'translate(37 9) scale(0.7)'].map((at) => <Flower key={at} transform={at} />),
    leaves: () => [2, 9, 16, 23, 30].map((x, index) => <Path key={x} d={LEAF} transform={`translate(${x} 13) rotate(${index % 2 ? 40 : -40}) scale(1.25)`} />),
    ink: () => <Path d="M2 19C8 3 16 5 23 12S36 21 42 7C36 23 28 21 21 14.5S9 6 2 19Z" />,
    marker: (color) => <Path d="M4 19L15 8L24 18L40 7" fill="none" stroke={color} strokeWidth={7} strokeLinejoin="bevel" />,
};

export function BrushPreview({brush, color}) {
    return (
        <Svg width={44} height={26} viewBox="0 0 44 26">
            <G fill={color}>{DRAWINGS[brush](color)}</G>
        </Svg>
    );
}
