import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from './sensors';

export interface MapMarker extends Coordinates {
  id: string;
  /** The accessible name. */
  title: string;
  /** Up to three characters drawn inside the marker, such as a checkpoint's number. */
  label?: string;
  variant: 'pin' | 'upcoming' | 'next' | 'done' | 'skipped';
}

export interface MapLine {
  id: string;
  points: Coordinates[];
  variant: 'planned' | 'completed' | 'track';
}

/** The map fits its markers, lines and circle. A tap does not move it. */
export interface MapViewProps {
  accessibilityLabel: string;
  markers: MapMarker[];
  lines?: MapLine[];
  circle?: Coordinates & { radiusM: number };
  /** The center while there is nothing to fit. */
  defaultCenter?: Coordinates;
  onPress?(coordinates: Coordinates): void;
  style?: StyleProp<ViewStyle>;
}

export interface PdfViewProps {
  /** A local file from `FileStore`. */
  uri: string;
  onLoad(pageCount: number): void;
  onPageChange(pageNumber: number): void;
  onError(error: unknown): void;
  style?: StyleProp<ViewStyle>;
}

/** Mounted while the user picks. Values are `yyyy-MM-dd` for `date` and `HH:mm` for `time`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onDismiss(): void;
}
