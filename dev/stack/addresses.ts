import { networkInterfaces } from 'node:os';

import { getLocalUrl, type Ports } from './stack';

/** A label and its value in the summary that is printed after startup. */
export type SummaryRow = [string, string];

export function getAppAddresses(ports: Ports): SummaryRow[] {
  const lanRows = Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }): SummaryRow => [
      'API from a phone',
      `http://${address}:${ports.api}`,
    ]);
  return [
    ['App preview', getLocalUrl(ports.preview)],
    ['Metro', `${getLocalUrl(ports.metro)} (npm run android, npm run ios)`],
    ['API', getLocalUrl(ports.api)],
    ...lanRows,
  ];
}

export function printSummary(rows: SummaryRow[]) {
  const labelWidth = Math.max(...rows.map(([label]) => label.length));
  const lines = rows.map(
    ([label, value]) => `  ${label.padEnd(labelWidth)}  ${value}`,
  );
  console.log(
    `\nTamarack is running. Ctrl-C stops it.\n\n${lines.join('\n')}\n`,
  );
}
