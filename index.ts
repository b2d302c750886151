import { getApiUrl } from '@/config/environment';
import { nativeServices } from '@/platform/native/nativeServices';
import { nativeSpeechRecognizer } from '@/platform/native/nativeSpeechRecognizer';
import { registerApp } from '@/registerApp';

registerApp({ ...nativeServices, apiUrl: getApiUrl(), speechRecognizer: nativeSpeechRecognizer });
