import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LicenseNotice } from '../../store/settings/licenses';
import type { UploadSource } from '../../store/upload/uploadJobs';
import type { ViewportPosition } from '../../utils/viewport/viewportPosition';

export type TabParamList = {
  Files: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `searchText` opens Find at its first match. */
  Viewer: { documentId: string; searchText?: string };
  Convert: { documentId: string; currentPageIndex: number };
  Annotator: { documentId: string; position?: ViewportPosition };
  Upload: { source: UploadSource };
  Uploads: undefined;
  ConvertSettings: undefined;
  Licenses: undefined;
  LicenseText: { notice: LicenseNotice };
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

export type RootNavigation = RootScreenProps<keyof RootStackParamList>['navigation'];
