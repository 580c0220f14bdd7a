export const ChartReadout = () => null;
