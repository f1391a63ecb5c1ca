import 'expo-router/entry';

import { catchUp } from '@/data/launch';
import { runInBackground } from '@/data/platform/background';

runInBackground(catchUp);
