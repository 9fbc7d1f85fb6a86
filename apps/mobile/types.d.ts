/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

// The package types only its index, which would bring its four other shapes along.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
