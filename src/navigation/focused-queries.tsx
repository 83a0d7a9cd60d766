import { useIsFocused } from '@react-navigation/native';
import { IsRestoringProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

/**
 * Unsubscribes the queries of a screen while another covers it, as `subscribed: false` on each would.
 * A write or a hub event then only marks them stale, and they refetch when the screen returns.
 */
export function FocusedQueries({ children }: { children: ReactNode }) {
  return <IsRestoringProvider value={!useIsFocused()}>{children}</IsRestoringProvider>;
}
