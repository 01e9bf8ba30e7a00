import { isDeepStrictEqual } from "node:util";
import sql from "sql-template-tag";
import { calculateShiftSummary } from "../shifts/summary.js";
import { INVARIANTS } from "./invariants.js";

const findShiftBreaches = async tx => {
    const breaches = [];
    for (const shift of await tx.queryRows(
        sql`select * from shifts where status = 'closed'`,
    )) {
        const expected = await calculateShiftSummary(tx, shift);
        if (
            !isDeepStrictEqual(shift.summary, expected) ||
            shift.expectedCash !== expected.expectedCash
        ) {
            breaches.push({
                invariant: "a closed shift's figures can be rebuilt",
                record: { shiftId: shift.id, stored: shift.summary, expected },
            });
        }
    }
    return breaches;
};

/** Lists `{invariant, record}` for every breach. It reads one snapshot, so the shop can keep trading. */
export const findBreaches = db =>
    db.runTransaction(async tx => {
        await tx.execute(
            sql`set transaction isolation level repeatable read, read only`,
        );
        const breachesByInvariant = [await findShiftBreaches(tx)];
        for (const [invariant, query] of Object.entries(INVARIANTS)) {
            breachesByInvariant.push(
                (await tx.queryRows(query)).map(record => ({
                    invariant,
                    record,
                })),
            );
        }
        return breachesByInvariant.flat();
    });
