import { type BarcodeType, CameraView, Camera as ExpoCamera } from 'expo-camera';
import type { ComponentType } from 'react';
import { Linking, StyleSheet } from 'react-native';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called for every frame that holds a code. */
  onRead: (code: string) => void;
}

export interface Camera {
  /** Asks the user, unless they have answered already. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}

const BARCODE_TYPES: BarcodeType[] = ['qr', 'datamatrix', 'code128', 'code39', 'ean13', 'ean8', 'upc_a', 'itf14'];

function DevicePreview({ isTorchOn, onRead }: CameraPreviewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      // On Android, data is a display text that can lack the GS1 separators.
      onBarcodeScanned={({ raw, data }) => onRead(raw ?? data)}
    />
  );
}

export const deviceCamera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  Preview: DevicePreview,
};
