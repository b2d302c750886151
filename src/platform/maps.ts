import type { ComponentType } from 'react';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Maps {
  /** Never shows a permission prompt. */
  hasLocationPermission(): Promise<boolean>;
  /** Asks for the permission if necessary, and resolves to null if it is denied. */
  requestPosition(): Promise<Coordinates | null>;
  /** A map that fills its parent and marks `center`. It takes no gestures. */
  MapView: ComponentType<{ center: Coordinates }>;
}
