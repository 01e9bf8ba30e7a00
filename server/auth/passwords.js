import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import fastq from "fastq";

// OWASP's 32 MiB setting. glibc returns a block this large to the system, but keeps 16 MiB per thread.
const SCRYPT_COST = { N: 2 ** 15, r: 8, p: 3 };
const MAX_MEMORY_BYTES = 64 * 1024 * 1024;
const MAX_CONCURRENT_HASHES = 2;
const KEY_BYTES = 32;
const SALT_BYTES = 16;

const hashQueue = fastq.promise(
    ({ password, salt, cost }) =>
        promisify(scrypt)(password.normalize("NFKC"), salt, KEY_BYTES, {
            maxmem: MAX_MEMORY_BYTES,
            ...cost,
        }),
    MAX_CONCURRENT_HASHES,
);

const deriveKey = (password, salt, cost) =>
    hashQueue.push({ password, salt, cost });

/** Returns `scrypt$N$r$p$salt$key`, so that the cost can change without invalidating stored hashes. */
export const hashPassword = async password => {
    const salt = randomBytes(SALT_BYTES).toString("base64url");
    const key = await deriveKey(password, salt, SCRYPT_COST);
    const { N, r, p } = SCRYPT_COST;
    return ["scrypt", N, r, p, salt, key.toString("base64url")].join("$");
};

/** Takes as long without a `storedHash`, so that timing does not reveal which accounts exist. */
export const verifyPassword = async (password, storedHash) => {
    if (!storedHash) {
        await hashPassword(password);
        return false;
    }
    const [, N, r, p, salt, storedKey] = storedHash.split("$");
    const key = await deriveKey(password, salt, {
        N: Number(N),
        r: Number(r),
        p: Number(p),
    });
    return timingSafeEqual(key, Buffer.from(storedKey, "base64url"));
};
