import {useEffect, useEffectEvent, useState} from 'react';
import {getDroppedExports} from './exportSources';
import type {ExportSource} from './exportSources';

/**
 * Accepts files anywhere in the window, and returns true while one is dragged
 * over it. The browser's default action would display the file, passwords included.
 */
export function useFileDrop(
  onDrop: (sources: ExportSource[]) => void,
): boolean {
  const [isDragging, setIsDragging] = useState(false);

  const handleDrop = useEffectEvent((event: DragEvent) => {
    setIsDragging(false);
    if (event.dataTransfer?.types.includes('Files')) {
      event.preventDefault();
      void getDroppedExports(event.dataTransfer).then(onDrop);
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    const options = {signal: controller.signal};
    addEventListener(
      'dragover',
      event => {
        if (event.dataTransfer?.types.includes('Files')) {
          event.preventDefault();
          setIsDragging(true);
        }
      },
      options,
    );
    addEventListener(
      'dragleave',
      event => setIsDragging(current => current && !!event.relatedTarget),
      options,
    );
    addEventListener('drop', event => handleDrop(event), options);
    return () => controller.abort();
  }, []);

  return isDragging;
}
