import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PrintShareButtons } from '@/components/files/print-share-buttons';
import { Card, Column, Row, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { formatLabelCode } from '@/lib/scan/label-code';
import { describeLabelFile, describeTravellerFile, type LabelSubject } from '@/services/labels';

import { QrCode } from './qr-code';

import { LabelSheet } from './label-sheet';

/** Shows a record's QR code, and prints or shares its label. A work order's label is its traveller. */
export function LabelCard(subject: LabelSubject & { id: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isTraveller = subject.type === 'work_order';
  const code = formatLabelCode(subject);
  return (
    <Card>
      <Row gap="md">
        <Touchable aria-label={t('scan.labels.enlarge')} onPress={() => setIsOpen(true)}>
          <LabelCode code={code} size={84} />
        </Touchable>
        <Column flex={1}>
          <Row wrap justify="space-between" gap="xs">
            <Text weight="bold">{t(isTraveller ? 'scan.labels.traveller' : 'scan.labels.title')}</Text>
            <Text variant="meta" color="textSecondary">
              {t(isTraveller ? 'scan.labels.travellerSize' : 'scan.labels.size')}
            </Text>
          </Row>
          <PrintShareButtons file={isTraveller ? describeTravellerFile(subject) : describeLabelFile(subject)} />
        </Column>
      </Row>
      {isOpen && (
        <LabelSheet {...subject} onClose={() => setIsOpen(false)}>
          <Column align="center">
            <LabelCode code={code} size={180} />
          </Column>
        </LabelSheet>
      )}
    </Card>
  );
}

function LabelCode({ code, size }: { code: string; size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.paper, { backgroundColor: colors.labelPaper }]}>
      <QrCode content={code} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({ paper: { padding: spacing.xs + 2, borderRadius: radii.badge / 2 } });
