export function formatPercentage(fraction: number): string {
  return Number.isFinite(fraction) ? `${(fraction * 100).toFixed(1)}%` : '-';
}

/** Prints `rows` under `header` in aligned columns, followed by an empty line. */
export function printTable(header: string[], rows: (string | number)[][]): void {
  const table = [header, ...rows].map((row) => row.map(String));
  const widths = header.map((_, index) => Math.max(...table.map((row) => row[index]?.length ?? 0)));
  for (const row of table) {
    console.log(
      row
        .map((cell, index) => cell.padEnd(widths[index] ?? 0))
        .join('  ')
        .trimEnd(),
    );
  }
  console.log();
}

/** Returns the result of `operation` and its wall-clock duration in seconds. */
export async function timeOperation<Result>(
  operation: () => Promise<Result>,
): Promise<[Result, number]> {
  const startTime = performance.now();
  const result = await operation();
  return [result, (performance.now() - startTime) / 1000];
}
