import { Camera, CameraView, type BarcodeType } from 'expo-camera';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface ReaderProps {
  /** Called many times a second for as long as a code is in view. */
  onRead: (text: string) => void;
  onUnavailable: () => void;
}

export interface CodeCamera {
  isAllowed: () => Promise<boolean>;
  /** Shows the system's prompt, if it may still be shown. */
  ask: () => Promise<boolean>;
  /** The live picture, filling its parent. */
  Reader: ComponentType<ReaderProps>;
}

// Those that can hold 16 digits, which a product's EAN or UPC cannot. `itf14` reads ITF of any length.
const barcodeTypes: BarcodeType[] = [
  'qr',
  'code128',
  'code39',
  'code93',
  'codabar',
  'itf14',
  'pdf417',
  'datamatrix',
];

function Reader({ onRead, onUnavailable }: ReaderProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes }}
      // Codabar's start and stop letters are not part of what it says.
      onBarcodeScanned={({ type, data }) =>
        onRead(type === 'codabar' ? data.replace(/^[A-D]|[A-D]$/gi, '') : data)
      }
      onMountError={onUnavailable}
    />
  );
}

/** Null where codes are only typed. */
export const camera: CodeCamera | null = {
  isAllowed: async () => (await Camera.getCameraPermissionsAsync()).granted,
  ask: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Reader,
};
