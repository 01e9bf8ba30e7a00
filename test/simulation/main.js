import { parseArgs } from "node:util";
import { runSimulation } from "./runSimulation.js";

const MAX_PRINTED_VIOLATION_COUNT = 20;

const printCounts = (heading, countsByLabel) => {
    console.log(`\n${heading}`);
    for (const label of Object.keys(countsByLabel).sort()) {
        console.log(`${String(countsByLabel[label]).padStart(9)}  ${label}`);
    }
};

const { seed, sales } = parseArgs({
    options: {
        seed: { type: "string", default: "1" },
        sales: { type: "string", default: "100000" },
    },
}).values;
if (!/^[1-9]\d*$/.test(sales)) {
    throw new Error(`--sales must be a positive integer, got "${sales}"`);
}

console.log(`Simulating ${sales} sales under faults with seed ${seed}`);
const { confirmedCount, faultCounts, tradeCounts, violations } =
    await runSimulation({
        seed,
        saleCount: Number(sales),
    });
printCounts("Faults injected", faultCounts);
printCounts("Records on the server", tradeCounts);
for (const { kind, details } of violations.slice(
    0,
    MAX_PRINTED_VIOLATION_COUNT,
)) {
    console.log(`\nViolation "${kind}": ${JSON.stringify(details)}`);
}
console.log(
    `\nConfirmed sales: ${confirmedCount}. Violations: ${violations.length}. Duration: ${Math.round(process.uptime())} s.`,
);
process.exitCode = violations.length === 0 ? 0 : 1;
