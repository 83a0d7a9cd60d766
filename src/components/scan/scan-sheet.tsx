import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Notice, Sheet, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/metrics';
import { isRefusal, type ScanHandlers, useScan } from '@/hooks/use-scan';
import { useTheme } from '@/hooks/use-theme';
import { joinParts } from '@/lib/format';

import { CodeInput } from './code-input';
import { describeRecord, MatchRows } from './match-row';
import { CameraDeniedMessage, CameraFeed, Reticle, TorchButton, useCameraPermission } from './viewfinder';

export interface ScanOptions extends ScanHandlers {
  /** Says what to scan. The default is "Scan". */
  title?: string;
  /** Keeps the camera open after an accepted code, to scan line after line. */
  isContinuous?: boolean;
}

/** A sheet with the camera and a field for typed codes, open for as long as it is mounted. */
export function ScanSheet({
  title,
  isContinuous,
  types,
  onScan,
  onUnmatched,
  onClose,
}: ScanOptions & { onClose: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isGranted = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const closeUnlessRefused = (refusal: string | void) => {
    if (!isRefusal(refusal) && !isContinuous) onClose();
    return refusal;
  };
  const scan = useScan({
    types,
    onScan: (record) => closeUnlessRefused(onScan(record)),
    onUnmatched: onUnmatched && ((parsed) => closeUnlessRefused(onUnmatched(parsed))),
  });
  const isBusy = scan.state.status === 'resolving';

  return (
    <Sheet title={title ?? t('scan.title')} onClose={onClose}>
      {scan.state.status !== 'choosing' && (
        <Column justify="center" style={[styles.camera, { backgroundColor: colors.viewfinder }]}>
          {isGranted === false && <CameraDeniedMessage />}
          {isGranted && (
            <>
              <CameraFeed
                isActive
                isTorchOn={isTorchOn}
                onRead={(code) => (isContinuous || !isBusy) && scan.submit(code)}
              />
              <Reticle maxSize={190} />
              <View style={styles.torch}>
                <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
              </View>
            </>
          )}
        </Column>
      )}
      <ScanFeedback scan={scan} />
      <CodeInput isBusy={isBusy} onSubmit={scan.submit} />
    </Sheet>
  );
}

/** Shows the outcome of the last scan, or the records to choose from. */
export function ScanFeedback({ scan: { state, choose } }: { scan: ReturnType<typeof useScan> }) {
  const { t } = useTranslation();
  if ('message' in state) return <Notice tone={state.status === 'queued' ? 'amber' : 'red'} message={state.message} />;
  if (state.status === 'accepted' && state.record) {
    const { title, detail } = describeRecord(state.record);
    return <Notice tone="green" message={joinParts(title, detail)} />;
  }
  if (state.status !== 'choosing') return null;
  return (
    <>
      <Text color="textSecondary">{t('scan.severalMatches', { count: state.records.length })}</Text>
      <MatchRows records={state.records} onChoose={choose} />
    </>
  );
}

const styles = StyleSheet.create({
  camera: { minHeight: 230, borderRadius: radii.card, overflow: 'hidden' },
  torch: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
