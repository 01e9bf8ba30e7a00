import { createHash } from "node:crypto";

/** Deterministic random choices: the same `seed` gives the same sequence. */
export const createRandom = seed => {
    let drawCount = 0;
    const drawFraction = () =>
        createHash("md5")
            .update(`${seed} ${drawCount++}`)
            .digest()
            .readUInt32BE() /
        2 ** 32;
    const drawInteger = (min, max) =>
        min + Math.floor(drawFraction() * (max - min + 1));
    return {
        drawFraction,
        drawInteger,
        drawBoolean: probability => drawFraction() < probability,
        drawItem: items => items[drawInteger(0, items.length - 1)],
    };
};
