import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Button, Column, Icon, Text, Touchable } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { usePlatform } from '@/platform/services';

/** A code is read again only after it has been out of view for this long. */
const REREAD_DELAY_MS = 1_500;
const RETICLE_PATH =
  'M2 22V12A10 10 0 0 1 12 2h10M78 2h10a10 10 0 0 1 10 10v10M98 78v10a10 10 0 0 1-10 10H78M22 98H12A10 10 0 0 1 2 88V78';

/** Returns whether the camera may be used: undefined until it is known. It checks again on return from the settings. */
export function useCameraPermission(): boolean | undefined {
  const { camera } = usePlatform();
  const [isGranted, setIsGranted] = useState<boolean>();
  useEffect(() => {
    const applyAnswer = (answer: Promise<boolean>) => void answer.then(setIsGranted, () => setIsGranted(false));
    applyAnswer(camera.requestPermission());
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') applyAnswer(camera.hasPermission());
    });
    return () => subscription.remove();
  }, [camera]);
  return isGranted;
}

interface CameraFeedProps {
  /** The camera is released while this is false. */
  isActive: boolean;
  isTorchOn: boolean;
  onRead: (code: string) => void;
}

/** Fills its parent with the camera's picture, and reports each code once for as long as it stays in view. */
export function CameraFeed({ isActive, isTorchOn, onRead }: CameraFeedProps) {
  const { Preview } = usePlatform().camera;
  const lastSeenTimes = useRef(new Map<string, number>());

  // The label that opened a record is often still in view when the user comes back.
  useEffect(() => {
    const [lastCode] = [...lastSeenTimes.current.keys()].slice(-1);
    lastSeenTimes.current = new Map(lastCode ? [[lastCode, Date.now()]] : []);
  }, [isActive]);

  const readFrame = (code: string) => {
    const isNew = Date.now() - (lastSeenTimes.current.get(code) ?? 0) > REREAD_DELAY_MS;
    lastSeenTimes.current.delete(code);
    lastSeenTimes.current.set(code, Date.now());
    if (isNew) onRead(code);
  };
  return (
    <View style={StyleSheet.absoluteFill}>{isActive && <Preview isTorchOn={isTorchOn} onRead={readFrame} />}</View>
  );
}

export function Reticle({ maxSize }: { maxSize: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.reticle, { maxHeight: maxSize }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path d={RETICLE_PATH} fill="none" stroke={colors.liveIndicator} strokeWidth={2.2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

export function TorchButton({ isOn, onChange }: { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={t('scan.torch')}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.torch, { backgroundColor: isOn ? colors.liveIndicator : colors.labelPaper }]}
    >
      <Icon name="flashlight" size={24} color="labelInk" />
    </Touchable>
  );
}

/** Stands in the camera's place, on the dark background of the viewfinder. */
export function CameraDeniedMessage() {
  const { t } = useTranslation();
  const { camera } = usePlatform();
  return (
    <Column align="center" padding="lg">
      <Icon name="camera-off" size={40} color="onHeaderSecondary" />
      <Text variant="title" color="onHeader" align="center">
        {t('scan.deniedTitle')}
      </Text>
      <Text color="onHeaderSecondary" align="center" style={styles.deniedMessage}>
        {t('scan.deniedMessage')}
      </Text>
      <View style={styles.settingsButton}>
        <Button variant="tonal" icon="cog" label={t('scan.openSettings')} onPress={() => void camera.openSettings()} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  reticle: { flex: 1, minHeight: 120, alignSelf: 'stretch', marginVertical: spacing.md, pointerEvents: 'none' },
  torch: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  settingsButton: { minWidth: 200 },
  deniedMessage: { paddingBottom: spacing.sm },
});
