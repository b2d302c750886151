// Runs the dev servers together. When one exits, or on Ctrl-C, the others are stopped.
import concurrently from 'concurrently';

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run -s dev:api', prefixColor: 'cyan' },
    { name: 'worker', command: 'npm run -s dev:worker', prefixColor: 'magenta' },
    { name: 'preview', command: 'npm run -s dev:preview', prefixColor: 'green' },
    // Expo prints its QR code and reads its keyboard shortcuts only when it has the terminal.
    { name: 'phone', command: 'npm run -s dev:phone', raw: true },
  ],
  { prefix: 'name', killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

result.catch(() => {
  process.exitCode = 1;
});
