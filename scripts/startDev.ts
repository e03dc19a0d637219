import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';

const apiPort = Number(process.env.PORT ?? 4000);
const previewPort = apiPort + 1;
const metroPort = Number(process.env.METRO_PORT ?? 8081);
const networkAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal)?.address;

if (!existsSync('backend/node_modules')) {
  console.error('The server’s packages are missing. Run: npm ci --prefix backend');
  process.exit(1);
}

console.log(`
  Browser preview   http://localhost:${previewPort}
  Phone (Metro)     http://${networkAddress ?? 'localhost'}:${metroPort}
  API               http://localhost:${apiPort}/api/v1
  Back office       http://localhost:${apiPort}/admin
  Received mail     http://localhost:${apiPort}/dev/mailbox?to=<address>
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix backend' },
    { name: 'phone', command: `npm run --silent start --workspace frontend -- --port ${metroPort}` },
    { name: 'preview', command: `npm run --silent preview --workspace frontend -- --port ${previewPort}` },
  ],
  { killOthersOn: ['failure'], prefixColors: ['blue', 'green', 'yellow'] },
);

// Each process has already printed its own error.
result.catch(() => process.exit(1));
