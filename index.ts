import { getApiUrl } from '@/config/environment';
import { nativeServices } from '@/platform/native/nativeServices';
import { registerApp } from '@/registerApp';

registerApp({ ...nativeServices, apiUrl: getApiUrl() });
