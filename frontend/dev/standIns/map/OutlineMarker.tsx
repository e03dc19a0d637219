import { useState, type ReactElement } from 'react';
import type { MapMarker } from '../../../native/adapters/map';
import { type MapCamera, projectToScreen, unprojectFromScreen } from './mercator';
import { usePointerDrag } from './usePointerDrag';

const NO_OFFSET = { x: 0, y: 0 };

export function OutlineMarker({ marker, camera }: { marker: MapMarker; camera: MapCamera }): ReactElement {
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const anchor = projectToScreen(marker.coordinates, camera);
  const position = { x: anchor.x + dragOffset.x, y: anchor.y + dragOffset.y };
  const dragHandlers = usePointerDrag({
    onMove: (delta) => setDragOffset((offset) => ({ x: offset.x + delta.x, y: offset.y + delta.y })),
    onTap: () => marker.onPress?.(),
    onDragEnd() {
      setDragOffset(NO_OFFSET);
      marker.onDragEnd?.(unprojectFromScreen(position, camera));
    },
  });
  return (
    <div
      {...(marker.onDragEnd && dragHandlers)}
      style={{
        position: 'absolute',
        left: position.x,
        top: position.y,
        width: 'max-content',
        transform: `translate(-50%, ${marker.isAbovePoint ? -100 : -50}%)`,
        touchAction: 'none',
      }}
    >
      {marker.content}
    </div>
  );
}
