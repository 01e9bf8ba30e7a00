import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useRuntime } from "../Config/runtimeContext.js";
import { palette } from "../Config/theme.js";
import { SessionContext, useSessionValue } from "../Hooks/useSession.js";
import { getScopeKey } from "../stores/sessionStore.js";
import { getAvailableScreens } from "./screens.js";

const Stack = createNativeStackNavigator();

const THEME = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: palette.page },
};

// The iOS back swipe cannot be cancelled from JavaScript, and Payment must stay while a sale is in flight.
const getScreenOptions = ({ route }) => ({
    headerShown: false,
    gestureEnabled: route.name !== "Payment",
});

const RootNavigator = () => {
    const session = useSessionValue();
    const screens = getAvailableScreens(session, useRuntime().appVersion);
    // Another user, role or branch starts again from the first screen.
    const navigationKey = [
        Object.keys(screens)[0],
        getScopeKey(session),
        session.user?.role,
    ].join();
    return (
        <SessionContext value={session}>
            <NavigationContainer
                key={navigationKey}
                theme={THEME}
                documentTitle={{ enabled: false }}
            >
                <Stack.Navigator screenOptions={getScreenOptions}>
                    {Object.entries(screens).map(([name, component]) => (
                        <Stack.Screen
                            key={name}
                            name={name}
                            component={component}
                        />
                    ))}
                </Stack.Navigator>
            </NavigationContainer>
        </SessionContext>
    );
};

export default RootNavigator;
