import assert from "node:assert/strict";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { get } from "node:https";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { generate as generateCertificate } from "selfsigned";
import { createApiClient, signInApiClient } from "../../dev/apiClient.js";
import { dropDatabase } from "../../dev/postgres.js";
import { registerRoute } from "../../server/http/registerRoute.js";
import { routes } from "../../server/routes.js";
import { readSettings } from "../../server/settings.js";
import { runScript, startServerProcess } from "../support/serverProcess.js";
import { createTestDatabase } from "../support/testServer.js";
import { waitUntil } from "../support/waitUntil.js";

const DATABASE_URL = await createTestDatabase();
after(() => dropDatabase(DATABASE_URL));

const ADMIN_PASSWORD = "an owner's password";

const startProcess = async (context, environment) => {
    const serverProcess = await startServerProcess({
        DATABASE_URL,
        ...environment,
    });
    context.after(() => serverProcess.stop());
    return serverProcess;
};

const runOrgCreate = (email, password = ADMIN_PASSWORD) =>
    runScript(
        "server/commands/createOrganization.js",
        { DATABASE_URL, ADMIN_PASSWORD: password },
        [
            "--name",
            "Shop",
            "--branch",
            "Main",
            "--email",
            email,
            "--currency",
            "mxn",
        ],
    );

test("two processes can migrate an empty database at once", async context => {
    const processes = await Promise.all([
        startProcess(context),
        startProcess(context),
    ]);
    for (const { url } of processes) {
        assert.deepEqual(await createApiClient(url).get("/health"), {
            status: "ok",
        });
    }
});

test("org:create makes an administrator who can sign in", async context => {
    await runOrgCreate("owner@shop.test");
    const { url } = await startProcess(context);
    const { user, organization, branches } = await createApiClient(url).post(
        "/auth/login",
        { email: "owner@shop.test", password: ADMIN_PASSWORD },
    );
    assert.deepEqual(
        [user.role, organization.currency, branches[0].name],
        ["admin", "MXN", "Main"],
    );
});

test("org:create refuses a short password in one line", async () => {
    assert.deepEqual(await runOrgCreate("short@shop.test", "short"), {
        exitCode: 1,
        output: "Password needs at least 8 characters.\n",
    });
});

test("request logs hold no password or token", async context => {
    await runOrgCreate("logs@shop.test");
    const serverProcess = await startProcess(context, { LOG_LEVEL: "info" });
    const admin = await signInApiClient(serverProcess.url, {
        email: "logs@shop.test",
        password: ADMIN_PASSWORD,
    });
    await admin.get("/branches");
    await waitUntil(() => serverProcess.getOutput().includes("/branches"));
    assert.deepEqual(
        [admin.token, ADMIN_PASSWORD].filter(secret =>
            serverProcess.getOutput().includes(secret),
        ),
        [],
    );
});

test("SIGTERM ends the server with exit code 0", async context => {
    assert.equal(await (await startProcess(context)).stop(), 0);
});

test("the server speaks TLS, with security headers", async context => {
    const { cert, private: key } = await generateCertificate(
        [{ name: "commonName", value: "localhost" }],
        {
            algorithm: "sha256",
            extensions: [
                {
                    name: "subjectAltName",
                    altNames: [{ type: 7, ip: "127.0.0.1" }],
                },
            ],
        },
    );
    const directory = await mkdtemp(join(tmpdir(), "tillgrove-tls-"));
    context.after(() => rm(directory, { recursive: true }));
    const paths = {
        TLS_CERT: join(directory, "cert.pem"),
        TLS_KEY: join(directory, "key.pem"),
    };
    await Promise.all([
        writeFile(paths.TLS_CERT, cert),
        writeFile(paths.TLS_KEY, key),
    ]);

    const { url } = await startProcess(context, paths);
    const response = await new Promise((resolve, reject) =>
        get(`${url}/health`, { ca: cert, agent: false }, resolve).on(
            "error",
            reject,
        ),
    );
    assert.match(
        response.resume().headers["strict-transport-security"],
        /max-age/,
    );
});

test("a host beyond loopback needs TLS or a trusted proxy", () => {
    assert.throws(
        () => readSettings({ DATABASE_URL, HOST: "0.0.0.0" }),
        /not loopback/,
    );
    assert.throws(
        () =>
            readSettings({
                DATABASE_URL,
                HOST: "0.0.0.0",
                TRUST_PROXY: "false",
            }),
        /not loopback/,
    );
    assert.equal(
        readSettings({ DATABASE_URL, HOST: "0.0.0.0", TRUST_PROXY: "true" })
            .host,
        "0.0.0.0",
    );
});

test("a missing setting is named", () =>
    assert.throws(() => readSettings({}), /DATABASE_URL: is required/));

test("a route that names no permission cannot be registered", () => {
    assert.throws(
        () => registerRoute(null, { method: "GET", url: "/secrets" }),
        /GET \/secrets has an unknown permission/,
    );
});

test("OpenAPI describes every route from its own schema", async context => {
    const { paths } = await createApiClient(
        (await startProcess(context)).url,
    ).get("/openapi.json");
    assert.equal(
        Object.values(paths).flatMap(Object.keys).length,
        routes.length,
    );
    assert.deepEqual(
        paths["/shifts"].post.requestBody.content["application/json"].schema
            .required,
        ["branchId", "openingFloat"],
    );
});

test("the dev entry point refuses a database that it did not seed", async () => {
    await runOrgCreate("real@shop.test");
    const { exitCode, output } = await runScript("dev/main.js", {
        DATABASE_URL,
    });
    assert.equal(exitCode, 1);
    assert.match(output, /did not seed/);
});
