// Must be first: uuid needs crypto.getRandomValues, which Hermes lacks.
import "react-native-get-random-values";
import { AppRegistry } from "react-native";
import BackgroundFetch from "react-native-background-fetch";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { scheduleBackgroundTask } from "./adapters/backgroundTask.js";
import { createPhoneServices } from "./adapters/phoneServices.js";
import { name as appName } from "./app.json";
import App from "./src/App.jsx";
import { checkInboxInBackground } from "./src/Runtime/inboxCheck.js";

// Created at start-up: a background task or a banner press can run with no component mounted.
const services = createPhoneServices();

const Root = () => (
    <GestureHandlerRootView>
        <App services={services} />
    </GestureHandlerRootView>
);

AppRegistry.registerComponent(appName, () => Root);

scheduleBackgroundTask(BackgroundFetch, () => checkInboxInBackground(services));
