import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {usePalette} from '../stylesheets/theme';
import {CaptureScreen} from './capture/CaptureScreen';
import {ChecksScreen} from './checks/ChecksScreen';
import {CompareScreen} from './compare/CompareScreen';
import {EmergencyScreen} from './emergency/EmergencyScreen';
import {EntryScreen} from './entry/EntryScreen';
import {EntryFormScreen} from './entryform/EntryFormScreen';
import {ArticleScreen} from './guides/ArticleScreen';
import {GuidesScreen} from './guides/GuidesScreen';
import {HomeScreen} from './home/HomeScreen';
import {CompareWithScreen} from './log/CompareWithScreen';
import {LogScreen} from './log/LogScreen';
import {PhotosScreen} from './photos/PhotosScreen';
import {ResultScreen} from './result/ResultScreen';
import type {StackRoutes, TabRoutes} from './routes';
import {DeleteAllScreen} from './settings/DeleteAllScreen';
import {LicensesScreen} from './settings/LicensesScreen';
import {PrivacyScreen} from './settings/PrivacyScreen';
import {SettingsScreen} from './settings/SettingsScreen';
import {WhatWorkedScreen} from './statistics/WhatWorkedScreen';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

// Each screen draws the brand header itself, so that it is the same on both platforms.
const withoutHeader = {headerShown: false};

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={withoutHeader} tabBar={renderTabBar}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Guides" component={GuidesScreen} />
    </Tab.Navigator>
  );
}

export function Navigation(): ReactElement {
  const palette = usePalette();
  const colors = {...DefaultTheme.colors, background: palette.page};
  return (
    <NavigationContainer theme={{...DefaultTheme, colors}}>
      <Stack.Navigator screenOptions={withoutHeader}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="Checks" component={ChecksScreen} />
        <Stack.Screen name="Emergency" component={EmergencyScreen} />
        <Stack.Screen name="Entry" component={EntryScreen} />
        <Stack.Screen name="EntryForm" component={EntryFormScreen} />
        <Stack.Screen name="Photos" component={PhotosScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="CompareWith" component={CompareWithScreen} />
        <Stack.Screen name="WhatWorked" component={WhatWorkedScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="DeleteAll" component={DeleteAllScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
