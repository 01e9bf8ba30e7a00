import { client, connectClient } from "../Api/client.js";
import { recordNoReply, recordReply } from "../stores/connectionStore.js";
import { endSession } from "../stores/sessionStore.js";
import { showErrorToast } from "../stores/toastStore.js";

export const SESSION_KEY = "session";

export const connectSessionClient = getSession =>
    connectClient(client, {
        getSession,
        onReply: recordReply,
        onNoReply: recordNoReply,
        onTokenRejected: () => {
            endSession();
            showErrorToast("You were signed out. Please sign in again.");
        },
    });
