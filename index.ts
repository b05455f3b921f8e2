import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';

registerApp(createDeviceServices(process.env.EXPO_PUBLIC_SEASON_API_URL));
