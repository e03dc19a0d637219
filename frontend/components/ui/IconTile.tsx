import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { tones, type Tone } from './theme';
import { useTheme } from './useTheme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 36 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[tones[tone].background];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.29,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={tones[tone].foreground} />
    </View>
  );
}
