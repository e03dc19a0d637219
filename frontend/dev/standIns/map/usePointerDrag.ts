import { useRef, type DOMAttributes, type PointerEvent } from 'react';
import type { Point } from './mercator';

const TAP_TOLERANCE = 4;

interface DragCallbacks {
  /** Receives the movement since the previous call. */
  onMove: (delta: Point) => void;
  onDragEnd?: () => void;
  /** Receives the position within the element. */
  onTap: (point: Point) => void;
}

export function usePointerDrag({ onMove, onDragEnd, onTap }: DragCallbacks): DOMAttributes<Element> {
  const dragRef = useRef<(Point & { isDragging: boolean }) | null>(null);
  return {
    onPointerDown(event: PointerEvent) {
      event.currentTarget.setPointerCapture(event.pointerId);
      dragRef.current = { x: event.clientX, y: event.clientY, isDragging: false };
    },
    onPointerMove({ clientX, clientY }: PointerEvent) {
      const drag = dragRef.current;
      if (!drag) return;
      const delta = { x: clientX - drag.x, y: clientY - drag.y };
      if (!drag.isDragging && Math.hypot(delta.x, delta.y) < TAP_TOLERANCE) return;
      dragRef.current = { x: clientX, y: clientY, isDragging: true };
      onMove(delta);
    },
    onPointerUp({ clientX, clientY, currentTarget }: PointerEvent) {
      const drag = dragRef.current;
      dragRef.current = null;
      if (!drag) return;
      const { left, top } = currentTarget.getBoundingClientRect();
      if (drag.isDragging) onDragEnd?.();
      else onTap({ x: clientX - left, y: clientY - top });
    },
  };
}
