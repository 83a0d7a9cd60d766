import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getMeOptions } from '@/services/generated/@tanstack/react-query.gen';
import { useSessionStore } from '@/stores/session';

/** Keeps the session's role, sites and company current. */
export function ProfileRefresher(): null {
  const { data: me } = useQuery(getMeOptions());
  useEffect(() => {
    if (me) useSessionStore.setState({ me });
  }, [me]);
  return null;
}
