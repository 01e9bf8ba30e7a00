// App is never mounted in this file, as in Android's headless task.
import { client } from "../../src/Api/client.js";
import { checkInboxInBackground } from "../../src/Runtime/inboxCheck.js";
import { createFakeServer } from "./support/fakeServer.js";
import { notification } from "./support/records.js";
import { buildList } from "./support/replies.js";
import {
    createSessionStorage,
    SIGNED_IN_SESSION,
    SIGNED_OUT_SESSION,
} from "./support/sessionStorage.js";

const ROUTE = "GET /notifications";

const runInboxCheck = async session => {
    const server = createFakeServer({ [ROUTE]: buildList(notification) });
    const banners = { showBanner: jest.fn() };
    client.defaults.adapter = server.adapter;
    await checkInboxInBackground({
        storage: createSessionStorage(session),
        banners,
    });
    return { server, banners };
};

test("with a stored session, the background check shows an unread notification", async () => {
    const { banners } = await runInboxCheck(SIGNED_IN_SESSION);

    expect(banners.showBanner).toHaveBeenCalledWith(notification);
});

test("signed out, the background check sends no request", async () => {
    const { server } = await runInboxCheck(SIGNED_OUT_SESSION);

    expect(server.listRequestBodies(ROUTE)).toHaveLength(0);
});
