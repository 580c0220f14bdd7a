import Box from 'lucide-react-native/icons/box';
import Brush from 'lucide-react-native/icons/brush';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Circle from 'lucide-react-native/icons/circle';
import Cone from 'lucide-react-native/icons/cone';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Diamond from 'lucide-react-native/icons/diamond';
import Film from 'lucide-react-native/icons/film';
import Globe from 'lucide-react-native/icons/globe';
import Image from 'lucide-react-native/icons/image';
import ImagePlay from 'lucide-react-native/icons/image-play';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Package from 'lucide-react-native/icons/package';
import Pill from 'lucide-react-native/icons/pill';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Torus from 'lucide-react-native/icons/torus';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Type from 'lucide-react-native/icons/type';

export const SHAPE_ICONS = {cube: Box, sphere: Circle, cylinder: Cylinder, cone: Cone, capsule: Pill, ring: Torus, plane: Diamond, ramp: TriangleRight};

const KIND_ICONS = new Map(
    Object.entries({
        model: Package,
        image: Image,
        gif: ImagePlay,
        video: Film,
        text: Type,
        sketch: Brush,
        light: Lightbulb,
        webPanel: Globe,
        chart: ChartColumn,
    }),
);

export const iconOf = ({kind, shapeProps}) => (kind === 'shape' ? SHAPE_ICONS[shapeProps?.type] : KIND_ICONS.get(kind)) ?? SquareDashed;
