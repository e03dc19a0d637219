import type { ReactElement } from 'react';
import { IconTile, RemoteImage, useTheme } from '../ui';

export function CompanyLogo({ logoUrl, size = 48 }: { logoUrl: string | null; size?: number }): ReactElement {
  const { colors } = useTheme();
  if (logoUrl === null) return <IconTile icon="business" size={size} />;
  return (
    <RemoteImage
      url={logoUrl}
      contentFit="contain"
      style={{ width: size, height: size, borderRadius: size * 0.29, backgroundColor: colors.planBackground }}
    />
  );
}
