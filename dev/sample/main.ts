// Usage: tsx dev/sample/main.ts OUTPUT_DIRECTORY
import { writeSampleFiles } from './files';
import { getItem } from './lookup';

writeSampleFiles(getItem(process.argv, 2), new Date());
