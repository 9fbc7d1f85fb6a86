import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise keep calling an outside address to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection = (onChange: (isOnline: boolean) => void): (() => void) =>
  NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
