import { useEffect, useState } from 'react';
import { useServices } from '../services';

export function useIsOnline(): boolean {
  const { watchConnection } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => watchConnection(setIsOnline), [watchConnection]);
  return isOnline;
}
