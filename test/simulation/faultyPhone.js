import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { createMapStorage } from "../support/mapStorage.js";
import { startTillRuntime } from "../support/tillRuntime.js";
import { createFaultyTransport } from "./faultyTransport.js";

const WRITE_FAILURE_PROBABILITY = 0.01;
const MAX_CONSECUTIVE_WRITE_FAILURES = 6;
const KILL_PROBABILITY = 0.003;
const KILL_PROBABILITY_AFTER_WRITE_FAILURE = 0.1;
const MAX_CLOCK_SKEW_MS = 3 * 24 * 3_600_000;

/** What `runUntilKilled` resolves to if the app was killed first. */
export const KILLED = Symbol("killed");

const suspendForever = () => new Promise(() => {});

/**
 * A phone whose storage writes fail, whose clock is wrong, and whose app can be killed before or
 * after any write or request. Only its disk carries over to the next `launchApp()`.
 */
export const createFaultyPhone = (simulation, random, session) => {
    const disk = new Map();
    const sendRequest = createFaultyTransport(simulation, random);
    const drawFault = probability =>
        simulation.isInjectingFaults && random.drawBoolean(probability);
    let pendingWriteFailureCount = 0;

    const writeOrFail = async applyWrite => {
        if (drawFault(WRITE_FAILURE_PROBABILITY)) {
            pendingWriteFailureCount = random.drawInteger(
                1,
                MAX_CONSECUTIVE_WRITE_FAILURES,
            );
        }
        if (pendingWriteFailureCount > 0) {
            pendingWriteFailureCount -= 1;
            simulation.countFault("failed storage writes");
            throw new Error("Injected storage write failure");
        }
        applyWrite();
    };

    const drawClockSkewMs = () => {
        if (!drawFault(0.5)) {
            return 0;
        }
        simulation.countFault("skewed clocks");
        return random.drawInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS);
    };

    const launchApp = async () => {
        let isKilled = false;
        let notifyKilled;
        const killed = new Promise(resolve => {
            notifyKilled = () => resolve(KILLED);
        });
        const killApp = () => {
            isKilled = true;
            runtime.saleQueue.stop();
            notifyKilled();
        };

        // A killed app's pending calls never settle, so none of its error handling runs.
        const suspendIfKilled = async () => {
            const probability =
                pendingWriteFailureCount > 0
                    ? KILL_PROBABILITY_AFTER_WRITE_FAILURE
                    : KILL_PROBABILITY;
            if (!isKilled && drawFault(probability)) {
                simulation.countFault("till restarts");
                killApp();
            }
            if (isKilled) {
                await suspendForever();
            }
        };
        const makeKillable = runOperation => async argument => {
            await yieldToEventLoop();
            await suspendIfKilled();
            return runOperation(argument).finally(suspendIfKilled);
        };

        const clockSkewMs = drawClockSkewMs();
        const runtime = await startTillRuntime({
            asyncStorage: createMapStorage(disk, makeKillable(writeOrFail)),
            transport: makeKillable(sendRequest),
            getSession: () => session,
            readClock: () => Date.now() + clockSkewMs,
        });
        runtime.catalogue.setScope(session.user.id, session.branchId);
        return {
            ...runtime,
            killApp,
            runUntilKilled: task => Promise.race([killed, task()]),
        };
    };

    return { launchApp };
};
