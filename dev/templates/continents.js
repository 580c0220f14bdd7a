// Rough coastlines, as pairs of longitude and latitude.
const OUTLINES = {
    northAmerica:
        '-166,68 -140,70 -110,68 -95,70 -94,59 -82,53 -77,62 -65,59 -56,52 -70,43 -76,35 -81,31 -80,25 -85,30 -96,28 -96,19 -87,21 -83,11 -77,8 -85,9 -93,15 -105,19 -116,31 -124,40 -124,49 -138,59 -150,60 -162,56',
    southAmerica: '-77,8 -71,12 -52,5 -48,-1 -35,-6 -40,-21 -48,-26 -57,-37 -65,-42 -68,-55 -75,-50 -71,-30 -70,-18 -76,-14 -81,-4',
    greenland: '-68,78 -35,83 -19,78 -23,70 -40,65 -44,60 -52,65 -56,74',
    africa: '-6,36 10,37 12,33 20,31 32,31 43,12 51,12 47,4 39,-5 41,-15 35,-23 28,-33 19,-35 12,-18 13,-9 9,0 8,5 -8,4 -17,13 -16,23',
    madagascar: '49,-12 50,-16 47,-25 44,-24 44,-17',
    eurasia:
        '-9,37 -9,43 -1,44 -4,48 8,54 21,55 28,60 22,61 23,66 17,61 14,56 10,59 5,59 14,68 26,71 42,67 70,71 105,77 135,72 179,68 178,63 163,60 157,51 155,60 138,56 140,48 129,41 128,35 119,39 122,30 116,23 106,20 109,12 104,9 100,13 104,1 98,9 97,17 90,22 80,15 78,8 72,21 66,25 50,30 52,24 59,22 53,16 44,13 34,29 36,37 27,37 26,41 22,37 13,45 17,39 9,44 3,43 -2,37',
    britain: '-5,50 1,51 -2,57 -6,58 -3,54',
    japan: '130,32 140,35 144,44 141,45 138,38',
    sumatra: '95,5 104,-1 107,-6 115,-8 104,-7',
    borneo: '109,1 117,7 118,0 115,-4 110,-3',
    newGuinea: '131,-1 144,-4 150,-10 139,-8',
    australia: '114,-22 123,-17 131,-12 137,-12 140,-18 142,-11 153,-26 150,-37 141,-38 132,-32 116,-35',
};

const COASTS = Object.values(OUTLINES).map((outline) => outline.split(' ').map((pair) => pair.split(',').map(Number)));

/** A place is on land when a line due east from it crosses a coast an odd number of times. */
export const isLand = (longitude, latitude) =>
    COASTS.some((coast) => {
        const crossings = coast.filter(([x, y], index) => {
            const [nextX, nextY] = coast[(index + 1) % coast.length];
            return y > latitude !== nextY > latitude && longitude < x + ((nextX - x) * (latitude - y)) / (nextY - y);
        });
        return crossings.length % 2 === 1;
    });
