import sql from "sql-template-tag";
import { insertRow } from "../database/inserts.js";
import {
    assertShiftOpen,
    assertShiftOwnerOrSupervisor,
    getShiftRow,
    lockShift,
} from "./shifts.js";

export const getCashMovement = async (db, user, movementId) => {
    const movement = await db.queryRow(
        sql`select * from cash_movements where id = ${movementId}`,
    );
    await getShiftRow(db, user, movement.shiftId);
    return movement;
};

export const createCashMovement = async (
    tx,
    user,
    movement,
    { parentId: shiftId },
) => {
    const shift = await lockShift(tx, user, shiftId);
    assertShiftOwnerOrSupervisor(user, shift);
    assertShiftOpen(shift);
    await insertRow(tx, "cash_movements", {
        ...movement,
        shiftId,
        userId: user.id,
        createdAt: tx.now,
    });
    tx.queueSignal({
        topic: "shifts",
        orgId: user.orgId,
        branchId: shift.branchId,
    });
};
