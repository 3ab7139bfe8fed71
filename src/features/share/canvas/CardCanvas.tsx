'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useRef, type CSSProperties } from 'react';
import type { ExportEvent, ExportJob } from '../../../runtime/share/exportJob';
import type { Card } from './Card';
import { renderCard } from './renderCard';

interface CardCanvasProps {
  card: Card;
  /** Selects the regional forms of Han characters. */
  language: string;
  job: ExportJob | null;
  onPaint: () => void;
  onExportEvent: (jobId: number, event: ExportEvent) => Promise<void>;
  dom?: DOMProps;
}

const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
};

/**
 * Runs in a WebView with its own bundle, so this directory must not import React Native, i18next or
 * the store. Any change of props aborts the running job and starts `job` from its first frame.
 */
export default function CardCanvas({
  card,
  language,
  job,
  onPaint,
  onExportEvent,
}: CardCanvasProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    if (!canvasRef.current) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onEvent = (event: ExportEvent) => {
      if (job && !signal.aborted) void onExportEvent(job.id, event);
    };
    renderCard(canvasRef.current, { card, job, signal, onPaint, onEvent }).catch((error: unknown) =>
      onEvent({ type: 'failure', reason: 'failed', message: String(error) }),
    );
    return () => controller.abort();
  }, [card, job, onPaint, onExportEvent]);

  return <canvas ref={canvasRef} lang={language} style={CANVAS_STYLE} />;
}
