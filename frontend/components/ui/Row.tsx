import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { spacing } from './theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  isWrapping?: boolean;
  isSpaced?: boolean;
}

/** A horizontal stack with vertically centred children. */
export function Row({ gap = 'sm', isWrapping, isSpaced, style, ...viewProps }: RowProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        { flexDirection: 'row', alignItems: 'center', gap: spacing[gap] },
        isWrapping && { flexWrap: 'wrap' },
        isSpaced && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}
