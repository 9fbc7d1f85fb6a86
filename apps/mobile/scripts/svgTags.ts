// Stands in for react-native-svg, so that the app's own mascot renders as plain SVG under Node.
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Path = 'path';
export const Rect = 'rect';
