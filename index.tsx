import '@expo/metro-runtime';

import { registerApp } from '@/screens/root/registerApp';
import { createDeviceServices } from '@/services/device/deviceServices';

registerApp(createDeviceServices(), require.context('./app'));
