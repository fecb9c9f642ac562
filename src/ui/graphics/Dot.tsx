import type { ReactNode } from 'react';
import { View } from 'react-native';

export interface DotProps {
  color: string;
  size?: number;
  isHollow?: boolean;
}

export function Dot({ color, size = 8, isHollow = false }: DotProps): ReactNode {
  const fill = isHollow ? { borderWidth: 1.5, borderColor: color } : { backgroundColor: color };
  return <View style={{ width: size, height: size, borderRadius: size / 2, ...fill }} />;
}
