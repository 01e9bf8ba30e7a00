import { useEffect } from "react";
import { isConnectionError } from "../../Api/client.js";
import { IconButton, Notice, Screen } from "../../Components/index.js";
import { useRuntime } from "../../Config/runtimeContext.js";
import { useDashboard } from "../../Hooks/useDashboard.js";
import FirstSteps from "./FirstSteps.jsx";
import Greeting from "./Greeting.jsx";
import HomeFigures from "./HomeFigures.jsx";
import ModuleTiles from "./ModuleTiles.jsx";
import { openNotification } from "./openNotification.js";
import UpdateBanner from "./UpdateBanner.jsx";

const HomeScreen = ({ navigation }) => {
    const { data: dashboard = {}, error, refetch } = useDashboard();
    const { banners } = useRuntime();
    // Home stays mounted under every other screen.
    useEffect(
        () =>
            banners.onPress(notification =>
                openNotification(navigation, notification),
            ),
        [banners, navigation],
    );

    const actions = [
        {
            icon: "bell",
            label: "Notifications",
            count: dashboard.unreadNotificationCount,
            onPress: () => navigation.navigate("Notifications"),
        },
        {
            icon: "settings",
            label: "Settings",
            onPress: () => navigation.navigate("Settings"),
        },
    ];
    return (
        <Screen titleContent={<Greeting />} actions={actions}>
            <UpdateBanner />
            {error && !isConnectionError(error) && (
                <Notice
                    message={error.message}
                    accessory={
                        <IconButton
                            icon="refresh-cw"
                            label="Try again"
                            tone="danger"
                            onPress={refetch}
                        />
                    }
                />
            )}
            {dashboard.setup && !dashboard.setup.hasClosedShift && (
                <FirstSteps setup={dashboard.setup} />
            )}
            <HomeFigures dashboard={dashboard} />
            <ModuleTiles dashboard={dashboard} />
        </Screen>
    );
};

export default HomeScreen;
