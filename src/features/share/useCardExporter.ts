import { useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { createCardExporter, type CardExporter } from '../../runtime/share/cardExporter';

/** The exported files are deleted on unmount, when the user has returned from the receiving app. */
export function useCardExporter(): CardExporter {
  const { services } = useRuntime();
  const [exporter] = useState(() => createCardExporter(services));
  useEffect(() => () => void exporter.closeExporter(), [exporter]);
  return exporter;
}
