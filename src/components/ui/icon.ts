import type { ComponentType } from 'react';

/** Import each icon from `lucide-react-native/icons/NAME`, so that the set is not bundled. */
export type Icon = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;
