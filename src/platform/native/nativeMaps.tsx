import Constants, { ExecutionEnvironment } from 'expo-constants';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';

import { useTheme } from '@/design/theme';

import type { Coordinates, Maps } from '../maps';

const SPAN_DEGREES = 0.03;
const MAX_POSITION_AGE_MS = 120_000;

// Google Maps crashes an Android build that has no key. Expo Go has a key of its own.
const canShowMap =
  Platform.OS === 'ios' ||
  Constants.expoConfig?.extra?.hasAndroidMapsKey === true ||
  Constants.executionEnvironment === ExecutionEnvironment.StoreClient;

function MapView({ center: { latitude, longitude } }: { center: Coordinates }) {
  const { scheme, colors } = useTheme();
  return (
    <NativeMapView
      liteMode
      pointerEvents="none"
      toolbarEnabled={false}
      userInterfaceStyle={scheme}
      region={{ latitude, longitude, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
      style={StyleSheet.absoluteFill}
    >
      <Marker coordinate={{ latitude, longitude }} pinColor={colors.primary} />
    </NativeMapView>
  );
}

async function requestPosition(): Promise<Coordinates | null> {
  if (!(await requestForegroundPermissionsAsync()).granted) return null;
  const position =
    (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
  return position.coords;
}

const hasLocationPermission = async () => (await getForegroundPermissionsAsync()).granted;

export const nativeMaps: Maps | undefined = canShowMap
  ? { hasLocationPermission, requestPosition, MapView }
  : undefined;
