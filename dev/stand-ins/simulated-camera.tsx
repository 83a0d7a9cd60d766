import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { QrCode } from '@/components/scan/qr-code';
import type { Camera, CameraPreviewProps } from '@/platform/camera';

/** Store "denied" under this key to simulate a refused permission. */
export const CAMERA_PERMISSION_KEY = 'dev.camera-permission';
const FRAME_INTERVAL_MS = 200;

const useScene = create<{ code?: string }>(() => ({}));

/** Holds a code in front of the camera until its preview closes. It is a global, for the browser's console. */
const showCodeToCamera = (code?: string): void => useScene.setState({ code });
Object.assign(globalThis, { showCodeToCamera });

/** Reads the shown code in every frame, as a real camera does. */
function SimulatedPreview({ onRead }: CameraPreviewProps) {
  const { code } = useScene();
  const readFrame = useEffectEvent(() => code && onRead(code));
  useEffect(() => {
    const timer = setInterval(readFrame, FRAME_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      showCodeToCamera(undefined);
    };
  }, []);
  return (
    <View testID="camera-preview" style={styles.scene}>
      {code ? <QrCode content={code} size={150} /> : null}
    </View>
  );
}

const hasPermission = async () => (await AsyncStorage.getItem(CAMERA_PERMISSION_KEY)) !== 'denied';

export const simulatedCamera: Camera = {
  requestPermission: hasPermission,
  hasPermission,
  openSettings: () => AsyncStorage.removeItem(CAMERA_PERMISSION_KEY),
  Preview: SimulatedPreview,
};

const styles = StyleSheet.create({
  scene: { flex: 1, alignItems: 'center', justifyContent: 'center', maxHeight: 600 },
});
