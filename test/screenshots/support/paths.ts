import path from 'node:path';

import { BUILD_DIRECTORY } from '@/dev/launcher/paths';

export const SCREENSHOT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');
export const FULL_HEIGHT_SUFFIX = '.full.png';
