import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { ArViewProps } from '../../../native/adapters/ar';
import { SimulatedSession } from './SimulatedSession';

const canvasStyle: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };
const legendStyle: CSSProperties = {
  position: 'absolute',
  top: 0,
  width: '100%',
  textAlign: 'center',
  font: '9px/12px Inter_500Medium, sans-serif',
  color: 'white',
};

export function SimulatorView({ ref, ...props }: ArViewProps): ReactElement {
  const [session, setSession] = useState<SimulatedSession | null>(null);
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });

  const [attachCanvas] = useState(() => (canvas: HTMLCanvasElement) => {
    const newSession = new SimulatedSession(canvas, () => propsRef.current);
    setSession(newSession);
    return () => newSession.dispose();
  });

  useImperativeHandle(session && ref, () => session!.handle, [session]);

  return (
    <>
      <canvas ref={attachCanvas} style={canvasStyle} aria-hidden />
      <div style={legendStyle} data-testid="simulator-help" aria-hidden>
        Simulator · WASD to walk · arrows to look
      </div>
    </>
  );
}
