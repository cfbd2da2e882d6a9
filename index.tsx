import '@expo/metro-runtime';

import { registerApp } from '@/screens/root/registerApp';
import { createDeviceServices } from '@/services/device/deviceServices';
import { openDeviceRepository } from '@/services/storage/deviceDatabase';

const services = { ...createDeviceServices(), openRepository: openDeviceRepository };

registerApp(services, require.context('./app'));
