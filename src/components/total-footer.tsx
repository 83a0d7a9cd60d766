import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FooterFigure } from './screen';
import { Column, Row } from './ui';

/** A document's total with its next step, which moves below a total that leaves it too little width. */
export function TotalFooter({ label, value, children }: { label: string; value: string; children?: ReactNode }) {
  return (
    <Row wrap>
      <FooterFigure label={label} value={value} />
      <Column style={styles.action}>{children}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: 170 },
});
