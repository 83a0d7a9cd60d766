import { useTranslation } from 'react-i18next';

import { Column, Row, Sheet, TextField } from '@/components/ui';
import type { TextFieldProps } from '@/components/ui/text-field';
import { type ScanHandlers, useScan } from '@/hooks/use-scan';

import { CODE_INPUT_PROPS, CodeInput } from './code-input';
import { ScanButton } from './scan-button';
import { ScanFeedback, type ScanOptions } from './scan-sheet';

/** A text field, such as a lot, whose value can also be scanned. Enter resolves its text like a scan. */
export function ScanField({ types, onScan, onUnmatched, ...field }: ScanHandlers & TextFieldProps) {
  const { t } = useTranslation();
  const handlers = { types, onScan, onUnmatched };
  const scan = useScan(handlers);
  const title = t('scan.scanField', { label: field.label.toLowerCase() });
  return (
    <>
      <TextField
        {...CODE_INPUT_PROPS}
        {...field}
        error={'message' in scan.state ? scan.state.message : field.error}
        onChange={(text) => {
          scan.reset();
          field.onChange(text);
        }}
        onSubmitEditing={(event) => scan.submit(event.nativeEvent.text)}
        accessory={<ScanButton title={title} {...handlers} />}
      />
      {scan.state.status === 'choosing' && (
        <Sheet title={title} onClose={scan.reset}>
          <ScanFeedback scan={scan} />
        </Sheet>
      )}
    </>
  );
}

/** A field that takes code after code from a keyboard or a wedge scanner, with a camera button beside it. */
export function ScanBar(options: ScanOptions) {
  const { t } = useTranslation();
  const scan = useScan(options);
  return (
    <Column>
      <Row>
        <Column flex={1}>
          <CodeInput label={t('scan.scanOrType')} isBusy={scan.state.status === 'resolving'} onSubmit={scan.submit} />
        </Column>
        <ScanButton isTonal size={52} {...options} />
      </Row>
      <ScanFeedback scan={scan} />
    </Column>
  );
}
