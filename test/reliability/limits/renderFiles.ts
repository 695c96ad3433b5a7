// The child process of limits.test.ts. It renders the files that its arguments name, and prints a JSON line for each.
import path from 'node:path';
import { createNodeEnvironment } from '../../../scripts/engine/createNodeEnvironment';
import { renderFile } from '../../../scripts/engine/renderFile';

async function renderFiles(filePaths: string[]) {
  const environment = createNodeEnvironment();
  for (const filePath of filePaths) {
    const startUsage = process.cpuUsage();
    const { parseStatus, parseError, warnings } = await renderFile(filePath, path.dirname(filePath), environment);
    const { user, system } = process.cpuUsage(startUsage);
    const usage = { cpuTimeMs: (user + system) / 1000, peakMegabytes: process.resourceUsage().maxRSS / 1024 };
    process.stdout.write(`${JSON.stringify({ parseStatus, parseError, warnings, ...usage })}\n`);
  }
}

renderFiles(process.argv.slice(2));
