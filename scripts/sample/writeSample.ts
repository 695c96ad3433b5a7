import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSample } from './buildSample';

writeFileSync(path.resolve(__dirname, '../../assets/samples/site-a-network.vsdx'), buildSample());
