import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PrintShareButtons } from '@/components/files/print-share-buttons';
import { Column, IconButton, Row, SegmentedControl, Sheet, Text } from '@/components/ui';
import { useSite } from '@/hooks/use-session';
import type { LabelLayout } from '@/services/generated';
import { describeLabelFile, type LabelSubject } from '@/services/labels';

const LAYOUTS = ['single', 'sheet'] as const;
const LABELS_PER_SHEET = 36;

interface LabelSheetProps extends LabelSubject {
  onClose: () => void;
  children?: ReactNode;
}

/** Prints the labels of one record or, without an id, of all records of a type at the site. */
export function LabelSheet({ onClose, children, ...subject }: LabelSheetProps) {
  const { t } = useTranslation();
  const site = useSite();
  const [layout, setLayout] = useState<LabelLayout>(subject.id ? 'single' : 'sheet');
  const [copies, setCopies] = useState(1);
  const changeLayout = (newLayout: LabelLayout) => {
    setLayout(newLayout);
    setCopies(subject.id && newLayout === 'sheet' ? LABELS_PER_SHEET : 1);
  };

  return (
    <Sheet title={subject.id ? subject.name : t('stock.printLabels')} onClose={onClose}>
      <Column gap="md">
        {children}
        <SegmentedControl
          options={LAYOUTS.map((value) => ({ value, label: t(`scan.labels.layouts.${value}`) }))}
          value={layout}
          onChange={changeLayout}
        />
        <Row justify="space-between">
          <IconButton
            isTonal
            icon="minus"
            label={t('scan.labels.fewer')}
            disabled={copies === 1}
            onPress={() => setCopies(copies - 1)}
          />
          <Text weight="semibold" isNumeric>
            {t(subject.id ? 'scan.labels.copies' : 'scan.labels.copiesOfEach', { count: copies })}
          </Text>
          <IconButton isTonal icon="plus" label={t('scan.labels.more')} onPress={() => setCopies(copies + 1)} />
        </Row>
        <PrintShareButtons
          file={describeLabelFile(subject, { layout, copies, site_id: subject.id ? undefined : site.id })}
        />
      </Column>
    </Sheet>
  );
}
