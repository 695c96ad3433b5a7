import type { ReactElement } from 'react';
import { Icon as PaperIcon } from 'react-native-paper';
import type { CloudProviderId } from '../../api/cloud/CloudProvider';
import type { IconComponent } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import type { Tone } from '../theme/colors';

const DropboxLogo: IconComponent = ({ size, color }) => <PaperIcon source="dropbox" size={size + 2} color={color} />;
const DriveLogo: IconComponent = ({ size, color }) => <PaperIcon source="google-drive" size={size + 2} color={color} />;

const PROVIDER_TILES: Record<CloudProviderId, { icon: IconComponent; tone: Tone }> = {
  dropbox: { icon: DropboxLogo, tone: 'blue' },
  gdrive: { icon: DriveLogo, tone: 'warning' },
};

export function ProviderTile({ provider }: { provider: CloudProviderId }): ReactElement {
  return <IconTile {...PROVIDER_TILES[provider]} />;
}
