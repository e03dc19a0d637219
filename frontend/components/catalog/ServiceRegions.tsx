import type { ReactElement } from 'react';
import type { ApiSchemas } from '../../types/apiOperations';
import { Badge, Row } from '../ui';

export function ServiceRegions({ regions }: { regions: ApiSchemas['Region'][] }): ReactElement {
  return (
    <Row isWrapping>
      {regions.map(({ adminName }, index) => (
        <Badge key={index} icon="location-outline" label={adminName} />
      ))}
    </Row>
  );
}
