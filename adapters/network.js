import NetInfo from "@react-native-community/netinfo";

// The default probe calls an outside host. It must be turned off before any listener is added.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
    onChange: listener =>
        NetInfo.addEventListener(({ isConnected }) =>
            listener(isConnected !== false),
        ),
};
