/** The colours offered first wherever users colour something. */
export const PAINTS = {
    Cream: '#FFF1DC',
    Pink: '#F7A1BC',
    Coral: '#F0704F',
    Amber: '#F6B234',
    Brown: '#B07D5B',
    Green: '#5FB883',
    Blue: '#4F9BE3',
    Teal: '#2FA79B',
    Violet: '#8B6FD6',
    Red: '#D6392F',
    Grey: '#8B949E',
    Ink: '#1B2226',
};

export const LIGHT_PAINTS = {Warm: '#FFE2B0', White: '#FFFFFF', Amber: '#FFA326', Red: '#FF3B30', Magenta: '#FF4FD8', Blue: '#3D7BFF', Green: '#3DFF8A'};
