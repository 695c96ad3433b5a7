import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { getAppIconQuery } from '../../store/settings/aboutQueries';
import { useServices } from '../hooks/useServices';

export function AppIcon({ size }: { size: number }): ReactElement {
  const { data: svg } = useQuery(getAppIconQuery(useServices().bundledAssets));
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {svg !== undefined && <SvgXml xml={svg} width={size} height={size} />}
    </View>
  );
}
