import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {EmergencyType, KnownSetup, Mode} from '../models/enums';
import type {GuideId} from '../models/guide';

export type TabRoutes = {
  Home: undefined;
  Log: undefined;
  Guides: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Capture: {mode: Mode};
  Result: {analysisId: string};
  Checks: {setup: KnownSetup};
  Emergency: {type: EmergencyType} | undefined;
  Entry: {entryId: string};
  /** Edits the analysis's entry, or makes one if it has none. */
  EntryForm: {analysisId: string};
  Photos: {photoUris: string[]; index: number};
  Compare: {entryIds: [string, string]};
  CompareWith: {entryId: string};
  WhatWorked: undefined;
  Article: {guideId: GuideId};
  Settings: undefined;
  Privacy: undefined;
  Licenses: undefined;
  DeleteAll: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
