import type { AxiosInstance } from 'axios';
import type { DeviceServices } from '../services/device/deviceServices';

/** The extra argument of thunks, listeners and API endpoints. */
export interface StoreExtra {
  services: DeviceServices;
  httpClient: AxiosInstance;
}
