import { readFileSync } from "node:fs";
import { cleanEnv, makeValidator, str } from "envalid";
import parseVersion from "semver/functions/valid.js";

const LOOPBACK_HOST = /^(localhost|::1|127(\.\d{1,3}){3})$/;

const defineSetting = (expectedForm, parseText) =>
    makeValidator(text => {
        const value = parseText(text);
        if (value === null) {
            throw new Error(`expected ${expectedForm}, got "${text}"`);
        }
        return value;
    });

const version = defineSetting("a version such as 1.2.0", parseVersion);
const wholeNumber = defineSetting("a whole number", text =>
    /^\d+$/.test(text) ? Number(text) : null,
);

// "true" trusts only the nearest hop; trusting every hop would let a client forge its address.
const parseTrustProxy = text => {
    if (["", "0", "false"].includes(text)) {
        return false;
    }
    const hopCount = text === "true" ? 1 : Number(text);
    return Number.isInteger(hopCount)
        ? (_address, hopIndex) => hopIndex < hopCount
        : text;
};

const throwSettingErrors = ({ errors }) => {
    const messages = Object.entries(errors).map(
        ([name, error]) =>
            `${name}: ${error.name === "EnvMissingError" ? "is required" : error.message}`,
    );
    if (messages.length > 0) {
        throw new Error(`Invalid settings. ${messages.join("; ")}`);
    }
};

export const readSettings = environment => {
    const variables = cleanEnv(
        environment,
        {
            DATABASE_URL: str(),
            HOST: str({ default: "127.0.0.1" }),
            PORT: wholeNumber({ default: 3000 }),
            TLS_CERT: str({ default: "" }),
            TLS_KEY: str({ default: "" }),
            TRUST_PROXY: str({ default: "" }),
            SMTP_URL: str({ default: "" }),
            MAIL_FROM: str({ default: "Tillgrove <tillgrove@localhost>" }),
            APP_LATEST_VERSION: version({ default: "1.0.0" }),
            APP_MIN_VERSION: version({ default: "1.0.0" }),
            APP_STORE_URL: str({ default: "" }),
            RATE_LIMIT: wholeNumber({ default: 6000 }),
            LOG_LEVEL: str({
                default: "warn",
                choices: ["info", "warn", "error", "silent"],
            }),
        },
        { reporter: throwSettingErrors },
    );
    if (Boolean(variables.TLS_CERT) !== Boolean(variables.TLS_KEY)) {
        throw new Error("TLS_CERT and TLS_KEY must be set together");
    }
    const tls = variables.TLS_CERT
        ? {
              cert: readFileSync(variables.TLS_CERT),
              key: readFileSync(variables.TLS_KEY),
          }
        : null;
    const trustProxy = parseTrustProxy(variables.TRUST_PROXY);
    if (!LOOPBACK_HOST.test(variables.HOST) && !tls && !trustProxy) {
        throw new Error(
            `HOST=${variables.HOST} is not loopback: set TLS_CERT and TLS_KEY, or TRUST_PROXY behind a TLS proxy`,
        );
    }
    return {
        databaseUrl: variables.DATABASE_URL,
        host: variables.HOST,
        port: variables.PORT,
        tls,
        trustProxy,
        smtpUrl: variables.SMTP_URL,
        mailFrom: variables.MAIL_FROM,
        rateLimit: variables.RATE_LIMIT,
        logLevel: variables.LOG_LEVEL,
        appConfig: {
            latestVersion: variables.APP_LATEST_VERSION,
            minVersion: variables.APP_MIN_VERSION,
            storeUrl: variables.APP_STORE_URL,
        },
    };
};
