import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { CloudProviderId } from '../../api/cloud/CloudProvider';
import type { IconComponent } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import type { Tone } from '../theme/colors';

const DropboxLogo: IconComponent = ({ size, color }) => (
  <MaterialDesignIcons name="dropbox" size={size + 2} color={color} />
);
const DriveLogo: IconComponent = ({ size, color }) => (
  <MaterialDesignIcons name="google-drive" size={size + 2} color={color} />
);

const PROVIDER_TILES: Record<CloudProviderId, { icon: IconComponent; tone: Tone }> = {
  dropbox: { icon: DropboxLogo, tone: 'blue' },
  gdrive: { icon: DriveLogo, tone: 'warning' },
};

export function ProviderTile({ provider }: { provider: CloudProviderId }): ReactElement {
  return <IconTile {...PROVIDER_TILES[provider]} />;
}
