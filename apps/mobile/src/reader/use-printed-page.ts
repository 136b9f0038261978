import { useEffect } from 'react';
import { tellViewer } from '@/services/viewer/viewer';
import { useReading } from './reading';

/** Shows a reflowed book as printed, at the same spot, for as long as the caller is mounted. */
export function usePrintedPage(): void {
  const { showing } = useReading();
  useEffect(() => {
    tellViewer('showPrinted', true);
    return () => tellViewer('showPrinted', false);
  }, [showing]);
}
