import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as flushPromises } from "node:timers/promises";
import { createBanners } from "../../adapters/banners.js";
import { createFakeNotifyKit, EVENT_TYPES } from "./fakeNotifyKit.js";

const PRESS = { id: "n1", kind: "low_stock", refId: "p1" };
const INBOX_ITEM = {
    ...PRESS,
    title: "Tea <loose> is low",
    body: "2 left at B&B",
};
const NOTIFICATION = { id: "n1", data: { kind: "low_stock", refId: "p1" } };

const setUpBanners = ({ platform = "android", ...options } = {}) => {
    const notifyKit = createFakeNotifyKit(options);
    const banners = createBanners({ platform, ...notifyKit });
    const presses = [];
    const recordPresses = () => banners.onPress(press => presses.push(press));
    const showBanner = async inboxItem => {
        await banners.showBanner(inboxItem);
        return notifyKit.displayedNotifications.at(-1);
    };
    return { notifyKit, banners, presses, recordPresses, showBanner };
};

for (const [name, authorizationStatus, expected] of [
    ["denied", 0, false],
    ["authorized", 1, true],
    ["provisional", 2, true],
]) {
    test(`requestPermission resolves to ${expected} when ${name}`, async () => {
        const { banners } = setUpBanners({ authorizationStatus });

        assert.equal(await banners.requestPermission(), expected);
    });
}

test("pressing a banner reports the id, kind and refId that it was shown with", async () => {
    const { notifyKit, presses, recordPresses, showBanner } = setUpBanners();
    recordPresses();

    notifyKit.emitForegroundEvent(
        EVENT_TYPES.PRESS,
        await showBanner(INBOX_ITEM),
    );

    assert.deepEqual(presses, [PRESS]);
});

test("a null refId or body is not passed to the library", async () => {
    const { data, body } = await setUpBanners().showBanner({
        ...INBOX_ITEM,
        refId: null,
        body: null,
    });

    assert.deepEqual({ data, body }, { data: { kind: "low_stock" }, body: "" });
});

test("Android gets the text HTML-escaped", async () => {
    const { title, body } = await setUpBanners().showBanner(INBOX_ITEM);

    assert.deepEqual(
        [title, body],
        ["Tea &lt;loose&gt; is low", "2 left at B&amp;B"],
    );
});

test("iOS gets the text unchanged", async () => {
    const { title, body } = await setUpBanners({ platform: "ios" }).showBanner(
        INBOX_ITEM,
    );

    assert.deepEqual([title, body], [INBOX_ITEM.title, INBOX_ITEM.body]);
});

test("a dismissal is not a press", () => {
    const { notifyKit, presses, recordPresses } = setUpBanners();
    recordPresses();

    notifyKit.emitForegroundEvent(EVENT_TYPES.DISMISSED, NOTIFICATION);

    assert.deepEqual(presses, []);
});

test("a press before any handler is registered reaches only the first handler", async () => {
    const { notifyKit, presses, recordPresses } = setUpBanners();
    await notifyKit.emitBackgroundEvent(EVENT_TYPES.PRESS, NOTIFICATION);

    recordPresses();
    recordPresses();

    assert.deepEqual(presses, [PRESS]);
});

test("a cold start reported only as the initial notification is a press", async () => {
    const { presses, recordPresses } = setUpBanners({
        initialNotification: NOTIFICATION,
    });

    recordPresses();
    await flushPromises();

    assert.deepEqual(presses, [PRESS]);
});

test("a cold start reported as both an event and the initial notification is one press", async () => {
    const { notifyKit, presses, recordPresses } = setUpBanners({
        initialNotification: NOTIFICATION,
    });
    await notifyKit.emitBackgroundEvent(EVENT_TYPES.PRESS, NOTIFICATION);

    recordPresses();
    await flushPromises();

    assert.deepEqual(presses, [PRESS]);
});

test("an unsubscribed handler gets no press", async () => {
    const { notifyKit, presses, recordPresses } = setUpBanners();
    const unsubscribe = recordPresses();

    unsubscribe();
    await notifyKit.emitBackgroundEvent(EVENT_TYPES.PRESS, NOTIFICATION);

    assert.deepEqual(presses, []);
});
