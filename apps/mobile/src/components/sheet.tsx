import { lazy, Suspense, type ReactNode } from 'react';
import { useLayout } from '@/theme';
import { Dialog } from './dialog';
import type { PanelProps } from './sheet/panel-header';

// The sheet brings the gesture and animation libraries, so it loads on first use. If it cannot be
// fetched, the dialog shows the same content.
const Panel = lazy(() =>
  import('./sheet/drag-sheet').then(
    ({ DragSheet }) => ({ default: DragSheet }),
    () => ({ default: Dialog }),
  ),
);

/** A bottom sheet on a phone and a dialog on a wide window. For text fields, use `Dialog`. */
export function Sheet({ open, ...panel }: PanelProps & { open: boolean; children: ReactNode }) {
  const { wide } = useLayout();
  if (!open) return null;
  if (wide) return <Dialog {...panel} />;
  return (
    <Suspense>
      <Panel {...panel} />
    </Suspense>
  );
}
