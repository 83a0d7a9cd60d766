import type { ReactNode } from 'react';

import { Column, Section } from './ui';

interface GroupedRowProps {
  /** The heading of this row's group, and of the previous row's, if there is one. */
  group: string;
  previousGroup: string | undefined;
  children: ReactNode;
}

/** A list row that carries its group's heading if it is the first of the group. */
export function GroupedRow({ group, previousGroup, children }: GroupedRowProps) {
  return (
    <Column>
      {group !== previousGroup && <Section title={group} />}
      {children}
    </Column>
  );
}
