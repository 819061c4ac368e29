import { realDevice } from '@/device/real-device';
import { start } from '@/start';

start(realDevice());
