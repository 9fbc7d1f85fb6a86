// react-native-maps has no web side, and merely importing it there stops the app.

export const hasMap = (): boolean => false;

export const PinMap = (): null => null;
