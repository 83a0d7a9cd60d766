import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/freshness-notices';
import { CodeInput } from '@/components/scan/code-input';
import { ScanFeedback } from '@/components/scan/scan-sheet';
import {
  CameraDeniedMessage,
  CameraFeed,
  Reticle,
  TorchButton,
  useCameraPermission,
} from '@/components/scan/viewfinder';
import { Column, Row, Sheet, Text } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/metrics';
import { useScan } from '@/hooks/use-scan';
import { useTheme } from '@/hooks/use-theme';
import { useIsOnline } from '@/stores/connection';

import { ResultCard, UnmatchedCard } from './result-card';
import { useOpenRecord } from './use-open-record';

/** The phone holds only the codes of these, so offline their card offers the postings instead. */
const TYPES_WITHOUT_DETAIL = ['item', 'lot'];

export function ScanScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isGranted = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const openRecord = useOpenRecord();
  const scan = useScan({
    onScan: (record) => {
      if (isFocused && (isOnline || !TYPES_WITHOUT_DETAIL.includes(record.type))) openRecord(record);
    },
  });
  const { state } = scan;
  const isBusy = state.status === 'resolving';
  const readCode = (code: string) => !isBusy && state.status !== 'choosing' && scan.submit(code);

  return (
    <Column gap="none" flex={1} style={{ backgroundColor: colors.viewfinder, paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" />}
      {isGranted && <CameraFeed isActive={isFocused} isTorchOn={isTorchOn} onRead={readCode} />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Row justify="center" style={styles.topBar}>
          <Text
            role="heading"
            variant="title"
            color="onHeader"
            style={[styles.chip, { backgroundColor: colors.scrim }]}
          >
            {t('scan.title')}
          </Text>
          <Row style={styles.torch}>{isGranted && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}</Row>
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" bounces={false} contentContainerStyle={styles.content}>
          <OfflineBanner updatedAt={0} />
          <Pressable accessible={false} tabIndex={-1} onPress={() => Keyboard.dismiss()} style={styles.target}>
            {isGranted && <Reticle maxSize={264} />}
            {isGranted && state.status === 'idle' && (
              <Text
                variant="meta"
                color="onHeader"
                align="center"
                style={[styles.chip, { backgroundColor: colors.scrim }]}
              >
                {t('scan.hint')}
              </Text>
            )}
            {isGranted === false && <CameraDeniedMessage />}
          </Pressable>
          <CodeInput
            isOverCamera
            isListening={isFocused && state.status !== 'choosing'}
            isBusy={isBusy}
            onSubmit={scan.submit}
          />
          {state.status === 'accepted' && state.record && <ResultCard record={state.record} />}
          {'message' in state && <UnmatchedCard {...state} isQueued={state.status === 'queued'} />}
        </ScrollView>
      </KeyboardAvoidingView>
      {state.status === 'choosing' && (
        <Sheet title={state.scan.code} onClose={scan.reset}>
          <ScanFeedback scan={scan} />
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: { minHeight: sizes.shopFloorTouch },
  torch: { position: 'absolute', right: spacing.lg },
  chip: { borderRadius: radii.notice, overflow: 'hidden', paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: 10 },
  target: { flex: 1, minHeight: 150, alignItems: 'center', justifyContent: 'center' },
});
