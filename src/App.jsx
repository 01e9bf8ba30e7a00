import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { StatusBar } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { LoadingState, StateMessage } from "./Components/index.js";
import ToastHost from "./Components/ToastHost.jsx";
import { RuntimeContext } from "./Config/runtimeContext.js";
import RootNavigator from "./Routes/RootNavigator.jsx";
import { startRuntime } from "./Runtime/startRuntime.js";

/** `services` are the platform's implementations of the interfaces in docs/architecture.md. */
const App = ({ services }) => {
    const [attemptCount, setAttemptCount] = useState(1);
    const [{ runtime, error }, setStartup] = useState({});

    useEffect(() => {
        const startup = startRuntime(services).then(
            startedRuntime => ({ runtime: startedRuntime }),
            startupError => ({ error: startupError }),
        );
        startup.then(setStartup);
        return () => {
            startup.then(result => result.runtime?.stop());
        };
    }, [services, attemptCount]);

    return (
        <SafeAreaProvider initialMetrics={services.initialMetrics}>
            <StatusBar barStyle="light-content" />
            {!runtime && !error && <LoadingState />}
            {error && (
                <StateMessage
                    icon="hard-drive"
                    title="Could not read this phone's storage"
                    message="Free some space and try again. Do not reinstall: unsent sales are kept here."
                    action={{
                        label: "Try again",
                        onPress: () => setAttemptCount(attemptCount + 1),
                    }}
                />
            )}
            {runtime && (
                <RuntimeContext value={runtime}>
                    <QueryClientProvider client={runtime.queryClient}>
                        <RootNavigator />
                    </QueryClientProvider>
                </RuntimeContext>
            )}
            <ToastHost />
        </SafeAreaProvider>
    );
};

export default App;
