import assert from "node:assert/strict";
import { once } from "node:events";
import { beforeEach, test } from "node:test";
import WebSocket from "ws";
import { LIVE_TOPICS } from "../../rules/topics.js";
import { startServerProcess } from "../support/serverProcess.js";
import { setUpTestServer } from "../support/testServer.js";
import { buildLine, createTestShop } from "../support/testShop.js";
import { waitUntil } from "../support/waitUntil.js";

const server = await setUpTestServer();
let shop, product;

beforeEach(async () => {
    shop = await createTestShop(server);
    product = await shop.addProduct();
});

const openSocket = async (context, url, token) => {
    const socket = new WebSocket(`${url.replace("http", "ws")}/live`);
    context.after(() => socket.terminate());
    await once(socket, "open");
    socket.send(token);
    return socket;
};

/** Returns the live list of topics received after the catch-up message. */
const collectTopics = async (context, url, client) => {
    const socket = await openSocket(context, url, client.token);
    await once(socket, "message");
    const topics = [];
    socket.on("message", message => topics.push(...JSON.parse(message).topics));
    return topics;
};

test("a new socket is told to catch up on every topic", async context => {
    const [message] = await once(
        await openSocket(context, server.url, shop.cashier.token),
        "message",
    );
    assert.deepEqual(JSON.parse(message), { topics: LIVE_TOPICS });
});

test("a socket with a wrong token is closed without a message", async context => {
    const socket = await openSocket(context, server.url, "wrong");
    assert.equal(
        await Promise.race(
            ["message", "close"].map(event =>
                once(socket, event).then(() => event),
            ),
        ),
        "close",
    );
});

test("a sale signals a socket on another server process", async context => {
    const otherProcess = await startServerProcess({
        DATABASE_URL: server.databaseUrl,
    });
    context.after(() => otherProcess.stop());
    const topics = await collectTopics(context, otherProcess.url, shop.manager);
    await (await shop.openShift()).sell([buildLine(product)]);
    await waitUntil(() => topics.includes("sales"));
    assert.ok(topics.includes("catalogue"));
});

test("a sale does not signal another organization", async context => {
    const otherShop = await createTestShop(server);
    const topics = await collectTopics(context, server.url, otherShop.admin);
    await (await shop.openShift()).sell([buildLine(product)]);
    await otherShop.admin.post("/branches", { name: "B3" });
    await waitUntil(() => topics.includes("organization"));
    assert.deepEqual(topics, ["organization"]);
});
