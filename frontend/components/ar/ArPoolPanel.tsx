import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pool } from '../../../backend/src/rules/pool';
import { useArSession, useArState } from '../../contexts/ArSessionContext';
import { selectIsPoolOverlapping, setMode } from '../../stores/ar/arStore';
import { editLayout } from '../../stores/ar/layoutActions';
import { PoolPanel } from '../pool/PoolPanel';
import { Button } from '../ui';
import { ArPanel } from './ArPanel';

/** A slider reports many values; changes that follow each other within this time are one undo step. */
const UNDO_MERGE_MS = 400;

export function ArPoolPanel({ onSave }: { onSave: () => void }): ReactElement {
  const { t } = useTranslation();
  const { store } = useArSession();
  const pool = useArState((state) => state.pool);
  const placement = useArState((state) => state.placement);
  const footprintPolygon = useArState(({ shape }) => shape.footprintPolygon);
  const isOverlapping = useArState(selectIsPoolOverlapping);
  const lastChangeMsRef = useRef(0);

  function changePool(newPool: Pool | null): void {
    const isContinued = Date.now() - lastChangeMsRef.current < UNDO_MERGE_MS;
    lastChangeMsRef.current = Date.now();
    if (isContinued) store.setState({ pool: newPool });
    else editLayout(store, { pool: newPool });
  }

  return (
    <ArPanel
      title={t('ar.toolbar.pool')}
      headerAction={
        pool && (
          <Button
            label={t('ar.toolbar.save')}
            variant="plain"
            size="small"
            isDisabled={isOverlapping}
            onPress={onSave}
          />
        )
      }
      onClose={() => setMode(store, 'edit')}
    >
      <PoolPanel
        pool={pool}
        footprintPolygon={footprintPolygon}
        house={placement}
        onPoolChange={changePool}
      />
    </ArPanel>
  );
}
