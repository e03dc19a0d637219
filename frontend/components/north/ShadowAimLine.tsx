import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../ui';

/** The vertical line that the user lays over a real shadow. Its parent is the camera view. */
export function ShadowAimLine(): ReactElement {
  const styles = useStyles();
  return <View style={styles.line} />;
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    position: 'absolute',
    top: '18%',
    bottom: 0,
    left: '50%',
    width: 6,
    marginLeft: -3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.overlay,
    backgroundColor: colors.sun,
    pointerEvents: 'none',
  },
}));
